import {
  questionsFor,
  type VisitQuestion,
} from '@andante/contract/guidance/visitQuestions';
import { answersTo } from '@andante/contract/preparation';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { ListCard } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { DateField } from '../../../components/fields/DateField';
import { Field } from '../../../components/fields/Field';
import { FormText, useFormField } from '../../../components/fields/FormFields';
import { IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { ListRow } from '../../../components/ListRow';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { allOf } from '../../../components/QueryState';
import { usePreparation, useSaveAnswers } from '../../../network/preparation';
import { useVisit } from '../../../network/visits';
import { useToday } from '../../../shared/hooks/useNow';
import { Readers } from '../../common/preparation/Readers';
import { PreparationForm } from './PreparationForm';

const TITLE = 'A few questions';

const DayQuestion = ({ id, text }: VisitQuestion) => {
  const field = useFormField<string>(id);

  return (
    <Column gap={10}>
      <DateField label={text} latest={useToday()} {...field} />
      {field.value ? (
        <Row justify="flex-end">
          <Link title="Clear date" onPress={() => field.onChange('')} />
        </Row>
      ) : null}
    </Column>
  );
};

const ChoiceQuestion = ({
  id,
  text,
  options,
}: VisitQuestion & { kind: 'choice' }) => {
  const { value, error, onChange } = useFormField<string>(id);

  return (
    <Field label={text} error={error}>
      <ChipGroup
        label={text}
        options={options.map(option => ({ value: option, label: option }))}
        value={value}
        // A second tap takes the answer back.
        onChange={option => onChange(option === value ? '' : option)}
      />
    </Field>
  );
};

const Question = ({ question }: { question: VisitQuestion }) => {
  switch (question.kind) {
    case 'day':
      return <DayQuestion {...question} />;
    case 'choice':
      return <ChoiceQuestion {...question} />;
    case 'words':
      return (
        <FormText
          name={question.id}
          label={question.text}
          placeholder={`Example: ${question.example}`}
          lines={2}
        />
      );
  }
};

export const VisitQuestionsScreen = ({
  route,
}: StaticScreenProps<{ visitId: string }>) => {
  const { visitId } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const visit = useVisit(visitId);
  const preparation = usePreparation(visitId);
  const save = useSaveAnswers(visitId);

  if (!visit.data || !preparation.data) {
    return (
      <NotLoadedScreen
        title={TITLE}
        closes
        query={allOf([visit, preparation])}
      />
    );
  }

  const { service, provider } = visit.data;
  return (
    <PreparationForm
      title={TITLE}
      heading="More time to talk"
      introduction={`These give ${provider.shortName} a head start. Skip any you like.`}
      saveTitle="Save answers"
      schema={answersTo(service.id, today)}
      saved={preparation.data.answers}
      onSave={save.mutateAsync}
    >
      <Readers visit={visit.data} />
      {questionsFor(service.id).map(question => (
        <Question key={question.id} question={question} />
      ))}
      <ListCard>
        <ListRow
          leading={<IconTile icon={LifeBuoy} tint="accent" />}
          title="Feeling worse? Get help now"
          subtitle="Your answers may not be read until your visit."
          onPress={() => navigation.navigate('HelpNow')}
        />
      </ListCard>
    </PreparationForm>
  );
};
