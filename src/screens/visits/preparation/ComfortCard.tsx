import {
  choicesFor,
  hasPreferences,
  toggleChoice,
} from '@andante/contract/comfort';
import {
  COMFORT_CHOICES,
  type ComfortChoice,
} from '@andante/contract/guidance/comfortChoices';
import { comfortOf, type Preparation } from '@andante/contract/preparation';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { ErrorNote } from '../../../components/Note';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import {
  useReturnToUsualComfort,
  useSaveVisitComfort,
} from '../../../network/preparation';

const CHIP_COUNT = 4;

interface Props {
  visit: Visit;
  preparation: Preparation;
}

/** The likeliest preferences, each a tap from changing for this visit. */
export const ComfortCard = ({ visit, preparation }: Props) => {
  const navigation = useNavigation();
  const save = useSaveVisitComfort(visit.id);
  const returnToUsual = useReturnToUsualComfort(visit.id);

  const comfort = save.isPending ? save.variables : comfortOf(preparation);
  const isChosen = (choice: ComfortChoice) => comfort.choices.includes(choice);
  const choices = choicesFor(visit);
  const others = choices
    .slice(CHIP_COUNT)
    .filter(isChosen)
    .map(choice => COMFORT_CHOICES[choice].name.toLowerCase());

  const toggle = (choice: ComfortChoice) =>
    save.mutate({
      ...comfort,
      choices: toggleChoice(comfort.choices, choice),
      forEveryVisit: false,
    });

  return (
    <Card>
      <Column>
        <SectionHeader title="Comfort preferences">
          <Link
            title="More"
            label="More comfort preferences"
            onPress={() =>
              navigation.navigate('Comfort', { visitId: visit.id })
            }
          />
        </SectionHeader>
        <Text color="muted">
          Your providers see these. You can stop any time.
        </Text>
      </Column>
      <Row wrap>
        {choices.slice(0, CHIP_COUNT).map(choice => (
          <Chip
            key={choice}
            role="checkbox"
            title={COMFORT_CHOICES[choice].name}
            icon={isChosen(choice) ? Check : Plus}
            selected={isChosen(choice)}
            onPress={() => toggle(choice)}
          />
        ))}
      </Row>
      {others.length > 0 && (
        <Text color="muted">Also: {others.join(', ')}.</Text>
      )}
      {preparation.visitComfort && (
        <SplitRow
          end={
            hasPreferences(preparation.usualComfort) ? (
              <Link title="Use my usual" onPress={returnToUsual.mutate} />
            ) : (
              <Link
                title="Save as my usual"
                onPress={() => save.mutate({ ...comfort, forEveryVisit: true })}
              />
            )
          }
        >
          <Text color="muted">For this visit only.</Text>
        </SplitRow>
      )}
      <ErrorNote error={save.error ?? returnToUsual.error} />
    </Card>
  );
};
