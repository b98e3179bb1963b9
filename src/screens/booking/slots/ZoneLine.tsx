import { addHours, startOfDay } from '@andante/contract/time';
import Globe from 'lucide-react-native/icons/globe';
import { IconLine } from '../../../components/IconLine';
import { zoneName } from '../../../utils/dates';
import type { Schedule } from './openDays';

const describeZone = (schedules: Schedule[], day: string) => {
  const [{ location, zone }] = schedules;
  if (schedules.some(other => other.location?.id !== location?.id)) {
    return 'Times are local to each location';
  }

  // Clocks change at night, so noon has the name that the day's visits go by.
  const name = zoneName(addHours(startOfDay(day, zone), 12), zone);
  return location
    ? `${name}, local to ${location.name}`
    : `${name}, as on your phone`;
};

export const ZoneLine = ({
  schedules,
  day,
}: {
  schedules: Schedule[];
  day: string;
}) => (
  <IconLine icon={Globe} centered>
    {describeZone(schedules, day)}
  </IconLine>
);
