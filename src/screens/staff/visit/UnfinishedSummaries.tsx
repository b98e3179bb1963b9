import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { NotLoaded } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { ShowMore } from '../../../components/ShowMore';
import { Tag } from '../../../components/Tag';
import { itemsOf } from '../../../network/queryClient';
import { useUnfinishedSummaries } from '../../../network/summaries';
import { useVisitDay } from '../../common/visit/useVisitDay';

/** A provider's summaries still to send, with their heading. Draws nothing when there are none. */
export const UnfinishedSummaries = () => {
  const navigation = useNavigation();
  const { nameDay } = useVisitDay();
  const query = useUnfinishedSummaries();
  const visits = itemsOf(query.data);

  if (visits.length === 0 && !query.isLoadingError) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Summaries to finish" />
      {query.isLoadingError ? (
        <NotLoaded query={query} compact />
      ) : (
        <ListCard>
          {visits.map(visit => (
            <ListRow
              key={visit.id}
              leading={<Avatar name={visit.member.name} size={40} />}
              title={visit.member.name}
              subtitle={`${nameDay(visit)} · ${visit.service.name}`}
              label={`Finish the summary for ${visit.member.name}, ${nameDay(visit)}`}
              trailing={
                <Tag
                  title={visit.hasDraft ? 'Draft' : 'To write'}
                  tint={visit.hasDraft ? 'primary' : 'accent'}
                />
              }
              onPress={() =>
                navigation.navigate('WriteSummary', { visitId: visit.id })
              }
            />
          ))}
        </ListCard>
      )}
      <ShowMore query={query} />
    </>
  );
};
