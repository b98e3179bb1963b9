import {
  type HealthRecord,
  isOngoingKind,
  PLAIN_SUMMARY_LENGTH,
  RECORD_KINDS,
  RECORD_STATUS_NAMES,
  recordContent,
  type RecordKind,
  recordKind,
  SEVERITY_NAMES,
} from '@andante/contract/records';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { Form } from 'react-final-form';
import {
  FormText,
  useFormField,
} from '../../../../components/fields/FormFields';
import { RecordSummary } from '../../../../components/health/RecordCard';
import { UnderlineTabs } from '../../../../components/Tabs';
import {
  useRecords,
  useRetractRecord,
  useSaveRecord,
} from '../../../../network/records';
import { useToday } from '../../../../shared/hooks/useNow';
import { formHandlers } from '../../../../utils/forms';
import { EntryFormFrame } from './EntryFormFrame';
import { FormChips } from './FormChips';
import { OptionalDate } from './OptionalDate';
import { useEditedEntry } from './useEditedEntry';

export type RecordFormParams = {
  memberId: string;
  record?: HealthRecord;
  /** The kind that a new record starts as. */
  kind?: RecordKind;
};

const KINDS = recordKind.options.map(value => ({
  value,
  label: RECORD_KINDS[value].one,
}));
const NAME_PROMPTS: Record<RecordKind, string> = {
  concern: 'What you’re looking after',
  vaccine: 'Which vaccine, and which dose',
  allergy: 'What causes the reaction',
  procedure: 'What was done',
};

const renderRecord = (record: HealthRecord) => (
  <RecordSummary record={record} />
);

const KindTabs = () => (
  <UnderlineTabs options={KINDS} {...useFormField<RecordKind>('kind')} />
);

const RecordFields = ({ kind }: { kind: RecordKind }) => (
  <>
    <FormText name="title" label="Name" placeholder={NAME_PROMPTS[kind]} />
    <FormText
      name="plainSummary"
      label="In plain words"
      hint="The member and the whole care team read this."
      lines={3}
      limit={PLAIN_SUMMARY_LENGTH}
    />
    {isOngoingKind(kind) && (
      <>
        <FormChips
          name="severity"
          label="Severity"
          options={SEVERITY_NAMES}
          optional
        />
        <FormChips name="status" label="Status" options={RECORD_STATUS_NAMES} />
      </>
    )}
    <OptionalDate
      name="date"
      label={RECORD_KINDS[kind].date}
      latest={useToday()}
      shortcuts={{ Today: 0 }}
    />
  </>
);

export const RecordFormScreen = ({
  route,
}: StaticScreenProps<RecordFormParams>) => {
  const { memberId, record, kind = 'concern' } = route.params;
  const navigation = useNavigation();
  const entry = useEditedEntry(record, useRecords(memberId).data);
  const saveRecord = useSaveRecord(memberId);
  const retract = useRetractRecord(memberId);

  const handlers = formHandlers(recordContent, async content => {
    await saveRecord.mutateAsync({ ...content, ...entry.seen });
    navigation.goBack();
  });

  return (
    <Form<Partial<HealthRecord>>
      initialValues={record ?? { kind, status: 'active' }}
      {...handlers}
    >
      {({ values }) => (
        <EntryFormFrame
          memberId={memberId}
          noun="record"
          tabs={<KindTabs />}
          entry={entry}
          renderEntry={renderRecord}
          retract={retract}
          deleteMessage="It leaves the chart and the member’s app, and the clinic keeps it on file. Delete a record only if it is wrong."
        >
          <RecordFields kind={values?.kind ?? kind} />
        </EntryFormFrame>
      )}
    </Form>
  );
};
