import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Layout';
import { Text } from './Text';

/** A heading, with a link or a short note at its end, or under it with large text. */
export const SectionHeader = ({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) => (
  <Row wrap>
    <Text variant="heading" role="heading" style={styles.title}>
      {title}
    </Text>
    {children}
  </Row>
);

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: '40%' } });
