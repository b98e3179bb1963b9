import { memo } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';

interface Props {
  art: string;
  width: DimensionValue;
  height: DimensionValue;
  /** What the drawing's `currentColor` parts take. */
  color?: ColorName;
  /** SVG's preserveAspectRatio, such as "xMidYMid slice" to crop. */
  fit?: string;
  style?: StyleProp<ViewStyle>;
}

/** A drawing from assets/art, hidden from screen readers. */
export const Art = memo(
  ({
    art,
    width,
    height,
    color = 'ground',
    fit = 'xMidYMid meet',
    style,
  }: Props) => {
    const { colors } = useTheme();

    return (
      <View aria-hidden style={[styles.frame, { width, height }, style]}>
        <SvgXml
          xml={art}
          width="100%"
          height="100%"
          color={colors[color]}
          preserveAspectRatio={fit}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
