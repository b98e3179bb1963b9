import {
  URGENT_NEEDS,
  type UrgentNeedId,
} from '@andante/contract/guidance/urgentNeeds';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { GUTTER, radii } from '../../../styles/spacing';
import { useTheme } from '../../../styles/theme';
import { HelplineRow } from './HelplineRow';
import { URGENCY_LOOKS } from './urgencyLooks';

/** What to do now, with the numbers to tap. */
export const UrgentCard = ({ id }: { id: UrgentNeedId }) => {
  const { tints } = useTheme();
  const need = URGENT_NEEDS[id];
  const { icon, tint } = URGENCY_LOOKS[need.urgency];
  const isCallTheAdvice =
    need.urgency === 'ambulance' || need.urgency === 'crisis';
  const firstCall = isCallTheAdvice ? need.helplines[0] : undefined;
  const otherCalls = need.helplines.filter(line => line !== firstCall);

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
      <Column style={styles.body}>
        {firstCall && (
          <>
            <HelplineRow id={firstCall} variant="primary" />
            <Divider />
          </>
        )}
        <Column gap={12} style={styles.steps}>
          {need.steps.map(step => (
            <Text key={step} variant="reading">
              {step}
            </Text>
          ))}
        </Column>
        {otherCalls.map(line => (
          <Fragment key={line}>
            <Divider />
            <HelplineRow id={line} />
          </Fragment>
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
  body: { paddingHorizontal: GUTTER },
  steps: { paddingVertical: 14 },
});
