import type { Visit } from '@andante/contract/visits';
import { CategoryArch } from '../../components/Arches';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useBookAgain } from '../common/booking/useBookAgain';

const SHOWN = 3;

const latestOfEachService = (visits: Visit[]) =>
  visits.filter(
    visit =>
      visit === visits.find(({ service }) => service.id === visit.service.id),
  );

export const BookAgain = ({ pastVisits }: { pastVisits: Visit[] }) => {
  const bookAgain = useBookAgain();
  const completed = pastVisits.filter(({ status }) => status === 'completed');
  if (completed.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Book again" />
      <ListCard>
        {latestOfEachService(completed)
          .slice(0, SHOWN)
          .map(visit => (
            <ListRow
              key={visit.id}
              title={visit.service.name}
              subtitle={`${visit.location?.name ?? 'Virtual'} · ${visit.provider.shortName}`}
              label={`Book again: ${visit.service.name} with ${visit.provider.shortName}`}
              leading={
                <CategoryArch category={visit.service.category} size={44} />
              }
              onPress={() => bookAgain(visit)}
            />
          ))}
      </ListCard>
    </>
  );
};
