import type { HelplineId } from '@andante/contract/guidance/helplines';
import {
  DEADLINES,
  WARNING_SIGNS,
} from '@andante/contract/guidance/urgentNeeds';
import { ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Section } from '../Section';
import { HelplineRow } from './HelplineRow';
import { UrgentNeedList } from './UrgentNeedList';

const OTHER_HELPLINES: HelplineId[] = [
  'sexualAssault',
  'domesticViolence',
  'lgbtqYouth',
  'trans',
  'poison',
  'eatingDisorders',
];

/** Opens signed out and offline too, so it fetches nothing. */
export const HelpNowScreen = () => (
  <Screen header={<Header title="Get help now" />}>
    <ListCard>
      <HelplineRow id="emergency" variant="accent" />
      <HelplineRow id="crisis" variant="primary" />
    </ListCard>
    <Section title="When hours matter">
      <UrgentNeedList needs={DEADLINES} />
    </Section>
    <Section title="Someone to talk to">
      <ListCard>
        {OTHER_HELPLINES.map(id => (
          <HelplineRow key={id} id={id} />
        ))}
      </ListCard>
    </Section>
    <Section title="Signs that can’t wait">
      <UrgentNeedList needs={WARNING_SIGNS} />
    </Section>
    <Text color="muted" centered>
      These numbers work in the United States. Elsewhere, call your local
      emergency number.
    </Text>
  </Screen>
);
