import {
  type DecisionInput,
  MAX_REFILL_NOTE_LENGTH,
  type QueuedRefill,
} from '@andante/contract/refills';
import Store from 'lucide-react-native/icons/store';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { Note } from '../../../components/Note';
import { Sheet } from '../../../components/Sheet';
import { useDecideRefill } from '../../../network/refills';
import { useDraft } from '../../../shared/hooks/useDraft';
import { messageOf } from '../../../utils/apiError';

export interface Decision {
  refill: QueuedRefill;
  status: DecisionInput['status'];
}

export const DecisionSheet = ({
  refill,
  status,
  onClose,
}: Decision & { onClose(): void }) => {
  const decide = useDecideRefill(refill.id);
  const [note, setNote] = useDraft(`refillNote:${status}:${refill.id}`);
  const approves = status === 'approved';

  const finish = () => {
    setNote('');
    onClose();
  };

  return (
    <Sheet
      title={approves ? 'Approve this refill?' : 'Decline this refill?'}
      subtitle={`${refill.medicationName} for ${refill.memberName}`}
      onClose={onClose}
      footer={
        <Button
          title={approves ? 'Approve refill' : 'Decline refill'}
          variant={approves ? 'primary' : 'danger'}
          busy={decide.isPending}
          onPress={() => decide.mutate({ status, note }, { onSuccess: finish })}
        />
      }
    >
      {approves && (
        <Note icon={Store} tint="accent" title="Send the prescription yourself">
          Andante tells the member, but sends nothing to {refill.pharmacy}.
        </Note>
      )}
      <TextField
        label={approves ? 'Note' : 'Next step'}
        note={approves ? 'Optional' : undefined}
        hint={`${refill.memberName} and the coordinators read this.`}
        lines={3}
        limit={MAX_REFILL_NOTE_LENGTH}
        value={note}
        error={decide.error ? messageOf(decide.error) : undefined}
        onChangeText={setNote}
      />
    </Sheet>
  );
};
