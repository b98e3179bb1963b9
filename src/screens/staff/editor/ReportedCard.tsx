import {
  REPORT_REASON_NAMES,
  type ReportedComment,
} from '@andante/contract/comments';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { Column, Row } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { TimeAgo } from '../../../components/TimeAgo';
import { Touchable } from '../../../components/Touchable';
import { useReviewComment } from '../../../network/editor';
import { countOf } from '../../../utils/words';
import { Cover } from '../../common/articles/Cover';
import { QuotedComment } from '../../common/articles/QuotedComment';

interface Props {
  comment: ReportedComment;
}

const StatusTag = ({ comment }: Props) => {
  const reports = countOf(comment.reportCount, 'report');

  return comment.hidden ? (
    <Tag title={`Hidden · ${reports}`} tint="danger" icon={EyeOff} />
  ) : (
    <Tag title={`Visible · ${reports}`} tint="accent" icon={Flag} />
  );
};

const ArticleLink = ({ article }: Pick<ReportedComment, 'article'>) => {
  const navigation = useNavigation();
  const screen = article.published ? 'Article' : 'EditArticle';

  return (
    <Touchable
      aria-label={`Open the article ${article.title}`}
      onPress={() => navigation.navigate(screen, { articleId: article.id })}
    >
      <Row>
        <Cover topic={article.topic} width={32} height={32} radius={8} />
        <Text color="muted" fill>
          {article.title}
        </Text>
      </Row>
    </Touchable>
  );
};

const Decision = ({ comment: { id, hidden, needsReview } }: Props) => {
  const review = useReviewComment(id);

  return (
    <>
      <ErrorNote error={review.error} />
      <ButtonRow>
        {(needsReview || hidden) && (
          <Button
            title={hidden ? 'Restore' : 'Keep visible'}
            icon={hidden ? RotateCcw : Eye}
            variant="outline"
            compact
            fill
            busy={review.isPending && !review.variables.hidden}
            onPress={() => review.mutate({ hidden: false })}
          />
        )}
        {(needsReview || !hidden) && (
          <Button
            title={hidden ? 'Keep hidden' : 'Hide'}
            icon={EyeOff}
            variant={needsReview ? 'primary' : 'outline'}
            compact
            fill
            busy={review.isPending && review.variables.hidden}
            onPress={() => review.mutate({ hidden: true })}
          />
        )}
      </ButtonRow>
    </>
  );
};

export const ReportedCard = ({ comment }: Props) => (
  <Card style={styles.card}>
    <Row gap={10} wrap>
      <Avatar name={comment.name} size={36} />
      <Column fill style={styles.name}>
        <Text variant="strong">{comment.name}</Text>
        <TimeAgo time={comment.createdAt} />
      </Column>
      <StatusTag comment={comment} />
    </Row>
    <QuotedComment text={comment.text} />
    <Row gap={6} wrap>
      {comment.reasons.map(({ reason, count }) => (
        <Tag
          key={reason}
          title={`${REPORT_REASON_NAMES[reason]} · ${count}`}
          tint={reason === 'danger' ? 'danger' : 'primary'}
        />
      ))}
    </Row>
    {comment.needsReview && comment.wasReviewed && (
      <IconLine icon={Eye}>Reported again after an editor kept it.</IconLine>
    )}
    <ArticleLink article={comment.article} />
    <Decision comment={comment} />
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: 14, gap: 8 },
  name: { minWidth: 64 },
});
