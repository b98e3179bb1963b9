import type { ChartEntry } from '@andante/contract/chart';
import type { UseMutationResult } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import {
  FormError,
  FormLeaveGuard,
} from '../../../../components/fields/FormFields';
import { Header } from '../../../../components/Header';
import { IconButton } from '../../../../components/IconButton';
import { Note } from '../../../../components/Note';
import { Screen } from '../../../../components/Screen';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { type SeenEntry, useChart } from '../../../../network/chart';
import { useUser } from '../../../../shared/hooks/useUser';
import type { EditedEntry } from './useEditedEntry';

interface ConflictProps<Entry> {
  newer: Entry;
  renderEntry(entry: Entry): ReactNode;
  onKeepTheirs(): void;
  onKeepMine(newer: Entry): void;
}

/** Takes the place of Save until the provider has read what a colleague saved meanwhile. */
const Conflict = <Entry extends ChartEntry>({
  newer,
  renderEntry,
  onKeepTheirs,
  onKeepMine,
}: ConflictProps<Entry>) => {
  const isOwn = useUser().id === newer.editor.id;
  const [isReading, setIsReading] = useState(false);

  return (
    <>
      <Note icon={UsersRound} tint="danger">
        {isOwn ? 'You' : newer.editor.shortName} changed this while you had it
        open. Nothing was overwritten.
      </Note>
      <Button title="See the change" onPress={() => setIsReading(true)} />
      {isReading && (
        <Sheet
          title="The saved version"
          subtitle={`By ${newer.editor.name}`}
          onClose={() => setIsReading(false)}
          footer={
            <>
              <Button title="Keep this version" onPress={onKeepTheirs} />
              <Button
                title="Go on with mine"
                variant="outline"
                onPress={() => onKeepMine(newer)}
              />
            </>
          }
        >
          <Card>{renderEntry(newer)}</Card>
          <Text color="muted">
            Keeping it discards your edits. If you go on, your next save
            replaces it.
          </Text>
        </Sheet>
      )}
    </>
  );
};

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
