import { StyleSheet } from 'react-native';
import type { Tint } from '../styles/colors';
import { radii } from '../styles/spacing';
import { useTheme } from '../styles/theme';
import { Icon, type IconShape } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface TagProps {
  title: string;
  tint?: Tint;
  icon?: IconShape;
}

/** A status. It can't be tapped. */
export const Tag = ({ title, tint = 'primary', icon }: TagProps) => {
  const { tints } = useTheme();

  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: tints[tint].soft }]}>
      {icon && <Icon icon={icon} size={14} tint={tint} />}
      <Text variant="captionStrong" tint={tint} style={styles.title}>
        {title}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  title: { flexShrink: 1 },
});
