import { MAX_REASON_LENGTH } from '@andante/contract/booking';
import { cancelReason } from '@andante/contract/schedule';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { TextField } from '../../../components/fields/TextField';
import { useDraft } from '../../../shared/hooks/useDraft';

interface Props {
  title: string;
  subtitle: string;
  keepTitle: string;
  confirmTitle: string;
  /** Keeps the typed reason if the sheet is closed. */
  draftKey: string;
  onCancel(reason: string): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** A provider's cancellation, of one visit or a whole day. */
export const CancelWithReasonSheet = ({
  draftKey,
  onCancel,
  children,
  ...sheet
}: Props) => {
  const [typed, setTyped] = useDraft(draftKey);
  const [hasTried, setHasTried] = useState(false);
  const reason = cancelReason.safeParse(typed);

  // A cancelled visit takes this sheet away with it, and `mutate`'s own callbacks would then not run.
  const cancel = useMutation({
    mutationFn: (said: string) => onCancel(said),
    onSuccess: () => {
      setTyped('');
      sheet.onClose();
    },
  });

  const confirm = () => {
    setHasTried(true);
    if (reason.success) {
      cancel.mutate(reason.data);
    }
  };

  return (
    <ConfirmSheet
      {...sheet}
      busy={cancel.isPending}
      error={cancel.error}
      onConfirm={confirm}
    >
      <TextField
        label="Reason"
        hint="Members and coordinators read this."
        lines={2}
        limit={MAX_REASON_LENGTH}
        value={typed}
        onChangeText={setTyped}
        error={hasTried ? reason.error?.issues[0].message : undefined}
      />
      {children}
    </ConfirmSheet>
  );
};
