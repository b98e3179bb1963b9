import { FormText } from '../../../components/fields/FormFields';
import { useUser } from '../../../shared/hooks/useUser';

export const CurrentPasswordField = () => (
  <FormText
    name="currentPassword"
    label="Current password"
    hint={
      useUser().passwordRequired
        ? 'Forgot it? Call the clinic to restore your sign-in.'
        : 'Forgot it? Sign out, then reset it with an emailed code.'
    }
    secureTextEntry
    autoComplete="current-password"
    autoCapitalize="none"
  />
);
