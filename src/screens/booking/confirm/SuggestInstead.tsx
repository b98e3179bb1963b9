import Send from 'lucide-react-native/icons/send';
import { Button } from '../../../components/Button';
import { ErrorNote, Note } from '../../../components/Note';
import { Text } from '../../../components/Text';
import { useSuggestVisit } from '../../../network/chat';
import type {
  BookingFor,
  ConfirmParams,
} from '../../common/booking/bookingParams';
import { useConfirmExits } from './useConfirmExits';

/** A coordinator never handles a card, so a member without one gets the time in their chat. */
export const SuggestInstead = ({
  member,
  params,
}: {
  member: BookingFor;
  params: ConfirmParams;
}) => {
  const suggest = useSuggestVisit();
  const { leave } = useConfirmExits(params);
  const { serviceId, opening } = params;

  if (suggest.isSuccess) {
    return (
      <>
        <Note icon={Send} title={`Sent to ${member.name}’s chat`}>
          The time isn’t held once you leave.
        </Note>
        <Button title="Done" onPress={leave} />
      </>
    );
  }
  return (
    <>
      <ErrorNote error={suggest.error} />
      <Text color="muted" centered>
        {member.name} can add a card and book from the chat.
      </Text>
      <Button
        title="Send as a suggested visit"
        icon={Send}
        busy={suggest.isPending}
        onPress={() =>
          suggest.mutate({ memberId: member.id, serviceId, opening })
        }
      />
    </>
  );
};
