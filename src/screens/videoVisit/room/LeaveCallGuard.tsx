import type { Visit } from '@andante/contract/visits';
import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorNote } from '../../../components/Note';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useMarkStatus } from '../../../network/schedule';
import { useTopics } from '../../../network/topics';
import { useIsMember } from '../../../shared/hooks/useUser';
import { countOf } from '../../../utils/words';

interface EndProps {
  visit: Visit;
  onStay(): void;
  onLeave(): void;
}

const EndVisitSheet = ({ visit, onStay, onLeave }: EndProps) => {
  const markStatus = useMarkStatus(visit.id);
  const unticked =
    useTopics(visit.id).data?.filter(topic => !topic.isTicked) ?? [];

  return (
    <Sheet
      title="End the visit?"
      subtitle={
        unticked.length > 0
          ? `${countOf(unticked.length, 'topic is', 'topics are')} not checked off yet.`
          : undefined
      }
      onClose={onStay}
      footer={
        <>
          <ErrorNote error={markStatus.error} />
          <Button title="Stay in the call" onPress={onStay} />
          <Button
            title="Step away and rejoin later"
            variant="outline"
            onPress={onLeave}
          />
          <Button
            title="End the visit for both"
            variant="danger"
            busy={markStatus.isPending}
            onPress={() => markStatus.mutate('completed')}
          />
        </>
      }
    >
      <Text variant="reading">
        Ending completes the visit, and {visit.member.name} can’t rejoin. The
        summary comes next.
      </Text>
    </Sheet>
  );
};

/** Asks before the call is left by any way: End, Android's back button or a link. */
export const LeaveCallGuard = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();
  const isMember = useIsMember();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const isUnderWay = visit.status === 'in_progress';

  // From under another screen, the question could not be seen.
  usePreventRemove(useIsFocused(), ({ data }) => setLeaving(data.action));
  if (!leaving) {
    return null;
  }

  const stay = () => setLeaving(null);
  const leave = () => navigation.dispatch(leaving);

  return isUnderWay && !isMember ? (
    <EndVisitSheet visit={visit} onStay={stay} onLeave={leave} />
  ) : (
    <ConfirmSheet
      title={isUnderWay ? 'Leave the call?' : 'Leave the waiting room?'}
      message="You can join again for as long as the visit is open."
      keepTitle="Stay here"
      confirmTitle="Leave for now"
      onClose={stay}
      onConfirm={leave}
    />
  );
};
