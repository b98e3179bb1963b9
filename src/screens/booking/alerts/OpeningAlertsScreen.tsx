import type { OpeningAlert } from '@andante/contract/booking';
import { MODE_NAMES, SERVICES } from '@andante/contract/services';
import { CategoryArch } from '../../../components/Arches';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Link } from '../../../components/Link';
import { ListRow } from '../../../components/ListRow';
import { ErrorNote } from '../../../components/Note';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAlerts, useStopAlert } from '../../../network/alerts';
import { useCatalog } from '../../../network/catalog';
import { formatDayRange } from '../../../utils/dates';
import { BookVisitButton } from '../../common/booking/BookVisitButton';
import { whoAndWhere } from '../../common/booking/whoAndWhere';

const AlertRow = ({
  alert,
  onStop,
}: {
  alert: OpeningAlert;
  onStop(): void;
}) => {
  const { provider, location } = whoAndWhere(useCatalog().data, alert);
  const { name, category } = SERVICES[alert.serviceId];

  const when = alert.movingVisitId
    ? 'Earlier than your visit'
    : formatDayRange(alert.from, alert.to);
  const where = location?.name ?? MODE_NAMES[alert.mode];
  return (
    <ListRow
      title={name}
      subtitle={`${when}\n${where} · ${provider?.shortName ?? 'Any provider'}`}
      leading={<CategoryArch category={category} />}
      trailing={
        <Link title="Stop" label={`Stop watching ${name}`} onPress={onStop} />
      }
    />
  );
};

export const OpeningAlertsScreen = () => {
  const query = useAlerts();
  const stop = useStopAlert();

  return (
    <Screen header={<Header title="Opening alerts" />} queries={[query]}>
      <ErrorNote error={stop.error} />
      <QueryState query={query}>
        {alerts =>
          alerts.length === 0 ? (
            <EmptyState
              title="No alerts"
              message="When no time suits you, choose “Tell me when one opens” and we’ll keep watch."
            >
              <BookVisitButton />
            </EmptyState>
          ) : (
            <>
              <ListCard>
                {alerts.map(alert => (
                  <AlertRow
                    key={alert.id}
                    alert={alert}
                    onStop={() => stop.mutate(alert.id)}
                  />
                ))}
              </ListCard>
              <Text color="muted">
                Each alert sends one notice when a time opens. It ends then, or
                when its dates have passed.
              </Text>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
};
