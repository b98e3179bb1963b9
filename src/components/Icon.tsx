import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tint } from '../styles/colors';
import { radii } from '../styles/spacing';
import { useTheme } from '../styles/theme';

export type IconShape = LucideIcon;

interface Props {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  tint?: Tint;
}

export const Icon = ({
  icon: Shape,
  size = 20,
  color = 'muted',
  tint,
}: Props) => {
  const { colors, tints } = useTheme();

  return (
    <View aria-hidden>
      <Shape
        size={size}
        strokeWidth={1.9}
        color={tint ? tints[tint].ink : colors[color]}
      />
    </View>
  );
};

export const IconTile = ({
  icon,
  tint = 'primary',
}: Pick<Props, 'icon' | 'tint'>) => {
  const { tints } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: tints[tint].soft }]}>
      <Icon icon={icon} tint={tint} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
