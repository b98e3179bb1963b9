import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Column } from '../../../components/Layout';
import { ErrorNote, Note } from '../../../components/Note';
import { Text } from '../../../components/Text';
import { useChangeJournal, useMyJournal } from '../../../network/journal';
import { useOutbox } from '../../../network/outbox/useOutbox';
import { useNewId } from '../../../shared/hooks/useNewId';
import type { OutboxItem } from '../../../shared/redux/reducers/outboxReducer';
import {
  holdsWords,
  type JournalWork,
} from '../../../shared/redux/work/planWork';
import { useServices } from '../../../shared/services/services';

const TITLES: Record<JournalWork['kind'], string> = {
  write: 'This entry wasn’t saved',
  edit: 'This edit wasn’t saved',
  share: 'Sharing wasn’t changed',
  delete: 'This entry wasn’t deleted',
};

interface Props {
  item: OutboxItem<JournalWork>;
  /** Whether the entry is shared now, which may differ from when the work was queued. */
  isShared: boolean;
}

const KeepWordsActions = ({ item, isShared }: Props) => {
  const { clock } = useServices();
  const { discard } = useOutbox();
  const change = useChangeJournal();
  const newId = useNewId();
  const [isDiscarding, setIsDiscarding] = useState(false);

  const saveAsNew = () => {
    change.mutate(
      {
        kind: 'write',
        entry: {
          ...item.work.entry,
          id: newId(),
          sharedWithCareTeam: isShared,
          createdAt: clock.now().toISOString(),
        },
      },
      { onSuccess: () => discard(item) },
    );
  };

  return (
    <Column>
      <Button
        title="Save as a new entry"
        variant="soft"
        compact
        busy={change.isPending}
        onPress={saveAsNew}
      />
      <Button
        title="Discard"
        variant="text"
        compact
        onPress={() => setIsDiscarding(true)}
      />
      <ErrorNote error={change.error} />
      {isDiscarding && (
        <ConfirmSheet
          title="Discard these words?"
          message="They aren’t saved anywhere else."
          keepTitle="Keep them"
          confirmTitle="Discard them"
          onClose={() => setIsDiscarding(false)}
          onConfirm={() => discard(item)}
        />
      )}
    </Column>
  );
};

const DismissActions = ({ item, isShared }: Props) => {
  const { discard } = useOutbox();
  const change = useChangeJournal();

  const stopSharing = () =>
    change.mutate({
      kind: 'share',
      entry: { ...item.work.entry, sharedWithCareTeam: false },
    });

  return (
    <Column>
      {isShared && (
        <Button
          title="Stop sharing it"
          variant="soft"
          compact
          onPress={stopSharing}
        />
      )}
      <Button
        title="Dismiss"
        variant="text"
        compact
        onPress={() => discard(item)}
      />
      <ErrorNote error={change.error} />
    </Column>
  );
};

/** Journal work that the server turned down, with its words kept. All of it, or one entry's. */
export const RefusedWork = ({ entryId }: { entryId?: string }) => {
  const { refused, entries } = useMyJournal();
  const isShared = (id: string) =>
    entries.some(entry => entry.id === id && entry.sharedWithCareTeam);

  return refused
    .filter(item => !entryId || item.work.entry.id === entryId)
    .map(item => {
      const { kind, entry } = item.work;
      const Actions = holdsWords(item.work) ? KeepWordsActions : DismissActions;

      return (
        <Card key={item.id}>
          <Note icon={CircleAlert} tint="danger" title={TITLES[kind]}>
            {item.failure}
          </Note>
          <Text selectable>{entry.text}</Text>
          <Actions item={item} isShared={isShared(entry.id)} />
        </Card>
      );
    });
};
