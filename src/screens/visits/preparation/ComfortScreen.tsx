import {
  comfortSchema,
  hasPreferences,
  visitComfortInput,
} from '@andante/contract/comfort';
import { comfortOf } from '@andante/contract/preparation';
import type { Visit } from '@andante/contract/visits';
import { ListCard } from '../../../components/Card';
import { SwitchRow } from '../../../components/Choices';
import { useFormField } from '../../../components/fields/FormFields';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { allOf } from '../../../components/QueryState';
import {
  useMemberWords,
  usePreparation,
  useSaveUsualComfort,
  useSaveVisitComfort,
} from '../../../network/preparation';
import { useVisit } from '../../../network/visits';
import { useUser } from '../../../shared/hooks/useUser';
import { Readers } from '../../common/preparation/Readers';
import { ComfortFields } from './ComfortFields';
import { PreparationForm } from './PreparationForm';

const WORDS = {
  title: 'Comfort preferences',
  heading: 'What puts you at ease?',
  introduction:
    'Choose any, or none. We won’t ask why, and you can change your mind in the room.',
  saveTitle: 'Save preferences',
};

const UsualComfortForm = () => {
  const query = useMemberWords(useUser().id);
  const save = useSaveUsualComfort();

  if (!query.data) {
    return <NotLoadedScreen title={WORDS.title} closes query={query} />;
  }
  return (
    <PreparationForm
      {...WORDS}
      schema={comfortSchema}
      saved={query.data.usualComfort}
      onSave={save.mutateAsync}
    >
      <Readers />
      <ComfortFields />
    </PreparationForm>
  );
};

const WhichVisits = ({ visit }: { visit: Visit }) => {
  const { value, onChange } = useFormField<boolean>('forEveryVisit');

  return (
    <>
      <Readers visit={value ? undefined : visit} />
      <ListCard>
        <SwitchRow
          title="Save as my usual"
          subtitle={
            value
              ? 'On: future visits use these too'
              : 'Off: only this visit changes'
          }
          checked={value}
          onChange={onChange}
        />
      </ListCard>
    </>
  );
};

const VisitComfortForm = ({ visitId }: { visitId: string }) => {
  const visit = useVisit(visitId);
  const preparation = usePreparation(visitId);
  const save = useSaveVisitComfort(visitId);

  if (!visit.data || !preparation.data) {
    return (
      <NotLoadedScreen
        title={WORDS.title}
        closes
        query={allOf([visit, preparation])}
      />
    );
  }
  return (
    <PreparationForm
      {...WORDS}
      schema={visitComfortInput}
      saved={{
        ...comfortOf(preparation.data),
        forEveryVisit: !hasPreferences(preparation.data.usualComfort),
      }}
      onSave={save.mutateAsync}
    >
      <WhichVisits visit={visit.data} />
      <ComfortFields />
    </PreparationForm>
  );
};

export const ComfortScreen = ({
  route,
}: {
  route: { params?: { visitId?: string } };
}) =>
  route.params?.visitId ? (
    <VisitComfortForm visitId={route.params.visitId} />
  ) : (
    <UsualComfortForm />
  );
