import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { Tag } from '../../../components/Tag';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { OwnVideo } from '../OwnVideo';
import type { OwnMedia } from '../session/useOwnMedia';

const SIZE = { width: 84, height: 112 };

/** Follows a finger from the top right corner, and settles in whichever corner is nearest. */
const useCornerDrag = (travel: { x: number; y: number }) => {
  const [position] = useState(() => new Animated.ValueXY());
  const [corner, setCorner] = useState({ isLeft: false, isLow: false });

  const rest = useMemo(
    () => ({
      x: corner.isLeft ? -travel.x : 0,
      y: corner.isLow ? travel.y : 0,
    }),
    [corner, travel],
  );

  useEffect(() => {
    const settling = Animated.spring(position, {
      toValue: rest,
      useNativeDriver: false,
    });
    settling.start();
    return settling.stop;
  }, [position, rest]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dx, dy }) =>
          position.setValue({ x: rest.x + dx, y: rest.y + dy }),
        onPanResponderEnd: (_event, { dx, dy }) =>
          setCorner({
            isLeft: rest.x + dx < -travel.x / 2,
            isLow: rest.y + dy > travel.y / 2,
          }),
      }),
    [position, rest, travel],
  );

  return { panHandlers, transform: position.getTranslateTransform() };
};

/** Lies over its parent, and lets touches through everywhere but on the picture. */
export const SelfView = ({ media }: { media: OwnMedia }) => {
  const styles = useStyles();
  const [travel, setTravel] = useState({ x: 0, y: 0 });
  const { panHandlers, transform } = useCornerDrag(travel);
  const { isMuted, isPaused } = media.devices;

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setTravel({
          x: layout.width - SIZE.width,
          y: layout.height - SIZE.height,
        })
      }
    >
      <Animated.View {...panHandlers} style={[styles.picture, { transform }]}>
        <OwnVideo media={media} />
        <View style={styles.tag}>
          <Tag
            title={isPaused ? 'Paused' : 'You'}
            icon={isMuted ? MicOff : undefined}
            tint="plain"
          />
        </View>
      </Animated.View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  area: {
    position: 'absolute',
    inset: 12,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  picture: {
    ...SIZE,
    overflow: 'hidden',
    borderRadius: radii.callControl,
    borderWidth: 2,
    borderColor: colors.onBand,
    backgroundColor: colors.neutral,
  },
  tag: { position: 'absolute', left: 4, bottom: 4 },
}));
