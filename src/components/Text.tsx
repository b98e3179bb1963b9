import { useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName, Tint } from '../styles/colors';
import { HEADING_SCALES, textStyles, type TextVariant } from '../styles/fonts';
import { useTheme } from '../styles/theme';
import { TextScaleLimit } from './textScale';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses the tint's ink in place of `color`. */
  tint?: Tint;
  centered?: boolean;
  /** Takes the room left in a Row, and wraps. */
  fill?: boolean;
}

export const Text = ({
  variant = 'body',
  color = 'ink',
  tint,
  centered,
  fill,
  style,
  ...rest
}: Props) => {
  const { colors, tints } = useTheme();
  const limit = useContext(TextScaleLimit);
  const isLarge = variant === 'title' || variant === 'display';

  return (
    <NativeText
      role={isLarge ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.min(HEADING_SCALES[variant] ?? limit, limit)}
      style={[
        textStyles[variant],
        { color: tint ? tints[tint].ink : colors[color] },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
