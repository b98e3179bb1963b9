import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useShareOfRow } from './textScale';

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

interface SplitProps extends Pick<Props, 'align' | 'children'> {
  end: ReactNode;
}

/** Words with a tag, link or note at the end of their line, or under them when large text leaves no room. */
export const SplitRow = ({ end, align, children }: SplitProps) => (
  <Row wrap align={align}>
    <View style={useShareOfRow()}>{children}</View>
    {end}
  </Row>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
