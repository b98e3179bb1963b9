import type { ArticleSummary } from '@andante/contract/articles';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii } from '../../styles/spacing';
import { themedStyles } from '../../styles/theme';
import { countOf, formatCount } from '../../utils/words';
import { ARTICLE_TOPICS } from '../common/articles/articleTopics';
import {
  formatReadingTime,
  useDateLine,
} from '../common/articles/articleWords';
import { Cover, TopicName } from '../common/articles/Cover';
import { FilledHeart } from './LikeButton';

interface Props {
  article: ArticleSummary;
  onPress(): void;
}

const spokenLabel = (article: ArticleSummary) =>
  [
    article.title,
    ARTICLE_TOPICS[article.topic].name,
    `by ${article.author.name}`,
    formatReadingTime(article),
    countOf(article.likeCount, 'like'),
    countOf(article.commentCount, 'comment'),
  ].join(', ');

const Caption = ({ children }: { children: string }) => (
  <Text variant="caption" color="muted">
    {children}
  </Text>
);

const Counts = ({ article }: Pick<Props, 'article'>) => (
  <Row gap={12}>
    <Row gap={4}>
      {article.liked ? (
        <FilledHeart size={17} />
      ) : (
        <Icon icon={Heart} size={17} />
      )}
      <Caption>{formatCount(article.likeCount)}</Caption>
    </Row>
    <Row gap={4}>
      <Icon icon={MessageCircle} size={17} />
      <Caption>{formatCount(article.commentCount)}</Caption>
    </Row>
  </Row>
);

export const FeaturedArticle = ({ article, onPress }: Props) => {
  const styles = useStyles();
  const dateLine = useDateLine(article);

  return (
    <Card label={spokenLabel(article)} onPress={onPress} style={styles.feature}>
      <Cover topic={article.topic} height={146} />
      <Column gap={4} style={styles.featureWords}>
        <TopicName topic={article.topic} />
        <Text variant="heading">{article.title}</Text>
        <Row align="flex-end">
          <Column fill>
            <Caption>{`${article.author.name} · ${dateLine}`}</Caption>
          </Column>
          <Counts article={article} />
        </Row>
      </Column>
    </Card>
  );
};

/** Rows are virtualized one by one, so each draws its own slice of the card around them. */
export const ArticleRow = ({
  article,
  onPress,
  isFirst,
  isLast,
}: Props & { isFirst: boolean; isLast: boolean }) => {
  const styles = useStyles();

  return (
    <View
      style={[styles.slice, isFirst && styles.top, isLast && styles.bottom]}
    >
      {!isFirst && <Divider />}
      <Touchable aria-label={spokenLabel(article)} onPress={() => onPress()}>
        <Row gap={12} style={styles.row}>
          <Cover
            topic={article.topic}
            width={80}
            height={80}
            radius={radii.control}
          />
          <Column fill gap={1}>
            <TopicName topic={article.topic} />
            <Text variant="label">{article.title}</Text>
            <Caption>{article.author.name}</Caption>
            <Row justify="space-between" wrap>
              <Caption>{formatReadingTime(article)}</Caption>
              <Counts article={article} />
            </Row>
          </Column>
        </Row>
      </Touchable>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  feature: { padding: 0, gap: 0, marginBottom: 12, overflow: 'hidden' },
  featureWords: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 12 },
  slice: {
    paddingHorizontal: 8,
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { paddingVertical: 8, paddingRight: 6 },
}));
