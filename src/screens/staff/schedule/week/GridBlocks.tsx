import type { Location } from '@andante/contract/catalog';
import type { Shift } from '@andante/contract/schedule';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Row } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { TOUCH_TARGET } from '../../../../styles/spacing';
import { themedStyles } from '../../../../styles/theme';
import { formatWallClock } from '../../../../utils/dates';
import { describeDays } from './describe';
import type { Span, Stretch } from './layOutWeek';

const ICON_SIZE = 14;
/** The width that a block needs for each thing that it can show. */
const ROOM_FOR = { icon: 18, name: 76, iconAndName: 96 };
const BLOCK_TEXT_SCALE = 1.2;

const withoutHalfOfDay = (minute: number) =>
  formatWallClock(minute).split(' ')[0];

interface ShiftProps {
  shift: Shift & Stretch;
  location?: Location;
  span: Span;
  onPress(): void;
}

/** Drawn to scale. One too short for a thumb passes its taps to the day's row beneath it. */
export const ShiftBlock = ({ shift, location, span, onPress }: ShiftProps) => {
  const styles = useStyles();
  const tint = location ? 'accent' : 'primary';
  const place = location?.name ?? 'Virtual';
  const icon = (
    <Icon icon={location ? MapPin : Video} size={ICON_SIZE} tint={tint} />
  );
  const look = [
    styles.block,
    location ? styles.inPerson : styles.virtual,
    !shift.repeats && styles.oneOff,
    span,
  ];

  if (span.width < TOUCH_TARGET) {
    return (
      <View style={[look, styles.mark]}>
        {span.width >= ROOM_FOR.icon && icon}
      </View>
    );
  }

  const showsName = span.width >= ROOM_FOR.name;
  const showsIcon = !showsName || span.width >= ROOM_FOR.iconAndName;
  const words = { tint, maxFontSizeMultiplier: BLOCK_TEXT_SCALE } as const;

  return (
    <Touchable
      aria-label={`${describeDays(shift)}, ${formatWallClock(shift.from)} to ${formatWallClock(shift.to)}, ${place}`}
      onPress={onPress}
      style={[look, styles.button]}
    >
      <Row gap={4}>
        {showsIcon && icon}
        {showsName && (
          <Text variant="microStrong" fill numberOfLines={1} {...words}>
            {place}
          </Text>
        )}
      </Row>
      <Text variant="micro" numberOfLines={2} {...words}>
        {`${withoutHalfOfDay(shift.from)}–${withoutHalfOfDay(shift.to)}`}
      </Text>
    </Touchable>
  );
};

/** Part of a day off, drawn over the hours that it closes. */
export const TimeOffBlock = ({ span }: { span: Span }) => {
  const styles = useStyles();

  return (
    span.width > 0 && (
      <View style={[styles.block, styles.mark, styles.timeOff, span]}>
        {span.width >= ROOM_FOR.icon && <Icon icon={Moon} size={ICON_SIZE} />}
      </View>
    )
  );
};

const useStyles = themedStyles(({ colors }) => ({
  block: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
  },
  button: { paddingLeft: 6 },
  mark: { alignItems: 'center', pointerEvents: 'none' },
  virtual: { backgroundColor: colors.primarySoft, borderColor: colors.brand },
  inPerson: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  oneOff: { borderStyle: 'dashed' },
  timeOff: { backgroundColor: colors.neutral, borderColor: colors.outline },
}));
