import type { Visit } from '@andante/contract/visits';
import { Header } from '../../components/Header';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { formatTime, zoneAbbreviation } from '../../utils/dates';

export const VisitHeader = ({
  title,
  visit,
}: {
  title: string;
  visit: Visit;
}) => {
  const zone = useDeviceZone();
  const time = `${formatTime(visit.start, zone)} ${zoneAbbreviation(visit.start, zone)}`;

  return <Header title={title} subtitle={`${visit.service.name} · ${time}`} />;
};
