import type { Shift, Week } from '@andante/contract/schedule';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Video from 'lucide-react-native/icons/video';
import { ListCard } from '../../../../components/Card';
import { IconTile } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { Note } from '../../../../components/Note';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { formatDay, formatTimeRange } from '../../../../utils/dates';
import { AddButtons, type AddProps } from './AddButtons';
import { describeTimeOff, locationOf } from './describe';
import { partsOn } from './layOutWeek';

interface Props extends AddProps {
  week: Week;
  day: string;
  onOpenShift(shift: Shift): void;
  onClose(): void;
}

export const DayHoursSheet = ({
  week,
  day,
  onOpenShift,
  onClose,
  ...add
}: Props) => {
  const shifts = week.shifts.filter(shift => shift.day === day);

  return (
    <Sheet
      title={formatDay(day, 'dddd, MMM D')}
      onClose={onClose}
      footer={<AddButtons {...add} />}
    >
      {partsOn(day, week.timeOff, week.zone).map(timeOff => (
        <Note key={timeOff.id} icon={Moon} tint="neutral" title="Time off">
          {describeTimeOff(timeOff, week.zone).subtitle}
        </Note>
      ))}
      {shifts.length === 0 ? (
        <Text variant="reading" color="muted">
          You have no hours on this day.
        </Text>
      ) : (
        <ListCard>
          {shifts.map(shift => {
            const location = locationOf(shift, week.locations);
            return (
              <ListRow
                key={shift.id}
                title={formatTimeRange(
                  shift.start,
                  shift.end,
                  location?.timezone ?? week.zone,
                )}
                subtitle={`${location?.name ?? 'Virtual'} · ${shift.repeats ? 'Weekly' : 'This day only'}`}
                leading={
                  location ? (
                    <IconTile icon={MapPin} tint="accent" />
                  ) : (
                    <IconTile icon={Video} />
                  )
                }
                onPress={() => onOpenShift(shift)}
              />
            );
          })}
        </ListCard>
      )}
    </Sheet>
  );
};
