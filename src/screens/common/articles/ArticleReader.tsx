import type { Article } from '@andante/contract/articles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { ArticleText } from './ArticleText';
import { useDateLine } from './articleWords';
import { Cover } from './Cover';
import { TalkItThrough } from './TalkItThrough';

export const ARTICLE_GUTTER = 20;

interface Props {
  article: Omit<
    Article,
    'id' | 'liked' | 'likeCount' | 'commentCount' | 'updatedAt'
  >;
  /** At the end of the byline. */
  action?: ReactNode;
}

/** An article as its readers see it, which is also the editor's preview. */
export const ArticleReader = ({ article, action }: Props) => {
  const dateLine = useDateLine(article);

  return (
    <>
      <Cover topic={article.topic} height={166} />
      <Column gap={14} style={styles.article}>
        <Text variant="title">{article.title}</Text>
        <Row gap={10} wrap>
          <Avatar name={article.author.name} size={40} />
          <Column fill>
            <Text variant="strong">{article.author.name}</Text>
            <Text variant="caption" color="muted">
              {article.author.title} · {dateLine}
            </Text>
          </Column>
          {action}
        </Row>
        <ArticleText markdown={article.body} />
        {article.serviceId && <TalkItThrough serviceId={article.serviceId} />}
        <Text variant="caption" color="muted">
          This is general information, not personal advice.
        </Text>
      </Column>
    </>
  );
};

const styles = StyleSheet.create({
  article: { paddingHorizontal: ARTICLE_GUTTER, paddingTop: 14 },
});
