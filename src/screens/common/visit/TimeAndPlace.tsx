import { dayIn } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { IconLine } from '../../../components/IconLine';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import type { ColorName } from '../../../styles/colors';
import { formatNearDay, formatTimeRange } from '../../../utils/dates';

interface Props {
  visit: Pick<Visit, 'start' | 'end' | 'location'>;
  /** Follows "Virtual", where an in-person visit has its address. */
  virtualDetail: string;
  color?: ColorName;
}

export const TimeAndPlace = ({
  visit,
  virtualDetail,
  color = 'ink',
}: Props) => {
  const { start, end, location } = visit;
  const zone = zoneOfVisit(visit, useDeviceZone());
  const today = useToday(zone);

  return (
    <Column gap={6}>
      <IconLine icon={Calendar} color={color}>
        <Text variant="strong" color={color}>
          {formatNearDay(dayIn(start, zone), today)}
        </Text>
        {` · ${formatTimeRange(start, end, zone)}`}
      </IconLine>
      <IconLine icon={location ? MapPin : Video} color={color}>
        <Text variant="strong" color={color}>
          {location?.name ?? 'Virtual'}
        </Text>
        {` · ${location?.addressText ?? virtualDetail}`}
      </IconLine>
    </Column>
  );
};
