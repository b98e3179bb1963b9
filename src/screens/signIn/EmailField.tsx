import Mail from 'lucide-react-native/icons/mail';
import { FormText } from '../../components/fields/FormFields';

interface Props {
  note?: string;
  onSubmitEditing?(): void;
}

export const EmailField = (props: Props) => (
  <FormText
    name="email"
    label="Email"
    icon={Mail}
    placeholder="you@example.com"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
