import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useMemo, useState } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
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

  const drag = usePanGesture({
    // Movement before the gesture starts isn't counted, which would leave the picture behind the finger.
    minDistance: 0,
    onUpdate: ({ translationX, translationY }) =>
      position.setValue({ x: rest.x + translationX, y: rest.y + translationY }),
    onDeactivate: ({ translationX, translationY }) =>
      setCorner({
        isLeft: rest.x + translationX < -travel.x / 2,
        isLow: rest.y + translationY > travel.y / 2,
      }),
  });

  return { drag, transform: position.getTranslateTransform() };
};

/** Lies over its parent, and lets touches through everywhere but on the picture. */
export const SelfView = ({ media }: { media: OwnMedia }) => {
  const styles = useStyles();
  const [travel, setTravel] = useState({ x: 0, y: 0 });
  const { drag, transform } = useCornerDrag(travel);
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
      <GestureDetector gesture={drag}>
        <Animated.View style={[styles.picture, { transform }]}>
          <OwnVideo media={media} />
          <View style={styles.tag}>
            <Tag
              title={isPaused ? 'Paused' : 'You'}
              icon={isMuted ? MicOff : undefined}
              tint="plain"
            />
          </View>
        </Animated.View>
      </GestureDetector>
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
