import {
  MAX_THREAD_NOTE_LENGTH,
  type ThreadNote,
} from '@andante/contract/inbox';
import { useState } from 'react';
import { emptyRecordsArt } from '../../../../assets/art/scenes';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { TextField } from '../../../../components/fields/TextField';
import { Column } from '../../../../components/Layout';
import { ListScreen } from '../../../../components/ListScreen';
import { Text } from '../../../../components/Text';
import { useAddThreadNote, useThreadNotes } from '../../../../network/inbox';
import { itemsOf } from '../../../../network/queryClient';
import { useDeviceZone } from '../../../../shared/hooks/useDevice';
import { useNewId } from '../../../../shared/hooks/useNewId';
import { useDraft } from '../../../../shared/hooks/useDraft';
import { useNow } from '../../../../shared/hooks/useNow';
import { messageOf } from '../../../../utils/apiError';
import { formatNearMoment } from '../../../../utils/dates';
import { firstNameOf } from '../../../../utils/words';
import type { TabProps } from './tabProps';

const NewNote = ({ memberId, name }: Omit<TabProps, 'header'>) => {
  const newId = useNewId();
  const [text, setText] = useDraft(`threadNote:${memberId}`);
  const add = useAddThreadNote(memberId, () => setText(''));
  const [id, setId] = useState(newId);

  // The same words keep their id, so trying again after a lost answer adds one note.
  const change = (typed: string) => {
    setText(typed);
    setId(newId());
    add.reset();
  };

  return (
    <>
      <TextField
        label="Note for coordinators"
        hint={`${name} never sees these.`}
        lines={2}
        limit={MAX_THREAD_NOTE_LENGTH}
        value={text}
        editable={!add.isPending}
        error={add.error ? messageOf(add.error) : undefined}
        onChangeText={change}
      />
      <Button
        title="Add note"
        busy={add.isPending}
        onPress={() => add.mutate({ id, text })}
      />
    </>
  );
};

const NoteCard = ({ note }: { note: ThreadNote }) => {
  const zone = useDeviceZone();
  const now = useNow(60);

  return (
    <Card tint="gold">
      <Column gap={4}>
        <Text variant="reading" selectable>
          {note.text}
        </Text>
        <Text variant="caption" tint="gold">
          {firstNameOf(note.authorName)} ·{' '}
          {formatNearMoment(note.createdAt, zone, now)}
        </Text>
      </Column>
    </Card>
  );
};

export const NotesTab = ({ header, ...member }: TabProps) => {
  const notes = useThreadNotes(member.memberId);

  return (
    <ListScreen
      header={header}
      query={notes}
      items={itemsOf(notes.data)}
      renderItem={note => <NoteCard note={note} />}
      empty={
        <EmptyState
          art={emptyRecordsArt}
          title="No notes yet"
          message="Leave what the next person should know."
        />
      }
    >
      <NewNote {...member} />
    </ListScreen>
  );
};
