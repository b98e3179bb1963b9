import { refillInput } from '@andante/contract/refills';
import Pill from 'lucide-react-native/icons/pill';
import Store from 'lucide-react-native/icons/store';
import { Card } from '../../components/Card';
import { Field } from '../../components/fields/Field';
import { FormText } from '../../components/fields/FormFields';
import { FormSheet } from '../../components/fields/FormSheet';
import { Text } from '../../components/Text';
import { useDraft } from '../../shared/hooks/useDraft';
import { useFormDraft } from '../../shared/hooks/useFormDraft';
import type { ChatWork } from '../../shared/redux/work/chatWork';
import { radii } from '../../styles/spacing';
import { themedStyles } from '../../styles/theme';
import { formHandlers } from '../../utils/forms';
import { ChosenPhoto, PhotoChooser } from '../common/thread/PhotoChooser';
import { RefillSteps } from '../common/thread/RefillSteps';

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
  const draft = useFormDraft('refill', { pharmacy: lastPharmacy });
  const [photoUri, setPhotoUri] = useDraft('refill:photo');

  const handlers = formHandlers(refillInput, async refill => {
    onSend({ refill, photoUri });
    draft.forget();
    setPhotoUri('');
    onClose();
  });

  return (
    <FormSheet
      title="Request a refill"
      subtitle={`${coordinator} will pass it to your provider.`}
      saveTitle="Send refill request"
      draft={draft}
      onClose={onClose}
      {...handlers}
    >
      <FormText
        name="medicationName"
        label="Medication name"
        hint="Copy it from the label, with the dose if you can."
        icon={Pill}
        autoCorrect={false}
      />
      <FormText
        name="pharmacy"
        label="Pharmacy"
        placeholder="Name and street"
        autoCapitalize="words"
        icon={Store}
        autoCorrect={false}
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
          You’ll see each step in this chat. If your provider needs to see you
          first, we’ll let you know.
        </Text>
      </Card>
    </FormSheet>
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
