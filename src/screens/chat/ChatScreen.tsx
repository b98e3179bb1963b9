import { canPrescribeIn } from '@andante/contract/refills';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { emailCodeArt } from '../../assets/art/scenes';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNote } from '../../components/Note';
import { ScreenFrame } from '../../components/Screen';
import { useCatalog } from '../../network/catalog';
import { useCoordinatorFirstName, useThread } from '../../network/chat';
import { useReadNotices } from '../../network/notices';
import { useOutbox } from '../../network/outbox/useOutbox';
import { useUser } from '../../shared/hooks/useUser';
import { firstNameOf } from '../../utils/words';
import { Composer } from '../common/thread/Composer';
import { MessageList } from '../common/thread/MessageList';
import { QuickChips } from '../common/thread/QuickChips';
import { TypingLine } from '../common/thread/TypingLine';
import { useAddToMessageDraft } from '../common/thread/useMessageDraft';
import { ChatHeader } from './ChatHeader';
import { NoPrescriberSheet } from './NoPrescriberSheet';
import { RefillSheet } from './RefillSheet';
import { WhichVisitSheet } from './WhichVisitSheet';

const WHICH_VISIT = 'Which visit do I need? Here’s what’s going on: ';
const REFILL_OPTIONS = 'I need a refill. What are my options in my state?';
const GETTING_STARTED = 'I’m new to Andante. Could you help me get started?';

type SheetName = 'refill' | 'noPrescriber' | 'whichVisit';

const Welcome = ({ teamNames }: { teamNames: string[] }) => {
  const who = teamNames.map(firstNameOf).join(' or ') || 'A care coordinator';

  return (
    <EmptyState
      art={emailCodeArt}
      title="A person will answer"
      message={`${who} can help with refills, booking or anything you’re unsure about.`}
    />
  );
};

export const ChatScreen = ({
  route: { params },
}: {
  route: { params?: { startWith?: string } };
}) => {
  const navigation = useNavigation();
  const { id: memberId, state } = useUser();
  const catalog = useCatalog();
  const thread = useThread(memberId);
  const outbox = useOutbox();
  const addToDraft = useAddToMessageDraft(memberId);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const firstName = useCoordinatorFirstName();
  const coordinator = firstName ?? 'Your coordinator';
  const hasNoPrescriber =
    state !== null &&
    catalog.data?.providers.every(provider => !canPrescribeIn(provider, state));

  useReadNotices(['chat_message', 'refill_update']);
  useEffect(() => {
    if (params?.startWith) {
      addToDraft(params.startWith);
    }
  }, [params, addToDraft]);

  return (
    <ScreenFrame
      sunken
      queries={[thread]}
      header={<ChatHeader />}
      footer={
        <Composer
          memberId={memberId}
          placeholder={firstName ? `Message ${firstName}` : 'Write a message'}
        >
          <ErrorNote error={failure} />
        </Composer>
      }
    >
      <MessageList
        memberId={memberId}
        empty={<Welcome teamNames={thread.data?.teamNames ?? []} />}
      />
      <TypingLine memberId={memberId} />
      <QuickChips>
        <Chip
          title="Prescription refill"
          onPress={() => setSheet(hasNoPrescriber ? 'noPrescriber' : 'refill')}
        />
        <Chip
          title="Which visit do I need?"
          onPress={() => setSheet('whichVisit')}
        />
        <Chip
          title="Help getting started"
          onPress={() => addToDraft(GETTING_STARTED)}
        />
      </QuickChips>

      {sheet === 'refill' && (
        <RefillSheet
          coordinator={coordinator}
          lastPharmacy={thread.data?.refills[0]?.pharmacy}
          onSend={request => {
            setFailure(null);
            outbox
              .queue({ ...request, lane: 'chat', memberId, text: '' })
              .catch(setFailure);
          }}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'noPrescriber' && state !== null && (
        <NoPrescriberSheet
          state={state}
          onAsk={() => addToDraft(REFILL_OPTIONS)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'whichVisit' && (
        <WhichVisitSheet
          coordinator={coordinator}
          onUseFinder={() => navigation.navigate('Finder')}
          onAsk={() => addToDraft(WHICH_VISIT)}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenFrame>
  );
};
