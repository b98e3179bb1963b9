import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Tint } from '../styles/colors';
import { GUTTER, radii } from '../styles/spacing';
import { themedStyles, useTheme } from '../styles/theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  tint?: Tint;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({ children, tint, onPress, label, style }: Props) => {
  const styles = useStyles();
  const { tints } = useTheme();
  const look = [
    styles.card,
    tint ? { backgroundColor: tints[tint].soft } : styles.raised,
    style,
  ];

  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
};

export const Divider = () => <View style={useStyles().divider} />;

/** Rows with a line between each. */
export const Divided = ({ children }: { children: ReactNode }) =>
  Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));

export const ListCard = ({ children }: { children: ReactNode }) => (
  <Card style={useStyles().list}>
    <Divided>{children}</Divided>
  </Card>
);

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: GUTTER, gap: 12, borderRadius: radii.card },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  list: { paddingVertical: 2, gap: 0 },
  divider: { height: 1, backgroundColor: colors.line },
}));
