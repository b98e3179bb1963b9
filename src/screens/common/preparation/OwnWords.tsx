import { type Comfort, hasPreferences } from '@andante/contract/comfort';
import { COMFORT_CHOICES } from '@andante/contract/guidance/comfortChoices';
import { questionsFor } from '@andante/contract/guidance/visitQuestions';
import type { Preparation, Story } from '@andante/contract/preparation';
import type { ServiceId } from '@andante/contract/services';
import { dayIn } from '@andante/contract/time';
import Check from 'lucide-react-native/icons/check';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { formatFullDay } from '../../../utils/dates';

/** Something that the member wrote, under what they were asked. Draws nothing if they skipped it. */
export const Said = ({
  label,
  text,
}: {
  label: string;
  text: string | null;
}) =>
  text ? (
    <Column accessible>
      <Text color="muted">{label}</Text>
      <Text variant="reading" selectable>
        {text}
      </Text>
    </Column>
  ) : null;

export const ComfortWords = ({
  comfort,
  isForOneVisit,
}: {
  comfort: Comfort;
  isForOneVisit?: boolean;
}) => (
  <Card>
    <SectionHeader title="Comfort">
      {isForOneVisit && <Tag title="Set for this visit" tint="accent" />}
    </SectionHeader>
    {!hasPreferences(comfort) && (
      <Text color="muted">No preferences saved. It’s still worth asking.</Text>
    )}
    {comfort.choices.length > 0 && (
      <Row wrap gap={6}>
        {comfort.choices.map(choice => (
          <Tag key={choice} icon={Check} title={COMFORT_CHOICES[choice].name} />
        ))}
      </Row>
    )}
    {comfort.choices.includes('stop_signal') && (
      <Said label="My stop signal" text={comfort.stopSignal} />
    )}
    <Said label="Words I use for my body" text={comfort.bodyWords} />
  </Card>
);

export const StoryWords = ({ story }: { story: Story | null }) => {
  const zone = useDeviceZone();

  return (
    <Card>
      <SectionHeader title="Their story">
        {story && <Tag title="Member-written" tint="gold" />}
      </SectionHeader>
      {story ? (
        <>
          <Said label="History" text={story.history} />
          <Said label="Medicines" text={story.medicines} />
          <Said label="Already tried" text={story.tried} />
          <Text variant="caption" color="muted">
            Updated {formatFullDay(dayIn(story.updatedAt, zone))}. Not checked
            by a provider.
          </Text>
        </>
      ) : (
        <Text color="muted">They haven’t written one.</Text>
      )}
    </Card>
  );
};

/** A visit's reason and answers. Draws nothing without either. */
export const ReasonWords = ({
  serviceId,
  preparation: { reason, answers },
}: {
  serviceId: ServiceId;
  preparation: Pick<Preparation, 'reason' | 'answers'>;
}) => {
  const answered = questionsFor(serviceId).filter(({ id }) => answers[id]);

  if (!reason && answered.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title="Reason for the visit" />
      {reason ? (
        <Text variant="reading" selectable>
          “{reason}”
        </Text>
      ) : null}
      {answered.map(({ id, kind, text }) => (
        <Said
          key={id}
          label={text}
          text={kind === 'day' ? formatFullDay(answers[id]) : answers[id]}
        />
      ))}
    </Card>
  );
};
