import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room left in its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export const Column = ({
  gap,
  align,
  justify,
  fill,
  wrap,
  style,
  ...rest
}: Props) => (
  <View
    style={[
      { gap, alignItems: align, justifyContent: justify },
      fill && styles.fill,
      wrap && styles.wrap,
      style,
    ]}
    {...rest}
  />
);

export const Row = ({ gap = 8, align = 'center', style, ...rest }: Props) => (
  <Column gap={gap} align={align} style={[styles.row, style]} {...rest} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
