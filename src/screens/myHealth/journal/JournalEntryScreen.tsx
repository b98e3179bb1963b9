import {
  canChangeEntry,
  entryLocksAt,
  HIGHEST_MOOD,
  JOURNAL_EDIT_HOURS,
  type JournalEntry,
} from '@andante/contract/journal';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { MoodArch } from '../../../components/health/MoodArt';
import { Column, Row } from '../../../components/Layout';
import { ErrorNote, Note } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useChangeJournal, useMyJournal } from '../../../network/journal';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { formatMoment, formatNearMoment } from '../../../utils/dates';
import { moodName } from '../../../utils/moods';
import { entryStatus } from './entryStatus';
import { RefusedWork } from './RefusedWork';
import { SharingCard } from './SharingCard';

export type JournalEntryParams = { entryId: string };

interface ActionsProps {
  entry: JournalEntry;
  onDelete(): void;
}

const EntryActions = ({ entry, onDelete }: ActionsProps) => {
  const navigation = useNavigation();
  const zone = useDeviceZone();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <Text color="muted" centered>
        Editable until {formatMoment(entryLocksAt(entry.createdAt), zone)}
      </Text>
      <ButtonRow>
        <Button
          title="Edit"
          variant="soft"
          icon={Pencil}
          fill
          onPress={() => navigation.navigate('JournalForm', { entry })}
        />
        <Button
          title="Delete"
          variant="danger"
          fill
          onPress={() => setIsDeleting(true)}
        />
      </ButtonRow>
      {isDeleting && (
        <ConfirmSheet
          title="Delete this entry?"
          message="Neither you nor your care team will see it again. This can’t be undone."
          keepTitle="Keep my entry"
          confirmTitle="Delete entry"
          onClose={() => setIsDeleting(false)}
          onConfirm={onDelete}
        />
      )}
    </>
  );
};

export const JournalEntryScreen = ({
  route,
}: StaticScreenProps<JournalEntryParams>) => {
  const navigation = useNavigation();
  const zone = useDeviceZone();
  const now = useNow(30);
  const { entries, waiting } = useMyJournal();
  const change = useChangeJournal();
  const entry = entries.find(({ id }) => id === route.params.entryId);

  if (!entry) {
    return (
      <Screen header={<Header title="Journal entry" />}>
        <EmptyState
          art={emptyAllClearArt}
          title="This entry was deleted"
          message="It’s no longer in your journal."
        />
        <ErrorNote error={change.error} />
      </Screen>
    );
  }

  const status = entryStatus(entry, waiting);
  const canChange = canChangeEntry(entry.createdAt, now);
  const remove = () =>
    change.mutate(
      { kind: 'delete', entry },
      { onSuccess: () => navigation.goBack() },
    );
  const share = (sharedWithCareTeam: boolean) =>
    change.mutate({ kind: 'share', entry: { ...entry, sharedWithCareTeam } });

  return (
    <Screen
      header={
        <Header
          title="Journal entry"
          subtitle={formatNearMoment(entry.createdAt, zone, now)}
        />
      }
      footer={canChange && <EntryActions entry={entry} onDelete={remove} />}
    >
      <RefusedWork entryId={entry.id} />
      <Card>
        <Row gap={12}>
          <MoodArch mood={entry.mood} />
          <Column fill>
            <Text variant="heading">{moodName(entry.mood)}</Text>
            <Text variant="caption" color="muted">
              Mood {entry.mood} of {HIGHEST_MOOD}
            </Text>
          </Column>
        </Row>
        <Text variant="reading" selectable>
          {entry.text}
        </Text>
      </Card>
      <SharingCard
        value={entry.sharedWithCareTeam}
        onChange={share}
        pending={
          status.pendingNote && (
            <Note icon={status.icon} tint="accent" title={status.title}>
              {status.pendingNote}
            </Note>
          )
        }
      />
      <ErrorNote error={change.error} />
      {!canChange && (
        <Text color="muted" centered>
          After {JOURNAL_EDIT_HOURS} hours an entry can’t be edited or deleted.
          You can change its sharing at any time.
        </Text>
      )}
    </Screen>
  );
};
