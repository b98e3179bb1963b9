import type { Role } from 'react-native';
import { radii } from '../styles/spacing';
import { themedStyles } from '../styles/theme';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useShareOfRow } from './textScale';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconShape;
  trailingIcon?: IconShape;
  role?: Extract<Role, 'button' | 'checkbox' | 'radio'>;
  label?: string;
  /** Shares a ButtonRow equally with its neighbors. */
  fill?: boolean;
  disabled?: boolean;
}

export const Chip = ({
  title,
  onPress,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  label,
  fill,
  disabled,
}: Props) => {
  const styles = useStyles();
  const share = useShareOfRow();
  const ink = selected ? 'primaryInk' : 'ink';

  return (
    <Touchable
      role={role}
      aria-label={label ?? title}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, fill && share]}
    >
      {icon && <Icon icon={icon} size={17} color={ink} />}
      <Text variant="strong" color={ink} fill={fill} style={styles.title}>
        {title}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={17} color={ink} />}
    </Touchable>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySoft,
  },
  title: { flexShrink: 1 },
}));
