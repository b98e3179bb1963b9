import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';

/** Settings that belong together, under a quiet heading. */
export const Group = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => (
  <Column gap={8}>
    <Text variant="strong" role="heading" color="muted" style={styles.title}>
      {title}
    </Text>
    {children}
  </Column>
);

const styles = StyleSheet.create({ title: { paddingTop: 4, paddingLeft: 4 } });
