import { questionsFor } from '@andante/contract/guidance/visitQuestions';
import type { Preparation } from '@andante/contract/preparation';
import { isUpcoming } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { usePreparation } from '../../../network/preparation';
import { useNow } from '../../../shared/hooks/useNow';
import { ReasonWords } from '../../common/preparation/OwnWords';
import { ComfortCard } from './ComfortCard';
import { TopicsCard } from './TopicsCard';

const BeforeTheVisit = ({
  visit,
  preparation,
}: {
  visit: Visit;
  preparation: Preparation;
}) => {
  const navigation = useNavigation();
  const questionCount = questionsFor(visit.service.id).length;
  const answerCount = Object.keys(preparation.answers).length;

  return (
    <>
      <ComfortCard visit={visit} preparation={preparation} />
      <ListCard>
        {questionCount > 0 && (
          <ListRow
            leading={<IconTile icon={ClipboardList} tint="gynecology" />}
            title="A few questions"
            subtitle={
              answerCount > 0
                ? `${answerCount} of ${questionCount} answered`
                : 'Optional. More time to talk.'
            }
            onPress={() =>
              navigation.navigate('VisitQuestions', { visitId: visit.id })
            }
          />
        )}
        <ListRow
          leading={<IconTile icon={BookOpen} tint="violet" />}
          title="My story"
          subtitle={
            preparation.story
              ? `Shared with ${visit.provider.shortName}`
              : 'Tell it once, for every visit.'
          }
          onPress={() => navigation.navigate('MyStory')}
        />
      </ListCard>
      <ReasonWords serviceId={visit.service.id} preparation={preparation} />
    </>
  );
};

/** All that a member says for a visit, as cards. Once it is over, they can only be read. */
export const VisitPreparation = ({ visit }: { visit: Visit }) => {
  const query = usePreparation(visit.id);
  const isOpen = isUpcoming(visit, useNow());
  if (query.isPaused && !query.data) {
    return <TopicsCard visit={visit} />;
  }

  return (
    <>
      <TopicsCard visit={visit} />
      <QueryState query={query} compact>
        {preparation =>
          isOpen ? (
            <BeforeTheVisit visit={visit} preparation={preparation} />
          ) : (
            <ReasonWords
              serviceId={visit.service.id}
              preparation={preparation}
            />
          )
        }
      </QueryState>
    </>
  );
};
