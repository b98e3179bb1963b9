import type {
  ArticleSummary,
  EditorListQuery,
} from '@andante/contract/articles';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import type { ScreenProps } from '../../../components/Screen';
import type { Option } from '../../../components/Tabs';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { TimeAgo } from '../../../components/TimeAgo';
import { useEditorArticles } from '../../../network/editor';
import { itemsOf } from '../../../network/queryClient';
import { radii } from '../../../styles/spacing';
import { Cover } from '../../common/articles/Cover';
import { useHasUnsavedChanges } from './useManuscript';

type Status = EditorListQuery['status'];

const FILTERS: Option<Status>[] = [
  { value: undefined, label: 'All' },
  { value: 'draft', label: 'Drafts' },
  { value: 'published', label: 'Published' },
];

const EMPTY_TITLES = {
  all: 'No articles yet',
  draft: 'No drafts',
  published: 'Nothing published yet',
};

const ArticleCard = ({ article }: { article: ArticleSummary }) => {
  const navigation = useNavigation();
  const hasUnsavedChanges = useHasUnsavedChanges(article.id);

  return (
    <Card
      onPress={() =>
        navigation.navigate('EditArticle', { articleId: article.id })
      }
      style={styles.card}
    >
      <Row gap={12}>
        <Cover
          topic={article.topic}
          width={72}
          height={72}
          radius={radii.control}
        />
        <Column fill gap={3}>
          <Text variant="label">{article.title}</Text>
          <Text variant="caption" color="muted">
            {article.author.name} · <TimeAgo time={article.updatedAt} />
          </Text>
          <Row gap={4} wrap>
            {article.publishedAt ? (
              <Tag title="Published" tint="success" />
            ) : (
              <Tag title="Draft" tint="neutral" />
            )}
            {hasUnsavedChanges && <Tag title="Unsaved changes" tint="accent" />}
          </Row>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
};

export const ArticleList = ({ hero, children }: ScreenProps) => {
  const navigation = useNavigation();
  const [status, setStatus] = useState<Status>();
  const articles = useEditorArticles(status);
  const hasBegunOne = useHasUnsavedChanges();

  return (
    <ListScreen
      hero={hero}
      query={articles}
      items={itemsOf(articles.data)}
      gap={8}
      renderItem={article => <ArticleCard article={article} />}
      empty={
        <EmptyState
          art={emptyRecordsArt}
          title={EMPTY_TITLES[status ?? 'all']}
          message="Write an article, and publish it when it’s ready."
        />
      }
    >
      {children}
      <Button
        title={hasBegunOne ? 'Continue your new article' : 'Write an article'}
        icon={PenLine}
        onPress={() => navigation.navigate('NewArticle')}
      />
      <ChipGroup
        label="Show"
        options={FILTERS}
        value={status}
        onChange={setStatus}
      />
    </ListScreen>
  );
};

const styles = StyleSheet.create({
  card: { padding: 8 },
});
