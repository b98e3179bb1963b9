import type { Shift, Week } from '@andante/contract/schedule';
import Moon from 'lucide-react-native/icons/moon';
import { useWindowDimensions, View } from 'react-native';
import { ListCard } from '../../../../components/Card';
import { IconLine } from '../../../../components/IconLine';
import { Column, Row } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useToday } from '../../../../shared/hooks/useNow';
import { SMALL_BOX_SCALE } from '../../../../styles/fonts';
import { arch, GUTTER } from '../../../../styles/spacing';
import { themedStyles } from '../../../../styles/theme';
import { formatDay, formatWallClock } from '../../../../utils/dates';
import { locationOf } from './describe';
import { ShiftBlock, TimeOffBlock } from './GridBlocks';
import { type GridDay, layOutWeek, scaleOf } from './layOutWeek';

const TICK_WIDTH = 44;
const DATE_WIDTH = 44;
const DATE_INSET = 8;
/** The screen's gutter, then the card's border and padding. */
const CARD_INSET = GUTTER + 1 + GUTTER;

interface DayProps extends GridDay {
  isToday: boolean;
  onPress(): void;
}

/** The whole row under a day's blocks. */
const DayButton = ({ day, shifts, isOff, isToday, onPress }: DayProps) => {
  const styles = useStyles();
  const date = formatDay(day, 'dddd, MMMM D');
  const hasBlocks = shifts.length > 0;
  const whyEmpty = isOff ? 'Time off' : 'No hours';

  return (
    <Touchable
      aria-label={hasBlocks ? date : `${date}. ${whyEmpty}`}
      onPress={onPress}
      style={hasBlocks && styles.underBlocks}
    >
      <Row gap={DATE_INSET}>
        <Column align="center" style={[styles.date, isToday && styles.today]}>
          <Text
            variant="caption"
            color={isToday ? 'onPrimary' : 'muted'}
            maxFontSizeMultiplier={SMALL_BOX_SCALE}
          >
            {formatDay(day, 'ddd')}
          </Text>
          <Text
            variant="subhead"
            color={isToday ? 'onPrimary' : 'ink'}
            maxFontSizeMultiplier={SMALL_BOX_SCALE}
          >
            {formatDay(day, 'D')}
          </Text>
        </Column>
        {isOff && <IconLine icon={Moon}>{whyEmpty}</IconLine>}
        {!isOff && !hasBlocks && <Text color="muted">{whyEmpty}</Text>}
      </Row>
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
  const width = useWindowDimensions().width - 2 * CARD_INSET - DATE_WIDTH;
  const { days, axis, ticks } = layOutWeek(week, monday);
  const { leftOf, spanOf } = scaleOf(axis, width);

  return (
    <ListCard>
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
              { left: leftOf(minute) },
              minute === axis.to && styles.lastTick,
            ]}
          >
            {formatWallClock(minute)}
          </Text>
        ))}
      </View>
      {days.map(row => (
        <View key={row.day}>
          <DayButton
            {...row}
            isToday={row.day === today}
            onPress={() => onOpenDay(row.day)}
          />
          <View style={styles.track}>
            {row.shifts.map(shift => (
              <ShiftBlock
                key={shift.id}
                shift={shift}
                location={locationOf(shift, week.locations)}
                span={spanOf(shift)}
                onPress={() => onOpenShift(shift)}
              />
            ))}
            {row.timeOff.map(timeOff => (
              <TimeOffBlock key={timeOff.id} span={spanOf(timeOff)} />
            ))}
          </View>
        </View>
      ))}
    </ListCard>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  axis: { height: 30, marginLeft: DATE_WIDTH },
  tick: {
    position: 'absolute',
    top: 8,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
  },
  lastTick: { marginLeft: DATE_INSET - TICK_WIDTH },
  underBlocks: { minHeight: 64 },
  date: { width: DATE_WIDTH, marginLeft: -DATE_INSET, marginVertical: 4 },
  today: {
    ...arch(DATE_WIDTH),
    paddingTop: 7,
    paddingBottom: 2,
    backgroundColor: colors.primary,
  },
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: DATE_WIDTH,
    right: 0,
    pointerEvents: 'box-none',
  },
}));
