import { StyleSheet } from 'react-native';
import type { ColorName } from '../styles/colors';
import { radii, TOUCH_TARGET } from '../styles/spacing';
import { useTheme } from '../styles/theme';
import { Icon, type IconShape } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconShape;
  label: string;
  onPress(): void;
  color?: ColorName;
  ground?: ColorName;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  ground,
  disabled,
}: Props) => {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        ground && { backgroundColor: colors[ground] },
        disabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} size={22} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
});
