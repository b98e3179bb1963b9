import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divided } from '../Card';

interface Props {
  heading: ReactNode;
  children: ReactNode;
}

/** A heading, then rows with a line between each. */
export const HeadedCard = ({ heading, children }: Props) => {
  const hasRows = Children.toArray(children).some(isValidElement);

  return (
    <Card style={[styles.card, hasRows && styles.withRows]}>
      <View style={styles.heading}>{heading}</View>
      <Divided>{children}</Divided>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 10, gap: 0 },
  withRows: { paddingBottom: 2 },
  heading: { paddingBottom: 4 },
});
