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
import { themedStyles } from '../../../../styles/theme';
import { formatWallClock } from '../../../../utils/dates';
import { describeDays } from './describe';
import type { Stretch } from './layOutWeek';

/** A block under this share of its row has room for its icon alone. */
const NARROW_SHARE = 0.2;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

export const shareOf = (minute: number, axis: Stretch): number =>
  Math.min(1, Math.max(0, (minute - axis.from) / (axis.to - axis.from)));

const widthOf = ({ from, to }: Stretch, axis: Stretch) =>
  shareOf(to, axis) - shareOf(from, axis);

const positionOf = (stretch: Stretch, axis: Stretch) =>
  ({
    left: `${shareOf(stretch.from, axis) * 100}%`,
    width: `${widthOf(stretch, axis) * 100}%`,
  }) as const;

const withoutHalfOfDay = (minute: number) =>
  formatWallClock(minute).split(' ')[0];

interface ShiftProps {
  shift: Shift & Stretch;
  location?: Location;
  axis: Stretch;
  onPress(): void;
}

export const ShiftBlock = ({ shift, location, axis, onPress }: ShiftProps) => {
  const styles = useStyles();
  const tint = location ? 'accent' : 'primary';
  const place = location?.name ?? 'Virtual';
  const isNarrow = widthOf(shift, axis) < NARROW_SHARE;
  const icon = <Icon icon={location ? MapPin : Video} size={14} tint={tint} />;

  return (
    <Touchable
      aria-label={`${describeDays(shift)}, ${formatWallClock(shift.from)} to ${formatWallClock(shift.to)}, ${place}`}
      onPress={onPress}
      style={[
        styles.block,
        location ? styles.inPerson : styles.virtual,
        !shift.repeats && styles.oneOff,
        isNarrow && styles.iconOnly,
        positionOf(shift, axis),
      ]}
    >
      {isNarrow ? (
        icon
      ) : (
        <>
          <Text variant="microStrong" tint={tint} {...ONE_LINE}>
            {place}
          </Text>
          <Row gap={4}>
            {icon}
            <Text variant="micro" tint={tint} fill {...ONE_LINE}>
              {`${withoutHalfOfDay(shift.from)}–${withoutHalfOfDay(shift.to)}`}
            </Text>
          </Row>
        </>
      )}
    </Touchable>
  );
};

/** Part of a day off, drawn over the hours that it closes. */
export const TimeOffBlock = ({
  stretch,
  axis,
}: {
  stretch: Stretch;
  axis: Stretch;
}) => {
  const styles = useStyles();

  return (
    widthOf(stretch, axis) > 0 && (
      <View
        style={[
          styles.block,
          styles.iconOnly,
          styles.timeOff,
          positionOf(stretch, axis),
        ]}
      >
        <Icon icon={Moon} size={14} />
      </View>
    )
  );
};

const useStyles = themedStyles(({ colors }) => ({
  // Drawn to scale, however short. The date at the start of the row lists its hours at full size.
  block: {
    position: 'absolute',
    top: 7,
    bottom: 7,
    minWidth: 0,
    justifyContent: 'center',
    paddingLeft: 6,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1,
  },
  iconOnly: { paddingLeft: 0, alignItems: 'center' },
  virtual: { backgroundColor: colors.primarySoft, borderColor: colors.brand },
  inPerson: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  oneOff: { borderStyle: 'dashed' },
  timeOff: {
    pointerEvents: 'none',
    backgroundColor: colors.neutral,
    borderColor: colors.outline,
  },
}));
