import type { ArticleTopic } from '@andante/contract/articles';
import {
  coverExerciseArt,
  coverMentalHealthArt,
  coverNutritionArt,
  coverPeriodsArt,
  coverSexEdArt,
} from '../../../assets/art/covers';
import type { Tint } from '../../../styles/colors';

export const ARTICLE_TOPICS: Record<
  ArticleTopic,
  { name: string; tint: Tint; cover: string }
> = {
  periods: { name: 'Periods', tint: 'coral', cover: coverPeriodsArt },
  mental_health: {
    name: 'Mental health',
    tint: 'violet',
    cover: coverMentalHealthArt,
  },
  nutrition: { name: 'Nutrition', tint: 'gold', cover: coverNutritionArt },
  exercise: { name: 'Exercise', tint: 'sky', cover: coverExerciseArt },
  sex_ed: { name: 'Sex ed', tint: 'rose', cover: coverSexEdArt },
};
