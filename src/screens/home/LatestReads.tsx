import type { ArticleSummary } from '@andante/contract/articles';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Link } from '../../components/Link';
import { QueryState } from '../../components/QueryState';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useFeed } from '../../network/community';
import { itemsOf } from '../../network/queryClient';
import { GUTTER } from '../../styles/spacing';
import { Cover, TopicName } from '../common/articles/Cover';
import { useOpenTab } from '../common/useOpenTab';

const SHOWN = 3;
const CARD_WIDTH = 154;

const ReadCard = ({ article }: { article: ArticleSummary }) => {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const width = CARD_WIDTH * Math.min(Math.max(fontScale, 1), 1.7);

  return (
    <Card
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
      style={[styles.card, { width }]}
    >
      <Cover topic={article.topic} height={104} />
      <Column gap={4} style={styles.words}>
        <TopicName topic={article.topic} />
        <Text variant="strong" numberOfLines={3}>
          {article.title}
        </Text>
      </Column>
    </Card>
  );
};

const Shelf = ({ articles }: { articles: ArticleSummary[] }) =>
  articles.length === 0 ? (
    <Text color="muted">Articles from your care team will appear here.</Text>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.cards}
    >
      {articles.map(article => (
        <ReadCard key={article.id} article={article} />
      ))}
    </ScrollView>
  );

/** Home's newest articles, with their heading. */
export const LatestReads = () => {
  const openTab = useOpenTab();
  const feed = useFeed();

  return (
    <Column gap={12} style={styles.section}>
      <SectionHeader title="Latest reads">
        <Link
          title="See all"
          label="See all articles"
          onPress={() => openTab({ screen: 'Community' })}
        />
      </SectionHeader>
      <QueryState query={feed} compact>
        {pages => <Shelf articles={itemsOf(pages).slice(0, SHOWN)} />}
      </QueryState>
    </Column>
  );
};

const styles = StyleSheet.create({
  section: { paddingTop: 4 },
  shelf: { marginHorizontal: -GUTTER },
  cards: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 10 },
  card: {
    padding: 0,
    gap: 0,
    overflow: 'hidden',
    justifyContent: 'flex-start',
  },
  words: { paddingHorizontal: 12, paddingTop: 8, paddingBottom: 12 },
});
