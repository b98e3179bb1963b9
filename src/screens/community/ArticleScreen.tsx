import type { Comment } from '@andante/contract/comments';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { emptyRecordsArt } from '../../assets/art/scenes';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Link } from '../../components/Link';
import { ListScreen } from '../../components/ListScreen';
import { NotLoaded } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useArticle, useComments } from '../../network/community';
import { itemsOf } from '../../network/queryClient';
import { GUTTER } from '../../styles/spacing';
import { hasCode } from '../../utils/apiError';
import { countOf } from '../../utils/words';
import {
  ARTICLE_GUTTER,
  ArticleReader,
} from '../common/articles/ArticleReader';
import { ARTICLE_TOPICS } from '../common/articles/articleTopics';
import { useOpenTab } from '../common/useOpenTab';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { CommentSheet } from './CommentSheet';
import { LikeButton } from './LikeButton';

export type ArticleParams = { articleId: string };

const TakenDown = () => {
  const openTab = useOpenTab();

  return (
    <EmptyState
      art={emptyRecordsArt}
      title="This article was taken down"
      message="There’s more to read in Community."
    >
      <Button
        title="See other articles"
        onPress={() => openTab({ screen: 'Community' })}
      />
    </EmptyState>
  );
};

export const ArticleScreen = ({ route }: StaticScreenProps<ArticleParams>) => {
  const { articleId } = route.params;
  const navigation = useNavigation();
  const articleQuery = useArticle(articleId);
  const commentsQuery = useComments(articleId);
  const [actingOn, setActingOn] = useState<Comment | null>(null);

  const article = articleQuery.data;
  const isTakenDown = hasCode(articleQuery.error, 'not_found');
  if (!article || isTakenDown) {
    return (
      <Screen header={<Header title="Article" />}>
        {isTakenDown ? <TakenDown /> : <NotLoaded query={articleQuery} />}
      </Screen>
    );
  }

  const comments = itemsOf(commentsQuery.data);
  // The article's own count includes people whom this reader has blocked.
  const hasAll = commentsQuery.data && !commentsQuery.hasNextPage;
  const count = hasAll ? comments.length : article.commentCount;

  return (
    <>
      <ListScreen
        header={<Header title={ARTICLE_TOPICS[article.topic].name} />}
        hero={
          <ArticleReader
            article={article}
            action={<LikeButton article={article} />}
          />
        }
        footer={<CommentComposer articleId={articleId} />}
        queries={[articleQuery]}
        query={commentsQuery}
        items={comments}
        gap={16}
        renderItem={comment => (
          <View style={styles.inset}>
            <CommentRow comment={comment} onAct={() => setActingOn(comment)} />
          </View>
        )}
        empty={
          <Text color="muted" style={styles.inset}>
            No comments yet. You’re welcome to go first.
          </Text>
        }
      >
        <View style={[styles.inset, styles.heading]}>
          <SectionHeader title={count ? countOf(count, 'comment') : 'Comments'}>
            <Link
              title="Guidelines"
              onPress={() => navigation.navigate('Guidelines')}
            />
          </SectionHeader>
        </View>
      </ListScreen>
      {actingOn && (
        <CommentSheet comment={actingOn} onClose={() => setActingOn(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: ARTICLE_GUTTER - GUTTER },
  heading: { paddingTop: 8 },
});
