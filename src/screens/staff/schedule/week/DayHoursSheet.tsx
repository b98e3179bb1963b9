import type { Shift, Week } from '@andante/contract/schedule';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { IconTile } from '../../../../components/Icon';
import { Row } from '../../../../components/Layout';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { formatDay, formatTimeRange } from '../../../../utils/dates';
import { describeDays, locationOf } from './describe';

interface AddProps {
  onAddHours(): void;
  onAddTimeOff(): void;
}

export const AddButtons = ({ onAddHours, onAddTimeOff }: AddProps) => (
  <Row align="stretch">
    <Button
      title="Time off"
      label="Add time off"
      variant="soft"
      icon={Moon}
      fill
      onPress={onAddTimeOff}
    />
    <Button title="Add hours" icon={Plus} fill onPress={onAddHours} />
  </Row>
);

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
                subtitle={`${location?.name ?? 'Virtual'} · ${describeDays(shift)}`}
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
