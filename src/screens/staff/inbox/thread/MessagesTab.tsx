import type { Refill } from '@andante/contract/refills';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import Forward from 'lucide-react-native/icons/forward';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { EmptyState } from '../../../../components/EmptyState';
import { IconButton } from '../../../../components/IconButton';
import { Column, Row } from '../../../../components/Layout';
import { ErrorNote } from '../../../../components/Note';
import { NotLoaded } from '../../../../components/QueryState';
import { ScreenFrame } from '../../../../components/Screen';
import { useThread } from '../../../../network/chat';
import {
  useInboxDetails,
  useMarkNoReplyNeeded,
} from '../../../../network/inbox';
import { lastSequenceOf } from '../../../../network/threadUpdates';
import { Composer } from '../../../common/thread/Composer';
import { MessageList } from '../../../common/thread/MessageList';
import { QuickChips } from '../../../common/thread/QuickChips';
import { TypingLine } from '../../../common/thread/TypingLine';
import { useAddToMessageDraft } from '../../../common/thread/useMessageDraft';
import { SuggestionCard } from '../../../common/thread/VisitCards';
import { ForwardSheet } from '../../refills/ForwardSheet';
import { useBookFor } from '../useBookFor';
import { AssignmentBar } from './AssignmentBar';
import { SavedRepliesSheet } from './SavedRepliesSheet';
import { SuggestSheet } from './SuggestSheet';
import type { TabProps } from './tabProps';
import { useSuggestion } from './useSuggestion';

export const MessagesTab = ({ memberId, name, header }: TabProps) => {
  const thread = useThread(memberId);
  const details = useInboxDetails(memberId);
  const noReply = useMarkNoReplyNeeded(memberId);
  const addToDraft = useAddToMessageDraft(memberId);
  const bookFor = useBookFor();
  const [sheet, setSheet] = useState<'replies' | 'suggest' | null>(null);
  const [forwarded, setForwarded] = useState<Refill>();
  const { suggestion, suggest, dropSuggestion } = useSuggestion(memberId);

  const member = details.data;
  const answersUpTo = thread.data ? lastSequenceOf(thread.data) : 0;
  const newRefill = thread.data?.refills.find(({ status }) => status === 'new');
  const closeSheet = () => setSheet(null);

  return (
    <ScreenFrame
      sunken
      queries={[thread, details]}
      header={
        <>
          {header}
          {member?.lastMessage && <AssignmentBar entry={member} />}
          {thread.data && details.isLoadingError && (
            <Column style={styles.retry}>
              <NotLoaded query={details} compact />
            </Column>
          )}
        </>
      }
      footer={
        <Composer
          memberId={memberId}
          placeholder="Write a reply"
          extras={{ suggestion, answersUpTo }}
          onSend={dropSuggestion}
        >
          <ErrorNote error={noReply.error} />
          {suggestion && (
            <Row gap={0}>
              <Column fill>
                <SuggestionCard suggestion={suggestion} />
              </Column>
              <IconButton
                icon={X}
                label="Remove suggested visit"
                onPress={dropSuggestion}
              />
            </Row>
          )}
        </Composer>
      }
    >
      <MessageList
        memberId={memberId}
        empty={
          <EmptyState
            title="No messages yet"
            message={`${name} hasn’t written yet. You can start the conversation.`}
          />
        }
      />
      <TypingLine memberId={memberId} />
      <QuickChips>
        {member && newRefill && (
          <Chip
            title="Forward refill"
            icon={Forward}
            selected
            onPress={() => setForwarded(newRefill)}
          />
        )}
        <Chip
          title="Saved replies"
          icon={MessageSquareText}
          onPress={() => setSheet('replies')}
        />
        {thread.data && member?.waitingSince && (
          <Chip
            title="No reply needed"
            icon={Check}
            disabled={noReply.isPending}
            onPress={() => noReply.mutate(answersUpTo)}
          />
        )}
        <Chip
          title="Suggest a visit"
          icon={Compass}
          onPress={() => setSheet('suggest')}
        />
        {member && (
          <Chip
            title="Book a visit"
            icon={CalendarPlus}
            onPress={() => bookFor(member)}
          />
        )}
      </QuickChips>

      {sheet === 'replies' && (
        <SavedRepliesSheet onChoose={addToDraft} onClose={closeSheet} />
      )}
      {sheet === 'suggest' && (
        <SuggestSheet onChoose={suggest} onClose={closeSheet} />
      )}
      {forwarded && member && (
        <ForwardSheet
          refill={forwarded}
          memberState={member.state}
          onClose={() => setForwarded(undefined)}
        />
      )}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ retry: { padding: 12 } });
