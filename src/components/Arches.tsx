import type { Category } from '@andante/contract/services';
import { StyleSheet, View } from 'react-native';
import {
  categoryGynecologyArt,
  categoryHealthyLivingArt,
  categoryMentalHealthArt,
} from '../assets/art/categories';
import type { Tint } from '../styles/colors';
import { SMALL_BOX_SCALE } from '../styles/fonts';
import { arch } from '../styles/spacing';
import { useTheme } from '../styles/theme';
import { formatDay } from '../utils/dates';
import { Art } from './Art';
import { Text } from './Text';

export const CATEGORY_ART: Record<Category, string> = {
  gynecology: categoryGynecologyArt,
  mental_health: categoryMentalHealthArt,
  healthy_living: categoryHealthyLivingArt,
};

export const CategoryArch = ({
  category,
  size = 52,
}: {
  category: Category;
  size?: number;
}) => {
  const { tints } = useTheme();

  return (
    <View
      style={[
        styles.category,
        arch(size),
        { width: size, height: size, backgroundColor: tints[category].soft },
      ]}
    >
      <Art
        art={CATEGORY_ART[category]}
        width={size * 0.9}
        height={size * 0.9}
      />
    </View>
  );
};

export const DateArch = ({ day, tint }: { day: string; tint: Tint }) => {
  const { tints } = useTheme();

  return (
    <View style={[styles.date, { backgroundColor: tints[tint].soft }]}>
      <Text
        variant="captionStrong"
        tint={tint}
        maxFontSizeMultiplier={SMALL_BOX_SCALE}
      >
        {formatDay(day, 'MMM')}
      </Text>
      <Text
        variant="heading"
        tint={tint}
        maxFontSizeMultiplier={SMALL_BOX_SCALE}
      >
        {formatDay(day, 'D')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  category: { alignItems: 'center', justifyContent: 'flex-end' },
  date: {
    ...arch(52),
    width: 52,
    minHeight: 60,
    paddingTop: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
