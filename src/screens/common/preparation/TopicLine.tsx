import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { NumberMark } from '../../../components/Points';
import { Text } from '../../../components/Text';

interface Props {
  index: number;
  text: string;
  children?: ReactNode;
}

/** A numbered topic, with what became of it underneath. */
export const TopicLine = ({ index, text, children }: Props) => (
  <Row accessible gap={10} align="flex-start" style={styles.line}>
    <NumberMark number={index + 1} />
    <Column fill gap={2}>
      <Text variant="label">{text}</Text>
      {children}
    </Column>
  </Row>
);

const styles = StyleSheet.create({ line: { paddingVertical: 12 } });
