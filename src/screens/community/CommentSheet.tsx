import type { Role } from '@andante/contract/account';
import type { Comment } from '@andante/contract/comments';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDeleteComment } from '../../network/community';
import { useReviewComment } from '../../network/editor';
import { useUser } from '../../shared/hooks/useUser';
import { QuotedComment } from '../common/articles/QuotedComment';
import { ReportSheet } from './ReportSheet';

export type CommentAction = 'delete' | 'hide' | 'report';

export const commentActionFor = (
  comment: Comment,
  role: Role,
): CommentAction => {
  if (comment.isMine) {
    return 'delete';
  }
  return role === 'editor' ? 'hide' : 'report';
};

interface Props {
  comment: Comment;
  onClose(): void;
}

const DeleteSheet = ({ comment, onClose }: Props) => {
  const deleteComment = useDeleteComment(comment.id);

  return (
    <ConfirmSheet
      title="Delete your comment?"
      subtitle="This can’t be undone."
      keepTitle="Keep my comment"
      confirmTitle="Delete comment"
      busy={deleteComment.isPending}
      error={deleteComment.error}
      onConfirm={() => deleteComment.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <QuotedComment text={comment.text} lines={3} />
    </ConfirmSheet>
  );
};

const HideSheet = ({ comment, onClose }: Props) => {
  const review = useReviewComment(comment.id);

  return (
    <ConfirmSheet
      title="Hide this comment?"
      subtitle="You can restore it from the Staff tab, under Reported."
      keepTitle="Don’t hide it"
      confirmTitle="Hide comment"
      busy={review.isPending}
      error={review.error}
      onConfirm={() => review.mutate({ hidden: true }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <QuotedComment text={comment.text} lines={3} />
    </ConfirmSheet>
  );
};

const SHEETS = { delete: DeleteSheet, hide: HideSheet, report: ReportSheet };

/** What the reader can do about one comment. */
export const CommentSheet = (props: Props) => {
  const ActionSheet = SHEETS[commentActionFor(props.comment, useUser().role)];
  return <ActionSheet {...props} />;
};
