import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CONTROL_HEIGHT } from '../styles/spacing';
import { Icon, type IconShape } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { Touchable } from './Touchable';

/** Large text that leaves less than this needs the whole line, so the picture and the control go above it. */
const WIDTH_FOR_PICTURE = 210;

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
  const { width } = useWindowDimensions();
  const isCrowded = width / useTextScale() < WIDTH_FOR_PICTURE;
  const picture = icon ? (
    <Icon icon={icon} color={danger ? 'danger' : 'primaryInk'} />
  ) : (
    leading
  );
  const end = trailing ?? (onPress && <Icon icon={ChevronRight} />);
  const words = (
    <>
      <Text
        variant={subtitle ? 'label' : 'reading'}
        color={danger ? 'danger' : 'ink'}
      >
        {title}
      </Text>
      {subtitle ? <Text color="muted">{subtitle}</Text> : null}
    </>
  );

  const content =
    isCrowded && picture ? (
      <Column style={styles.row}>
        <Row justify="space-between" style={styles.above}>
          {picture}
          {end}
        </Row>
        {words}
        {value ? <Text color="muted">{value}</Text> : null}
      </Column>
    ) : (
      <Row gap={12} style={styles.row}>
        {picture}
        <Column fill>{words}</Column>
        {value ? (
          <Text color="muted" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {end}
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
  above: { paddingBottom: 4 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
