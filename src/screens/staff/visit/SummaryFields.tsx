import {
  followUpDay,
  MAX_FOLLOW_UP_REASON_LENGTH,
  MAX_NOTE_LENGTH,
} from '@andante/contract/summaries';
import type { Topic } from '@andante/contract/topics';
import type { Visit } from '@andante/contract/visits';
import Lock from 'lucide-react-native/icons/lock';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/fields/Field';
import { FormText, useFormField } from '../../../components/fields/FormFields';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatFullDay } from '../../../utils/dates';
import { formatWeeks } from '../../common/preparation/SummaryParts';
import { useVisitDay } from '../../common/visit/useVisitDay';
import { NextStepsEditor } from './NextStepsEditor';

const FOLLOW_UP_WEEKS = [null, 1, 2, 4, 6, 12, 26, 52];

const FollowUpFields = ({ visit }: { visit: Visit }) => {
  const { dayOf } = useVisitDay();
  const field = useFormField<number | null>('followUpWeeks');
  const chosen = field.value || null;
  const dueDay = chosen && followUpDay(dayOf(visit), chosen);

  return (
    <Card>
      <Field
        label="Follow up in"
        note={dueDay ? `Around ${formatFullDay(dueDay)}` : undefined}
      >
        <Row wrap role="radiogroup" aria-label="Follow up in">
          {FOLLOW_UP_WEEKS.map(weeks => (
            <Chip
              key={String(weeks)}
              role="radio"
              title={weeks ? formatWeeks(weeks) : 'Not needed'}
              label={weeks ? `In ${formatWeeks(weeks)}` : undefined}
              selected={weeks === chosen}
              onPress={() => field.onChange(weeks)}
            />
          ))}
        </Row>
      </Field>
      {chosen !== null && (
        <FormText
          name="followUpReason"
          label="What it’s for"
          note="Optional"
          placeholder="We’ll go over your results together."
          lines={2}
          limit={MAX_FOLLOW_UP_REASON_LENGTH}
        />
      )}
    </Card>
  );
};

export const SummaryFields = ({
  visit,
  topics,
}: {
  visit: Visit;
  topics: Topic[];
}) => {
  const { name } = visit.member;
  const noteReaders =
    visit.service.category === 'mental_health'
      ? 'mental health providers'
      : 'providers';

  return (
    <>
      <Column>
        <SectionHeader title="What you talked about" />
        <Text color="muted">
          {name} reads this.
          {topics.length > 0 && ' Blank topics carry over.'}
        </Text>
      </Column>
      <Card>
        {topics.map(topic => (
          <FormText
            key={topic.id}
            name={`answers.${topic.id}`}
            label={topic.text}
            note={topic.isTicked ? 'Checked off' : undefined}
            placeholder="Your answer"
            lines={2}
          />
        ))}
        <FormText
          name="overview"
          label="The visit in short"
          note={topics.length > 0 ? 'Optional' : undefined}
          placeholder="What you found, and what you decided together"
          lines={3}
        />
        <FormText
          name="seekHelp"
          label="When to seek help"
          placeholder="Which signs shouldn’t wait, and where to go"
          lines={3}
        />
      </Card>

      <NextStepsEditor memberId={visit.member.id} visitId={visit.id} />

      <SectionHeader title="Follow-up" />
      <FollowUpFields visit={visit} />

      <SectionHeader title="For the chart">
        <Tag title="Providers only" icon={Lock} tint="neutral" />
      </SectionHeader>
      <Card>
        <FormText
          name="note"
          label="Private note"
          hint={`For ${name}’s ${noteReaders}. It isn’t part of the summary.`}
          lines={5}
          limit={MAX_NOTE_LENGTH}
        />
      </Card>
    </>
  );
};
