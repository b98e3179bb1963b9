import type { Visit } from '@andante/contract/visits';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button } from '../../components/Button';
import { useCoordinatorFirstName } from '../../network/chat';
import { formatDay } from '../../utils/dates';
import { useOpenChat } from '../common/useOpenTab';
import { useVisitDay } from '../common/visit/useVisitDay';

export const AskAboutVisitButton = ({
  visit,
}: {
  visit: Pick<Visit, 'start' | 'location'>;
}) => {
  const openChat = useOpenChat();
  const coordinator = useCoordinatorFirstName();
  const day = formatDay(useVisitDay().dayOf(visit), 'MMM D');

  return (
    <Button
      fill
      title={`Ask ${coordinator ?? 'us'}`}
      icon={MessageCircle}
      variant="soft"
      onPress={() => openChat(`About my visit on ${day}: `)}
    />
  );
};
