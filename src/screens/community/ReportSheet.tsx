import {
  type Comment,
  REPORT_REASON_NAMES,
  type ReportReason,
  reportReason,
} from '@andante/contract/comments';
import { EMERGENCY_LINE } from '@andante/contract/guidance/helplines';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { RadioRow } from '../../components/Choices';
import { Column } from '../../components/Layout';
import { ErrorNote, Note } from '../../components/Note';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useBlockCommenter, useReportComment } from '../../network/community';
import { QuotedComment } from '../common/articles/QuotedComment';

const UrgentHelp = () => (
  <Note icon={LifeBuoy} tint="accent">
    Reports aren’t read around the clock. {EMERGENCY_LINE}
  </Note>
);

interface Props {
  comment: Comment;
  onClose(): void;
}

/** Reports a comment or blocks its writer. Each step returns the same Sheet, so that it stays open. */
export const ReportSheet = ({ comment, onClose }: Props) => {
  const [reason, setReason] = useState<ReportReason>();
  const [isBlocking, setIsBlocking] = useState(false);
  const report = useReportComment(comment.id);
  const block = useBlockCommenter(comment.id);

  if (isBlocking) {
    return (
      <Sheet
        title={`Block ${comment.name}?`}
        onClose={onClose}
        footer={
          <>
            <ErrorNote error={block.error} />
            <Button
              title="Block and hide their comments"
              busy={block.isPending}
              onPress={() => block.mutate(undefined, { onSuccess: onClose })}
            />
            <Button
              title="Don’t block"
              variant="outline"
              onPress={() => setIsBlocking(false)}
            />
          </>
        }
      >
        <Text variant="reading">
          You won’t see their comments on any article. They aren’t told, and
          they can still read yours. You can undo this from Guidelines.
        </Text>
      </Sheet>
    );
  }

  const blockButton = (
    <Button
      title={`Block ${comment.name}`}
      variant="outline"
      icon={UserX}
      onPress={() => setIsBlocking(true)}
    />
  );

  if (comment.reportedByMe || report.isSuccess) {
    return (
      <Sheet
        title="Thanks for telling us"
        onClose={onClose}
        footer={
          <>
            <Button title="Done" onPress={onClose} />
            {blockButton}
          </>
        }
      >
        <Text variant="reading">
          Our editors will take a look. They see your reason, but not your name.
        </Text>
        {reason === 'danger' && <UrgentHelp />}
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Report this comment"
      subtitle={`${comment.name} won’t know who reported it.`}
      onClose={onClose}
      footer={
        <>
          <ErrorNote error={report.error} />
          <Button
            title="Send report"
            disabled={!reason}
            busy={report.isPending}
            onPress={() => reason && report.mutate(reason)}
          />
          {blockButton}
        </>
      }
    >
      <QuotedComment text={comment.text} lines={2} />
      <Column role="radiogroup" aria-label="Reason">
        {reportReason.options.map(choice => (
          <RadioRow
            key={choice}
            title={REPORT_REASON_NAMES[choice]}
            checked={choice === reason}
            onChange={() => setReason(choice)}
          />
        ))}
      </Column>
    </Sheet>
  );
};
