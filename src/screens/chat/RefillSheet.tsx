import { refillInput } from '@andante/contract/refills';
import Pill from 'lucide-react-native/icons/pill';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { Form } from 'react-final-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { useFormField } from '../../components/fields/FormFields';
import {
  TextField,
  type TextFieldProps,
} from '../../components/fields/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDraft } from '../../shared/hooks/useDraft';
import type { ChatWork } from '../../shared/redux/work/chatWork';
import { radii } from '../../styles/spacing';
import { themedStyles } from '../../styles/theme';
import { formHandlers } from '../../utils/forms';
import { ChosenPhoto, PhotoChooser } from '../common/thread/PhotoChooser';
import { RefillSteps } from '../common/thread/RefillSteps';

/** A field of the form that also reports what is typed, so that closing the sheet loses nothing. */
const KeptText = ({
  name,
  keep,
  ...props
}: TextFieldProps & { name: string; keep(typed: string): void }) => {
  const { onChange, ...state } = useFormField<string>(name);

  return (
    <TextField
      {...props}
      {...state}
      autoCorrect={false}
      onChangeText={typed => {
        onChange(typed);
        keep(typed);
      }}
    />
  );
};

interface Props {
  /** "Tess", or "Your coordinator". */
  coordinator: string;
  lastPharmacy?: string;
  onSend(request: Pick<ChatWork, 'refill' | 'photoUri'>): void;
  onClose(): void;
}

export const RefillSheet = ({
  coordinator,
  lastPharmacy,
  onSend,
  onClose,
}: Props) => {
  const styles = useStyles();
  const [medicationName, keepMedicationName] = useDraft(
    'refill:medicationName',
  );
  const [pharmacy, keepPharmacy] = useDraft('refill:pharmacy');
  const [photoUri, setPhotoUri] = useDraft('refill:photo');
  const [initialValues] = useState({
    medicationName,
    pharmacy: pharmacy || lastPharmacy,
  });

  const handlers = formHandlers(refillInput, async refill => {
    onSend({ refill, photoUri });
    keepMedicationName('');
    keepPharmacy('');
    setPhotoUri('');
    onClose();
  });

  return (
    <Form initialValues={initialValues} {...handlers}>
      {({ handleSubmit, submitting }) => (
        <Sheet
          title="Request a refill"
          subtitle={`${coordinator} will pass it to your provider.`}
          onClose={onClose}
          footer={
            <Button
              title="Send refill request"
              busy={submitting}
              onPress={handleSubmit}
            />
          }
        >
          <KeptText
            name="medicationName"
            label="Medication name"
            hint="Copy it from the label, with the dose if you can."
            icon={Pill}
            keep={keepMedicationName}
          />
          <KeptText
            name="pharmacy"
            label="Pharmacy"
            placeholder="Name and street"
            autoCapitalize="words"
            icon={Store}
            keep={keepPharmacy}
          />
          <Field label="Photo of the label" note="Optional">
            {photoUri ? (
              <ChosenPhoto uri={photoUri} onRemove={() => setPhotoUri('')} />
            ) : (
              <PhotoChooser onPick={setPhotoUri} />
            )}
          </Field>
          <Card style={styles.next}>
            <Text variant="strong">What happens next</Text>
            <RefillSteps />
            <Text color="muted">
              You’ll see each step in this chat. If your provider needs to see
              you first, we’ll let you know.
            </Text>
          </Card>
        </Sheet>
      )}
    </Form>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  next: {
    padding: 14,
    gap: 10,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
}));
