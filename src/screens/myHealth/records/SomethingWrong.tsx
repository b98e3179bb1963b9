import { RECORD_KINDS, type RecordKind } from '@andante/contract/records';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useCoordinatorFirstName } from '../../../network/chat';
import { useOpenChat } from '../../common/useOpenTab';

/** Coordinators can't read the chart, so the message names no record: the member decides what to tell them. */
export const SomethingWrong = ({ kind }: { kind: RecordKind }) => {
  const openChat = useOpenChat();
  const coordinator = useCoordinatorFirstName();

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={MessageCircle} />}
        title="Something look wrong?"
        subtitle={`Tell ${coordinator ?? 'your coordinator'} in Chat`}
        onPress={() =>
          openChat(
            `Something looks wrong in my records, under ${RECORD_KINDS[kind].many}: `,
          )
        }
      />
    </ListCard>
  );
};
