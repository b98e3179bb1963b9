import type { ArticleTopic } from '@andante/contract/articles';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii } from '../../../styles/spacing';
import { useTheme } from '../../../styles/theme';
import { ARTICLE_TOPICS } from './articleTopics';

const ALL_TOPICS = { name: 'All', tint: 'primary' } as const;

interface Props {
  /** Left out, the chip stands for all of them. */
  topic?: ArticleTopic;
  selected: boolean;
  onPress(): void;
}

export const TopicChip = ({ topic, selected, onPress }: Props) => {
  const { name, tint } = topic ? ARTICLE_TOPICS[topic] : ALL_TOPICS;
  const { soft, ink } = useTheme().tints[tint];

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: selected ? ink : soft }]}
    >
      <Text variant="strong" color="card" tint={selected ? undefined : tint}>
        {name}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
});
