import { dayIn } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { ListCard } from '../../../components/Card';
import { SwitchRow } from '../../../components/Choices';
import { ErrorNote } from '../../../components/Note';
import {
  useAlerts,
  useStartAlert,
  useStopAlert,
} from '../../../network/alerts';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { sameKindAs } from './sameKindAs';

export const EarlierTimeAlert = ({ visit }: { visit: Visit }) => {
  const zone = zoneOfVisit(visit, useDeviceZone());
  const today = useToday(zone);
  const alert = useAlerts().data?.find(
    ({ movingVisitId }) => movingVisitId === visit.id,
  );
  const start = useStartAlert();
  const stop = useStopAlert();

  const toggle = () =>
    alert
      ? stop.mutate(alert.id)
      : start.mutate({
          ...sameKindAs(visit),
          providerId: visit.provider.id,
          from: today,
          to: dayIn(visit.start, zone),
          zone,
        });

  return (
    <>
      <ListCard>
        <SwitchRow
          title="Tell me if an earlier time opens"
          subtitle={`With ${visit.provider.shortName}, sooner than any that’s open now`}
          checked={alert !== undefined}
          disabled={start.isPending || stop.isPending}
          onChange={toggle}
        />
      </ListCard>
      <ErrorNote error={alert ? stop.error : start.error} />
    </>
  );
};
