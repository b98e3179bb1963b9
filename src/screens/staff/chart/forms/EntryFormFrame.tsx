import type { ChartEntry } from '@andante/contract/chart';
import type { UseMutationResult } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import {
  FormError,
  FormLeaveGuard,
} from '../../../../components/fields/FormFields';
import { Header } from '../../../../components/Header';
import { IconButton } from '../../../../components/IconButton';
import { Screen } from '../../../../components/Screen';
import { type SeenEntry, useChart } from '../../../../network/chart';
import { Conflict } from './Conflict';
import type { EditedEntry } from './useEditedEntry';

interface Props<Entry> {
  memberId: string;
  /** "record", "goal" or "action item". */
  noun: string;
  /** Pinned under the header. */
  tabs?: ReactNode;
  entry: EditedEntry<Entry>;
  renderEntry(entry: Entry): ReactNode;
  retract: UseMutationResult<void, Error, SeenEntry>;
  deleteMessage: string;
  children: ReactNode;
}

/** The screen around the fields of a record, goal or action item, inside its Form. */
export const EntryFormFrame = <Entry extends ChartEntry>({
  memberId,
  noun,
  tabs,
  entry,
  renderEntry,
  retract,
  deleteMessage,
  children,
}: Props<Entry>) => {
  const member = useChart(memberId).data?.member;
  const form = useForm();
  const { submitting, submitSucceeded } = useFormState({
    subscription: { submitting: true, submitSucceeded: true },
  });
  const [isDeleting, setIsDeleting] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const isSaving = submitting || submitSucceeded;
  const leave = () => setIsLeaving(true);

  return (
    <Screen
      header={
        <>
          <Header
            closes
            title={`${entry.isNew ? 'New' : 'Edit'} ${noun}`}
            subtitle={member && `For ${member.name}`}
            action={
              !entry.isNew && (
                <IconButton
                  icon={Trash}
                  label="Delete"
                  color="onBand"
                  onPress={() => setIsDeleting(true)}
                />
              )
            }
          />
          {tabs}
        </>
      }
      footer={
        entry.newer && !isSaving ? (
          <Conflict
            newer={entry.newer}
            renderEntry={renderEntry}
            onKeepTheirs={leave}
            onKeepMine={entry.markSeen}
          />
        ) : (
          <>
            <FormError />
            <Button
              title={`Save ${noun}`}
              busy={isSaving}
              onPress={form.submit}
            />
          </>
        )
      }
    >
      {children}
      <FormLeaveGuard leavesNow={isLeaving} />
      {isDeleting && !isLeaving && (
        <ConfirmSheet
          title={`Delete this ${noun}?`}
          message={deleteMessage}
          keepTitle={`Keep ${noun}`}
          confirmTitle={`Delete ${noun}`}
          busy={retract.isPending}
          error={retract.error}
          onClose={() => setIsDeleting(false)}
          onConfirm={() => retract.mutate(entry.seen, { onSuccess: leave })}
        />
      )}
    </Screen>
  );
};
