import {
  JOURNAL_EDIT_HOURS,
  JOURNAL_TEXT_LENGTH,
  journalContent,
  type JournalEntry,
  sharingInput,
} from '@andante/contract/journal';
import { dayIn } from '@andante/contract/time';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { FormText, useFormField } from '../../../components/fields/FormFields';
import { FormScreen } from '../../../components/fields/FormScreen';
import { IconLine } from '../../../components/IconLine';
import { Text } from '../../../components/Text';
import { useChangeJournal } from '../../../network/journal';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useFormId } from '../../../shared/hooks/useNewId';
import { useFormDraft } from '../../../shared/hooks/useFormDraft';
import { useToday } from '../../../shared/hooks/useNow';
import { useServices } from '../../../shared/services/services';
import { formatDay } from '../../../utils/dates';
import { formHandlers } from '../../../utils/forms';
import { MoodPicker } from './MoodPicker';
import { NotWatchedNote } from './NotWatchedNote';
import { SharingCard } from './SharingCard';

/** Without an entry, it writes a new one. */
export type JournalFormParams = { entry?: JournalEntry };

const entryForm = journalContent.extend(sharingInput.shape);
const NEW_ENTRY = { sharedWithCareTeam: true };

const EntryFields = ({ isShared }: { isShared: boolean }) => (
  <>
    <Text variant="title">How are you today?</Text>
    <MoodPicker />
    <FormText
      name="text"
      label="What’s on your mind?"
      note={isShared ? 'Shared' : 'Not shared'}
      lines={6}
      limit={JOURNAL_TEXT_LENGTH}
    />
  </>
);

const NewEntryFields = () => {
  const sharing = useFormField<boolean>('sharedWithCareTeam');

  return (
    <>
      <EntryFields isShared={sharing.value} />
      <SharingCard {...sharing} />
      <IconLine icon={Pencil} centered>
        You can edit or delete it for {JOURNAL_EDIT_HOURS} hours.
      </IconLine>
    </>
  );
};

const NewEntry = () => {
  const navigation = useNavigation();
  const { clock } = useServices();
  const today = useToday();
  const change = useChangeJournal();
  const id = useFormId();
  const draft = useFormDraft('journal:new', NEW_ENTRY);

  const handlers = formHandlers(entryForm, async content => {
    const createdAt = clock.now().toISOString();
    await change.mutateAsync({
      kind: 'write',
      entry: { ...content, id, createdAt },
    });
    draft.forget();
    navigation.goBack();
  });

  return (
    <FormScreen
      title="New entry"
      subtitle={formatDay(today, 'dddd, MMMM D')}
      saveTitle="Save entry"
      draft={draft}
      {...handlers}
    >
      <NewEntryFields />
      <NotWatchedNote />
    </FormScreen>
  );
};

const EditEntry = ({ entry }: { entry: JournalEntry }) => {
  const { id, text, mood, createdAt } = entry;
  const navigation = useNavigation();
  const day = dayIn(createdAt, useDeviceZone());
  const change = useChangeJournal();
  const draft = useFormDraft(`journal:${id}`, { text, mood });

  const handlers = formHandlers(journalContent, async content => {
    await change.mutateAsync({ kind: 'edit', entry: { ...entry, ...content } });
    draft.forget();
    navigation.goBack();
  });

  return (
    <FormScreen
      title="Edit entry"
      subtitle={formatDay(day, 'dddd, MMMM D')}
      saveTitle="Save entry"
      draft={draft}
      {...handlers}
    >
      <EntryFields isShared={entry.sharedWithCareTeam} />
      <NotWatchedNote />
    </FormScreen>
  );
};

export const JournalFormScreen = ({
  route: { params },
}: StaticScreenProps<JournalFormParams>) =>
  params.entry ? <EditEntry entry={params.entry} /> : <NewEntry />;
