import { passwordRequiredInput } from '@andante/contract/profile';
import { FormSheet } from '../../../components/fields/FormSheet';
import { Text } from '../../../components/Text';
import { useSetPasswordRequired } from '../../../network/profile';
import { useUser } from '../../../shared/hooks/useUser';
import { formHandlers } from '../../../utils/forms';
import { CurrentPasswordField } from './CurrentPasswordField';

const TURNING_ON = {
  title: 'Always ask for it?',
  message:
    'An emailed code will no longer sign you in or reset your password. If you forget it, only the clinic can let you back in.',
  action: 'Always ask',
};
const TURNING_OFF = {
  title: 'Allow emailed codes?',
  message:
    'Anyone who can read your email will be able to sign in to your account.',
  action: 'Allow codes again',
};

const form = passwordRequiredInput.pick({ currentPassword: true });

export const PasswordRequiredSheet = ({ onClose }: { onClose(): void }) => {
  const isRequired = !useUser().passwordRequired;
  const setRequired = useSetPasswordRequired();
  const { title, message, action } = isRequired ? TURNING_ON : TURNING_OFF;

  const handlers = formHandlers(form, async values => {
    await setRequired.mutateAsync({ ...values, isRequired });
    onClose();
  });

  return (
    <FormSheet title={title} saveTitle={action} onClose={onClose} {...handlers}>
      <Text variant="reading">{message}</Text>
      <CurrentPasswordField />
    </FormSheet>
  );
};
