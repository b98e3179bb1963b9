import { StyleSheet } from 'react-native';
import { type IconShape, IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Tint } from '../../../styles/colors';

interface Props {
  icon: IconShape;
  tint?: Tint;
  title: string;
  lines: string[];
}

export const Fact = ({ icon, tint, title, lines }: Props) => (
  <Row accessible gap={12} align="flex-start" style={styles.fact}>
    <IconTile icon={icon} tint={tint} />
    <Column fill>
      <Text variant="label">{title}</Text>
      <Column gap={6}>
        {lines.map(line => (
          <Text key={line} color="muted">
            {line}
          </Text>
        ))}
      </Column>
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  fact: { paddingVertical: 12 },
});
