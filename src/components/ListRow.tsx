import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT } from '../styles/spacing';
import { Icon, type IconShape } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContent {
  title: string;
  subtitle?: string | null;
  icon?: IconShape;
  /** An avatar, icon tile or arch, in place of `icon`. */
  leading?: ReactNode;
}

interface Props extends RowContent {
  value?: string;
  /** In place of the chevron. It may be a control only if the row has no `onPress`. */
  trailing?: ReactNode;
  danger?: boolean;
  label?: string;
  onPress?(): void;
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  danger,
  label,
  onPress,
}: Props) => {
  const content = (
    <Row gap={12} style={styles.row}>
      {icon ? (
        <Icon icon={icon} color={danger ? 'danger' : 'primaryInk'} />
      ) : (
        leading
      )}
      <Column fill>
        <Text
          variant={subtitle ? 'label' : 'reading'}
          color={danger ? 'danger' : 'ink'}
        >
          {title}
        </Text>
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
      </Column>
      {value ? (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon icon={ChevronRight} />)}
    </Row>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, paddingVertical: 10 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
