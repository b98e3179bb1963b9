import { addDays } from '@andante/contract/time';
import { Button } from '../../../components/Button';
import { useToday } from '../../../shared/hooks/useNow';
import { formatDayRange } from '../../../utils/dates';
import { type DayRange, lastBookableDay, lengthOf, rangeFrom } from './filters';

interface Props {
  range: DayRange;
  onChange(range: DayRange): void;
}

export const LaterDates = ({ range, onChange }: Props) => {
  const today = useToday();
  if (range.to >= lastBookableDay(today)) {
    return null;
  }

  const later = rangeFrom(addDays(range.to, 1), lengthOf(range), today);
  return (
    <Button
      title={`See ${formatDayRange(later.from, later.to)}`}
      variant="text"
      onPress={() => onChange(later)}
    />
  );
};
