import {
  type DecisionInput,
  decisionInput,
  MAX_REFILL_NOTE_LENGTH,
  type QueuedRefill,
} from '@andante/contract/refills';
import Store from 'lucide-react-native/icons/store';
import { FormText } from '../../../components/fields/FormFields';
import { FormSheet } from '../../../components/fields/FormSheet';
import { Note } from '../../../components/Note';
import { useDecideRefill } from '../../../network/refills';
import { useFormDraft } from '../../../shared/hooks/useFormDraft';
import { formHandlers } from '../../../utils/forms';

export interface Decision {
  refill: QueuedRefill;
  status: DecisionInput['status'];
}

const WORDS = {
  approved: {
    sheet: { title: 'Approve this refill?', saveTitle: 'Approve refill' },
    field: { label: 'Note', note: 'Optional' },
  },
  declined: {
    sheet: { title: 'Decline this refill?', saveTitle: 'Decline refill' },
    field: { label: 'Next step' },
  },
};

export const DecisionSheet = ({
  refill,
  status,
  onClose,
}: Decision & { onClose(): void }) => {
  const decide = useDecideRefill(refill.id);
  const draft = useFormDraft(`refillNote:${status}:${refill.id}`, { status });

  const handlers = formHandlers(decisionInput, async decision => {
    await decide.mutateAsync(decision);
    draft.forget();
    onClose();
  });

  return (
    <FormSheet
      {...WORDS[status].sheet}
      subtitle={`${refill.medicationName} for ${refill.memberName}`}
      draft={draft}
      onClose={onClose}
      {...handlers}
    >
      {status === 'approved' && (
        <Note icon={Store} tint="accent" title="Send the prescription yourself">
          Andante tells the member, but sends nothing to {refill.pharmacy}.
        </Note>
      )}
      <FormText
        {...WORDS[status].field}
        name="note"
        hint={`${refill.memberName} and the coordinators read this.`}
        lines={3}
        limit={MAX_REFILL_NOTE_LENGTH}
      />
    </FormSheet>
  );
};
