import type { Shift, Week } from '@andante/contract/schedule';
import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';
import { ListCard } from '../../../../components/Card';
import { IconLine } from '../../../../components/IconLine';
import { Row } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useToday } from '../../../../shared/hooks/useNow';
import { arch, TOUCH_TARGET } from '../../../../styles/spacing';
import { themedStyles } from '../../../../styles/theme';
import { formatDay, formatWallClock } from '../../../../utils/dates';
import { locationOf } from './describe';
import { shareOf, ShiftBlock, TimeOffBlock } from './GridBlocks';
import { layOutWeek, type Stretch } from './layOutWeek';

const TICK_WIDTH = 44;
const DATE_INSET = 8;

const Axis = ({ axis, ticks }: { axis: Stretch; ticks: number[] }) => {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map(minute => (
        <Text
          key={minute}
          variant="microStrong"
          color="muted"
          centered
          allowFontScaling={false}
          style={[
            styles.tick,
            { left: `${shareOf(minute, axis) * 100}%` },
            minute === axis.to && styles.lastTick,
          ]}
        >
          {formatWallClock(minute)}
        </Text>
      ))}
    </View>
  );
};

const DateButton = ({
  day,
  isToday,
  onPress,
}: {
  day: string;
  isToday: boolean;
  onPress(): void;
}) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={formatDay(day, 'dddd, MMMM D')}
      onPress={onPress}
      style={[styles.date, isToday && styles.today]}
    >
      <Text
        variant="caption"
        color={isToday ? 'onPrimary' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDay(day, 'ddd')}
      </Text>
      <Text
        variant="subhead"
        color={isToday ? 'onPrimary' : 'ink'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDay(day, 'D')}
      </Text>
    </Touchable>
  );
};

interface Props {
  week: Week;
  monday: string;
  onOpenDay(day: string): void;
  onOpenShift(shift: Shift): void;
}

export const WeekGrid = ({ week, monday, onOpenDay, onOpenShift }: Props) => {
  const styles = useStyles();
  const today = useToday(week.zone);
  const { days, axis, ticks } = layOutWeek(week, monday);

  return (
    <ListCard>
      <Axis axis={axis} ticks={ticks} />
      {days.map(({ day, shifts, timeOff, isOff }) => (
        <Row key={day} gap={DATE_INSET}>
          <DateButton
            day={day}
            isToday={day === today}
            onPress={() => onOpenDay(day)}
          />
          {isOff && <IconLine icon={Moon}>Time off</IconLine>}
          {!isOff && shifts.length === 0 && <Text color="muted">No hours</Text>}
          {!isOff && shifts.length > 0 && (
            <View style={styles.track}>
              {shifts.map(shift => (
                <ShiftBlock
                  key={shift.id}
                  shift={shift}
                  location={locationOf(shift, week.locations)}
                  axis={axis}
                  onPress={() => onOpenShift(shift)}
                />
              ))}
              {timeOff.map(stretch => (
                <TimeOffBlock key={stretch.id} stretch={stretch} axis={axis} />
              ))}
            </View>
          )}
        </Row>
      ))}
    </ListCard>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  axis: { height: 30, marginLeft: TOUCH_TARGET },
  tick: {
    position: 'absolute',
    top: 8,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
  lastTick: { marginLeft: DATE_INSET - TICK_WIDTH },
  date: { marginLeft: -DATE_INSET, marginVertical: 2, alignItems: 'center' },
  today: {
    ...arch(TOUCH_TARGET),
    paddingTop: 7,
    paddingBottom: 2,
    backgroundColor: colors.primary,
  },
  track: { flex: 1, height: 64 },
}));
