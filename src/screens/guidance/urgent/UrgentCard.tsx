import {
  URGENT_NEEDS,
  type UrgentNeedId,
} from '@andante/contract/guidance/urgentNeeds';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { GUTTER, radii } from '../../../styles/spacing';
import { useTheme } from '../../../styles/theme';
import { HelplineButtons } from './HelplineRow';
import { URGENCY_LOOKS } from './urgencyLooks';

/** What to do now, with the numbers to tap. */
export const UrgentCard = ({ id }: { id: UrgentNeedId }) => {
  const { tints } = useTheme();
  const need = URGENT_NEEDS[id];
  const { icon, tint } = URGENCY_LOOKS[need.urgency];
  const isCallTheAdvice =
    need.urgency === 'ambulance' || need.urgency === 'crisis';

  return (
    <Card style={styles.card}>
      <Column
        gap={6}
        style={[styles.top, { backgroundColor: tints[tint].soft }]}
      >
        <Row align="flex-start">
          <Icon icon={icon} tint={tint} />
          <Text variant="strong" tint={tint} fill>
            {need.sign}
          </Text>
        </Row>
        <Text variant="title">{need.action}</Text>
      </Column>
      <Column gap={12} style={styles.body}>
        {need.steps.map(step => (
          <Text key={step} variant="reading">
            {step}
          </Text>
        ))}
        {need.helplines.map((helpline, index) => (
          <HelplineButtons
            key={helpline}
            id={helpline}
            variant={isCallTheAdvice && index === 0 ? 'primary' : 'outline'}
          />
        ))}
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  top: {
    padding: GUTTER,
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  body: { padding: GUTTER },
});
