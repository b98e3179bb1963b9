import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';

export const Section = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) => (
  <Column gap={10} style={styles.section}>
    <SectionHeader title={title} />
    {children}
  </Column>
);

const styles = StyleSheet.create({
  section: { paddingVertical: 4 },
});
