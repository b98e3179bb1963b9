import type { AlertInput, OpeningAlert } from '@andante/contract/booking';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Button } from '../../../components/Button';
import { ErrorNote, Note } from '../../../components/Note';
import { useAlerts, useStartAlert } from '../../../network/alerts';

const FILTERS = [
  'serviceId',
  'mode',
  'providerId',
  'locationId',
  'from',
  'to',
  'movingVisitId',
] as const;

const watches = (alert: OpeningAlert, search: AlertInput) =>
  FILTERS.every(name => alert[name] === (search[name] ?? null));

export const WatchButton = ({ search }: { search: AlertInput }) => {
  const alerts = useAlerts();
  const start = useStartAlert();

  if (alerts.data?.some(alert => watches(alert, search))) {
    return (
      <Note icon={BellRing} title="We’re keeping watch">
        You’ll get one notice if a time opens on these dates. You can stop this
        under Visits.
      </Note>
    );
  }
  return (
    <>
      <ErrorNote error={start.error} />
      <Button
        title="Tell me when one opens"
        icon={Bell}
        busy={start.isPending}
        onPress={() => start.mutate(search)}
      />
    </>
  );
};
