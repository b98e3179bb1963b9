import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../Card';

interface Props {
  heading: ReactNode;
  children: ReactNode;
}

/** A heading, then rows with a line between each. */
export const HeadedCard = ({ heading, children }: Props) => {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={[styles.card, rows.length > 0 && styles.withRows]}>
      <View style={styles.heading}>{heading}</View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 10, gap: 0 },
  withRows: { paddingBottom: 2 },
  heading: { paddingBottom: 4 },
});
