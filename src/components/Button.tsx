import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '../styles/colors';
import { CONTROL_HEIGHT, radii, TOUCH_TARGET } from '../styles/spacing';
import { useTheme } from '../styles/theme';
import { Icon, type IconShape } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useShareOfRow } from './textScale';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'accent' | 'soft' | 'outline' | 'danger' | 'text';

interface Look {
  ink: ColorName;
  ground?: ColorName;
  border?: ColorName;
}

const LOOKS: Record<Variant, Look> = {
  primary: { ink: 'onPrimary', ground: 'primary' },
  accent: { ink: 'onAccent', ground: 'accent' },
  soft: { ink: 'primaryInk', ground: 'primarySoft' },
  outline: { ink: 'primaryInk', ground: 'card', border: 'outline' },
  danger: { ink: 'danger', ground: 'card', border: 'outline' },
  text: { ink: 'primaryInk' },
};

const disabledLook = (variant: Variant): Look => ({
  ink: 'muted',
  ground: variant === 'text' ? undefined : 'neutral',
});

export interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconShape;
  /** For screen readers, where the title alone says too little. */
  label?: string;
  compact?: boolean;
  /** Shares a ButtonRow equally with its neighbors. */
  fill?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export const Button = ({
  title,
  onPress,
  variant = 'primary',
  icon,
  label,
  compact,
  fill,
  busy,
  disabled,
}: ButtonProps) => {
  const { colors } = useTheme();
  const share = useShareOfRow();
  const { ink, ground, border } = disabled
    ? disabledLook(variant)
    : LOOKS[variant];

  return (
    <Touchable
      aria-label={label ?? title}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        fill && share,
        ground && { backgroundColor: colors[ground] },
        border && { borderColor: colors[border] },
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant="label" color={ink} centered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

/** Buttons that `fill`, side by side until large text needs a line for each. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <Row wrap align="stretch">
    {children}
  </Row>
);

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: TOUCH_TARGET },
  title: { flexShrink: 1 },
});
