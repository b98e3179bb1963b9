import { dayIn } from '@andante/contract/time';
import type { Visit } from '@andante/contract/visits';
import { Header } from '../../components/Header';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useToday } from '../../shared/hooks/useNow';
import { formatNearDay, formatTime, zoneAbbreviation } from '../../utils/dates';

export const VisitHeader = ({
  title,
  visit,
}: {
  title: string;
  visit: Visit;
}) => {
  const zone = useDeviceZone();
  const day = formatNearDay(dayIn(visit.start, zone), useToday());
  const time = `${formatTime(visit.start, zone)} ${zoneAbbreviation(visit.start, zone)}`;

  return (
    <Header
      title={title}
      subtitle={`${visit.service.name} · ${day}, ${time}`}
    />
  );
};
