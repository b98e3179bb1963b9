import type { Comment } from '@andante/contract/comments';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TimeAgo } from '../../components/TimeAgo';
import { useUser } from '../../shared/hooks/useUser';
import { type CommentAction, commentActionFor } from './CommentSheet';

const buttonFor = (action: CommentAction, name: string) =>
  ({
    delete: { icon: Trash, label: 'Delete my comment' },
    hide: { icon: EyeOff, label: `Hide ${name}’s comment` },
    report: { icon: Flag, label: `Report or block ${name}` },
  })[action];

interface Props {
  comment: Comment;
  onAct(): void;
}

export const CommentRow = ({ comment, onAct }: Props) => {
  const action = commentActionFor(comment, useUser().role);

  return (
    <Row gap={10} align="flex-start">
      <Avatar name={comment.name} size={36} />
      <Column accessible fill>
        <Row align="baseline" wrap style={styles.heading}>
          <Text variant="strong" style={styles.name}>
            {comment.name}
          </Text>
          <TimeAgo time={comment.createdAt} />
          {comment.reportedByMe && (
            <Text variant="captionStrong" color="accentInk">
              You reported this
            </Text>
          )}
        </Row>
        <Text>{comment.text}</Text>
      </Column>
      <View style={styles.action}>
        <IconButton {...buttonFor(action, comment.name)} onPress={onAct} />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  heading: { rowGap: 0 },
  name: { flexShrink: 1 },
  action: { marginTop: -6, marginHorizontal: -10 },
});
