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
import { useState } from 'react';
import { Form } from 'react-final-form';
import { Button } from '../../../components/Button';
import {
  FormError,
  FormLeaveGuard,
  FormText,
  useFormField,
} from '../../../components/fields/FormFields';
import { Header } from '../../../components/Header';
import { IconLine } from '../../../components/IconLine';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useChangeJournal } from '../../../network/journal';
import { useDeviceZone, useNewId } from '../../../shared/hooks/useDevice';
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

const NewEntryTerms = () => (
  <>
    <SharingCard {...useFormField<boolean>('sharedWithCareTeam')} />
    <IconLine icon={Pencil} centered>
      You can edit or delete it for {JOURNAL_EDIT_HOURS} hours.
    </IconLine>
  </>
);

export const JournalFormScreen = ({
  route,
}: StaticScreenProps<JournalFormParams>) => {
  const edited = route.params.entry;
  const navigation = useNavigation();
  const { clock } = useServices();
  const change = useChangeJournal();
  const [newId] = useState(useNewId());
  const day = dayIn(edited?.createdAt ?? clock.now(), useDeviceZone());

  const handlers = formHandlers(entryForm, async content => {
    const entry = edited ?? { id: newId, createdAt: clock.now().toISOString() };

    await change.mutateAsync({
      kind: edited ? 'edit' : 'write',
      entry: { ...entry, ...content },
    });
    navigation.goBack();
  });

  return (
    <Form<Partial<JournalEntry>>
      initialValues={edited ?? NEW_ENTRY}
      {...handlers}
    >
      {({ handleSubmit, submitting, values }) => (
        <Screen
          header={
            <Header
              closes
              title={edited ? 'Edit entry' : 'New entry'}
              subtitle={formatDay(day, 'dddd, MMMM D')}
            />
          }
          footer={
            <>
              <FormError />
              <Button
                title="Save entry"
                busy={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <Text variant="title">How are you today?</Text>
          <MoodPicker />
          <FormText
            name="text"
            label="What’s on your mind?"
            note={values?.sharedWithCareTeam ? 'Shared' : 'Not shared'}
            lines={6}
            limit={JOURNAL_TEXT_LENGTH}
          />
          {!edited && <NewEntryTerms />}
          <NotWatchedNote />
          <FormLeaveGuard />
        </Screen>
      )}
    </Form>
  );
};
