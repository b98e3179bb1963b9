import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  label?: string;
  onPress(): void;
}

/** A small action at the end of a row, such as "See all" or "Change". */
export const Link = ({ title, label, onPress }: Props) => (
  <Touchable
    aria-label={label ?? title}
    onPress={() => onPress()}
    style={styles.link}
  >
    <Text variant="strong" color="primaryInk">
      {title}
    </Text>
  </Touchable>
);

// The negative margin keeps the full target without making its row taller.
const styles = StyleSheet.create({
  link: { alignItems: 'flex-end', marginVertical: -10 },
});
