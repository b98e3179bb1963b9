import { type Draft, followUpDay } from '@andante/contract/summaries';
import type { Topic } from '@andante/contract/topics';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { ErrorNote } from '../../../components/Note';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSendSummary } from '../../../network/summaries';
import {
  FollowUpAdvice,
  SeekHelpCard,
  TalkedAbout,
} from '../../common/preparation/SummaryParts';
import { useVisitDay } from '../../common/visit/useVisitDay';

interface Props {
  visit: Visit;
  topics: Topic[];
  draft: Draft;
  onClose(): void;
}

/** The summary as the member will read it, before it is sent. */
export const ReviewSheet = ({ visit, topics, draft, onClose }: Props) => {
  const navigation = useNavigation();
  const { dayOf } = useVisitDay();
  const send = useSendSummary(visit.id);
  const { name } = visit.member;

  const leave = () => {
    onClose();
    navigation.goBack();
  };

  return (
    <Sheet
      title={`What ${name} will read`}
      subtitle="Your private note isn’t included."
      onClose={onClose}
      footer={
        <>
          <ErrorNote error={send.error} />
          {visit.status === 'in_progress' && (
            <Text color="muted" centered>
              Sending also ends the visit.
            </Text>
          )}
          <Button
            title={`Send to ${name}`}
            busy={send.isPending}
            onPress={() => send.mutate(draft, { onSuccess: leave })}
          />
        </>
      }
    >
      <TalkedAbout topics={topics} summary={draft} />
      {draft.followUpWeeks !== null && (
        <FollowUpAdvice
          day={followUpDay(dayOf(visit), draft.followUpWeeks)}
          weeks={draft.followUpWeeks}
          reason={draft.followUpReason}
        />
      )}
      <SeekHelpCard advice={draft.seekHelp} />
    </Sheet>
  );
};
