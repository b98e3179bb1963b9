import { BOOK_AHEAD_DAYS, MAX_SEARCH_DAYS } from '@andante/contract/booking';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/fields/DateField';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { useToday } from '../../../shared/hooks/useNow';
import { type DayRange, lastBookableDay, lengthOf, rangeFrom } from './filters';

const USUAL_LENGTHS = [7, 14, 30];

interface Props {
  range: DayRange;
  onChoose(range: DayRange): void;
  onClose(): void;
}

export const DatesSheet = ({
  range: { from, to },
  onChoose,
  onClose,
}: Props) => {
  const today = useToday();
  const [range, setRange] = useState({ from, to });

  const choose = (chosen: DayRange) => {
    onClose();
    onChoose(chosen);
  };

  return (
    <Sheet
      title="Choose dates"
      subtitle={`Book up to ${BOOK_AHEAD_DAYS} days ahead.`}
      onClose={onClose}
      footer={<Button title="Show times" onPress={() => choose(range)} />}
    >
      <Row wrap>
        {USUAL_LENGTHS.map(days => (
          <Chip
            key={days}
            title={`${days} days`}
            label={`Next ${days} days`}
            selected={range.from === today && lengthOf(range) === days}
            onPress={() => choose(rangeFrom(today, days, today))}
          />
        ))}
      </Row>
      <DateField
        label="First day"
        value={range.from}
        earliest={today}
        latest={lastBookableDay(today)}
        onChange={day => setRange(rangeFrom(day, lengthOf(range), today))}
      />
      <DateField
        label="Last day"
        hint={`Up to ${MAX_SEARCH_DAYS} days at a time.`}
        value={range.to}
        earliest={range.from}
        latest={rangeFrom(range.from, MAX_SEARCH_DAYS, today).to}
        onChange={day =>
          setRange(
            rangeFrom(range.from, lengthOf({ ...range, to: day }), today),
          )
        }
      />
    </Sheet>
  );
};
