import type { ArticleTopic } from '@andante/contract/articles';
import type { DimensionValue } from 'react-native';
import { Art } from '../../../components/Art';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../styles/theme';
import { ARTICLE_TOPICS } from './articleTopics';

interface Props {
  topic: ArticleTopic;
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export const Cover = ({ topic, height, width = '100%', radius }: Props) => {
  const { tints } = useTheme();
  const { cover, tint } = ARTICLE_TOPICS[topic];

  return (
    <Art
      art={cover}
      width={width}
      height={height}
      fit="xMidYMid slice"
      style={{ backgroundColor: tints[tint].soft, borderRadius: radius }}
    />
  );
};

export const TopicName = ({ topic }: { topic: ArticleTopic }) => (
  <Text variant="captionStrong" tint={ARTICLE_TOPICS[topic].tint}>
    {ARTICLE_TOPICS[topic].name}
  </Text>
);
