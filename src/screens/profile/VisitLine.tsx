import { dayIn } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { DateArch } from '../../components/Arches';
import { ListRow } from '../../components/ListRow';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { formatTime, zoneAbbreviation } from '../../utils/dates';

export const VisitLine = ({
  visit,
  onPress,
}: {
  visit: Visit;
  onPress?(): void;
}) => {
  const { start, service, provider } = visit;
  const zone = zoneOfVisit(visit, useDeviceZone());

  return (
    <ListRow
      leading={<DateArch day={dayIn(start, zone)} tint={service.category} />}
      title={service.name}
      subtitle={`${formatTime(start, zone)} ${zoneAbbreviation(start, zone)} · ${provider.shortName}`}
      onPress={onPress}
    />
  );
};
