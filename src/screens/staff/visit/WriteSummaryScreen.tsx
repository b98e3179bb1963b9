import {
  canWriteSummary,
  type Draft,
  type SavedDraft,
  sendSummaryInput,
  withoutLeftovers,
} from '@andante/contract/summaries';
import type { Topic } from '@andante/contract/topics';
import { isWaiting } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import {
  StackActions,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';
import { Form, FormSpy } from 'react-final-form';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LookAbove } from '../../../components/fields/LookAbove';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { allOf } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useSavedDraft } from '../../../network/summaries';
import { useTopics } from '../../../network/topics';
import { useVisit } from '../../../network/visits';
import { formErrors } from '../../../utils/forms';
import { useVisitDay } from '../../common/visit/useVisitDay';
import { DraftStatus } from './DraftStatus';
import { ReviewSheet } from './ReviewSheet';
import { SummaryFields } from './SummaryFields';
import { useKeptDraft } from './useKeptDraft';

const TITLE = 'Visit summary';

interface Props {
  visit: Visit;
  topics: Topic[];
  saved: SavedDraft;
}

/** Leaves this screen, so that the stack never holds two forms for one draft. */
const useGoToBrief = (visitId: string) => {
  const navigation = useNavigation();

  return () =>
    navigation.dispatch(StackActions.popTo('VisitBrief', { visitId }));
};

const SummaryForm = ({ visit, topics, saved }: Props) => {
  const { nameDay } = useVisitDay();
  const goToBrief = useGoToBrief(visit.id);
  const kept = useKeptDraft(visit.id, saved.draft);
  const [reviewed, setReviewed] = useState<Draft | null>(null);

  const draftOf = (values: Partial<Draft> = {}) =>
    withoutLeftovers(values, topics);

  return (
    <Form<Partial<Draft>>
      initialValues={kept.initialValues}
      validate={values => formErrors(sendSummaryInput, draftOf(values))}
      onSubmit={values => setReviewed(sendSummaryInput.parse(draftOf(values)))}
    >
      {({ handleSubmit, submitFailed, hasValidationErrors }) => (
        <Screen
          header={
            <Header
              title={TITLE}
              subtitle={`${visit.member.name} · ${visit.service.name} · ${nameDay(visit)}`}
              action={
                <IconButton
                  icon={ClipboardList}
                  label="Open the brief"
                  color="onBand"
                  onPress={goToBrief}
                />
              }
            />
          }
          footer={
            <>
              {submitFailed && hasValidationErrors ? (
                <LookAbove />
              ) : (
                <DraftStatus kept={kept} state={saved.state} />
              )}
              <Button
                title="Review and send"
                disabled={saved.state === 'sent' && kept.isSaved}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <SummaryFields visit={visit} topics={topics} />
          <FormSpy<Partial<Draft>>
            subscription={{ values: true, modified: true }}
            onChange={({ values, modified = {} }) => {
              if (Object.values(modified).some(Boolean)) {
                kept.keep(draftOf(values));
              }
            }}
          />
          {reviewed && (
            <ReviewSheet
              visit={visit}
              topics={topics}
              draft={reviewed}
              onClose={() => setReviewed(null)}
            />
          )}
        </Screen>
      )}
    </Form>
  );
};

const NothingToWrite = ({ visit }: { visit: Visit }) => {
  const goToBrief = useGoToBrief(visit.id);

  return (
    <EmptyState
      art={emptyRecordsArt}
      title="Nothing to write up"
      message={
        isWaiting(visit)
          ? 'You can start the summary once the visit is in progress.'
          : 'This visit didn’t take place.'
      }
    >
      <Button title="Open the brief" onPress={goToBrief} />
    </EmptyState>
  );
};

export const WriteSummaryScreen = ({
  route,
}: StaticScreenProps<{ visitId: string }>) => {
  const { visitId } = route.params;
  const visit = useVisit(visitId);
  const topics = useTopics(visitId);
  const saved = useSavedDraft(visitId);

  if (visit.data && !canWriteSummary(visit.data)) {
    return (
      <Screen header={<Header title={TITLE} />}>
        <NothingToWrite visit={visit.data} />
      </Screen>
    );
  }
  if (!visit.data || !topics.data || !saved.data) {
    return (
      <NotLoadedScreen title={TITLE} query={allOf([visit, topics, saved])} />
    );
  }
  return (
    <SummaryForm
      key={visitId}
      visit={visit.data}
      topics={topics.data}
      saved={saved.data}
    />
  );
};
