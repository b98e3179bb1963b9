import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Button, type ButtonProps } from '../../components/Button';
import { useUser } from '../../shared/hooks/useUser';
import { useOpenChat } from '../common/useOpenTab';

/** Opens an empty message: a search or an answer is never copied into the chat. */
export const AskCoordinatorButton = ({
  variant = 'soft',
}: Pick<ButtonProps, 'variant'>) => {
  const openChat = useOpenChat();
  const { role } = useUser();

  return role === 'member' ? (
    <Button
      title="Message your coordinator"
      icon={MessageCircle}
      variant={variant}
      onPress={openChat}
    />
  ) : null;
};
