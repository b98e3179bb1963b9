import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';

interface Props {
  step: string;
  question: string;
  hint: string;
}

/** The question at the top of a screen. */
export const Prompt = ({ step, question, hint }: Props) => (
  <Column gap={6} style={styles.prompt}>
    <Text variant="strong" color="primaryInk">
      {step}
    </Text>
    <Text variant="title">{question}</Text>
    <Text color="muted">{hint}</Text>
  </Column>
);

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: 4, paddingVertical: 8 },
});
