import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { Tint } from '../styles/colors';
import { SMALL_BOX_SCALE } from '../styles/fonts';
import { radii } from '../styles/spacing';
import { useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A short list, with a check before each line. */
export const Points = ({ points }: { points: string[] }) => (
  <Column gap={8}>
    {points.map(point => (
      <Row key={point} align="flex-start">
        <Icon icon={Check} color="primary" />
        <Text fill>{point}</Text>
      </Row>
    ))}
  </Column>
);

export const NumberMark = ({
  number,
  tint = 'primary',
}: {
  number: number;
  tint?: Tint;
}) => {
  const { tints } = useTheme();

  return (
    <View style={[styles.number, { backgroundColor: tints[tint].soft }]}>
      <Text
        variant="captionStrong"
        tint={tint}
        maxFontSizeMultiplier={SMALL_BOX_SCALE}
      >
        {number}
      </Text>
    </View>
  );
};

export const NumberedPoints = ({
  points,
  tint,
}: {
  points: string[];
  tint: Tint;
}) => (
  <Column gap={12}>
    {points.map((point, index) => (
      <Row key={point} accessible gap={12} align="flex-start">
        <NumberMark number={index + 1} tint={tint} />
        <Text fill style={styles.point}>
          {point}
        </Text>
      </Row>
    ))}
  </Column>
);

const styles = StyleSheet.create({
  number: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  point: { paddingTop: 2 },
});
