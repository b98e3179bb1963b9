import {
  type ArticleSummary,
  type ArticleTopic,
  articleTopic,
} from '@andante/contract/articles';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { emptyRecordsArt } from '../../assets/art/scenes';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { HillHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListScreen } from '../../components/ListScreen';
import { useFeed } from '../../network/community';
import { itemsOf } from '../../network/queryClient';
import { useDebounced } from '../../shared/hooks/useDebounced';
import { GUTTER } from '../../styles/spacing';
import { TopicChip } from '../common/articles/TopicChip';
import { ArticleRow, FeaturedArticle } from './ArticleCards';
import { useMarkdownWarmUp } from './useMarkdownWarmUp';

const NoMatches = ({ onShowAll }: { onShowAll(): void }) => (
  <EmptyState
    art={emptyRecordsArt}
    title="No articles match"
    message="Try another word or another topic."
  >
    <Button title="Show all articles" variant="soft" onPress={onShowAll} />
  </EmptyState>
);

const NoArticles = () => (
  <EmptyState
    art={emptyRecordsArt}
    title="No articles yet"
    message="When your care team publishes one, you’ll find it here."
  />
);

export const CommunityScreen = () => {
  const navigation = useNavigation();
  const [topic, setTopic] = useState<ArticleTopic>();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const feed = useFeed({ topic, search });
  const articles = itemsOf(feed.data);
  const featuredCount = search ? 0 : 1;
  useMarkdownWarmUp();

  const showAll = () => {
    setTopic(undefined);
    setTyped('');
  };

  const renderArticle = (article: ArticleSummary, index: number) => {
    const open = () =>
      navigation.navigate('Article', { articleId: article.id });

    return index < featuredCount ? (
      <FeaturedArticle article={article} onPress={open} />
    ) : (
      <ArticleRow
        article={article}
        isFirst={index === featuredCount}
        isLast={index === articles.length - 1}
        onPress={open}
      />
    );
  };

  return (
    <ListScreen
      hero={
        <HillHeader
          title="Community"
          subtitle="Expert reads, kind conversation"
        />
      }
      query={feed}
      items={articles}
      renderItem={renderArticle}
      gap={0}
      empty={
        search || topic ? <NoMatches onShowAll={showAll} /> : <NoArticles />
      }
    >
      <Row>
        <Column fill>
          <SearchField
            label="Search articles"
            value={typed}
            onChangeText={setTyped}
          />
        </Column>
        <IconButton
          icon={ShieldCheck}
          label="Guidelines and blocked people"
          color="primaryInk"
          ground="primarySoft"
          onPress={() => navigation.navigate('Guidelines')}
        />
      </Row>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Topic"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.topics}
        contentContainerStyle={styles.chips}
      >
        {[undefined, ...articleTopic.options].map(choice => (
          <TopicChip
            key={choice ?? 'all'}
            topic={choice}
            selected={choice === topic}
            onPress={() => setTopic(choice)}
          />
        ))}
      </ScrollView>
    </ListScreen>
  );
};

const styles = StyleSheet.create({
  topics: { marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER, gap: 6 },
});
