import { slotInstant } from '@andante/contract/booking';
import { useState } from 'react';
import { View } from 'react-native';
import { Column, SplitRow } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { Text } from '../../../components/Text';
import { useTextScale } from '../../../components/textScale';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../shared/hooks/useNow';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { formatNearDay, formatTime } from '../../../utils/dates';
import {
  aFewOf,
  type OpenDay,
  type Schedule,
  TIMES_IN_A_ROW,
} from './openDays';

/** Fits "10:00 AM" at the usual text size. Large text puts fewer times in a row. */
const TIME_WIDTH = 78;

interface Props extends OpenDay {
  schedule: Schedule;
  chosenStart: number | null;
  onChoose(start: number): void;
}

export const DayTimes = ({
  schedule: { provider, zone },
  day,
  starts,
  chosenStart,
  onChoose,
}: Props) => {
  const styles = useStyles();
  const minWidth = TIME_WIDTH * useTextScale();
  const [showsAll, setShowsAll] = useState(false);
  const dayName = formatNearDay(day, useToday(zone));
  const few = aFewOf(starts);
  const shown = starts.filter(
    start => showsAll || few.includes(start) || start === chosenStart,
  );
  const toggleTitle = showsAll ? 'Fewer times' : 'More times';

  return (
    <Column gap={8}>
      <SplitRow
        end={
          starts.length > few.length && (
            <Link
              title={toggleTitle}
              label={`${toggleTitle}: ${dayName} with ${provider.shortName}`}
              onPress={() => setShowsAll(!showsAll)}
            />
          )
        }
      >
        <Text variant="strong">{dayName}</Text>
      </SplitRow>
      <View role="radiogroup" style={styles.grid}>
        {shown.map(start => {
          const time = formatTime(slotInstant(start), zone);
          const isChosen = start === chosenStart;
          return (
            <View key={start} style={[styles.cell, { minWidth }]}>
              <Touchable
                role="radio"
                aria-label={`${dayName} at ${time} with ${provider.shortName}`}
                aria-checked={isChosen}
                onPress={() => onChoose(start)}
                style={[styles.slot, isChosen && styles.chosen]}
              >
                <Text
                  variant="strong"
                  color={isChosen ? 'onPrimary' : 'primaryInk'}
                  centered
                >
                  {time}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Column>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  // Just under an exact share, which rounding can push onto the next line.
  cell: { width: `${99.9 / TIMES_IN_A_ROW}%`, padding: 4 },
  slot: { borderRadius: radii.control, backgroundColor: colors.primarySoft },
  chosen: { backgroundColor: colors.primary },
}));
