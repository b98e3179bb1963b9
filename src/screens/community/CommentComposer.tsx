import { MAX_COMMENT_LENGTH } from '@andante/contract/comments';
import { useNavigation } from '@react-navigation/native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { AnnouncedText } from '../../components/AnnouncedText';
import { MessageInput } from '../../components/fields/MessageInput';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Link } from '../../components/Link';
import { ErrorNote } from '../../components/Note';
import { Text } from '../../components/Text';
import { usePostComment } from '../../network/community';
import { useNewId } from '../../shared/hooks/useNewId';
import { useDraft } from '../../shared/hooks/useDraft';
import { useUser } from '../../shared/hooks/useUser';
import { countOf } from '../../utils/words';

const WARN_WITH_CHARACTERS_LEFT = 100;

const RoomLeft = ({ characters }: { characters: number }) =>
  characters < 0 ? (
    <Text role="alert" color="danger">
      {countOf(-characters, 'character')} too long. Shorten it to post.
    </Text>
  ) : (
    <Text variant="caption" color="muted">
      {countOf(characters, 'character')} left
    </Text>
  );

export const CommentComposer = ({ articleId }: { articleId: string }) => {
  const navigation = useNavigation();
  const { preferredName } = useUser();
  const [draft, setDraft] = useDraft(`comment:${articleId}`);
  const postComment = usePostComment(articleId, () => setDraft(''));
  const newId = useNewId();
  // Trying the same words again reuses their id, so a lost reply can't post them twice.
  const commentId = useRef<string | null>(null);

  const text = draft.trim();
  const roomLeft = MAX_COMMENT_LENGTH - text.length;

  const edit = (typed: string) => {
    commentId.current = null;
    postComment.reset();
    setDraft(typed);
  };

  const post = () => {
    commentId.current ??= newId();
    Keyboard.dismiss();
    postComment.mutate({ id: commentId.current, text });
  };

  return (
    <>
      <ErrorNote error={postComment.error} />
      {postComment.isSuccess && (
        <AnnouncedText color="primaryInk">
          Posted. It’s at the top of the comments.
        </AnnouncedText>
      )}
      {text !== '' && (
        <Row gap={12}>
          <Text variant="caption" color="muted" fill>
            Everyone here will see this as{' '}
            <Text variant="captionStrong">{preferredName}</Text>. By posting,
            you agree to the guidelines.
          </Text>
          <Link
            title="Read them"
            label="Read the guidelines"
            onPress={() => navigation.navigate('Guidelines')}
          />
        </Row>
      )}
      {roomLeft <= WARN_WITH_CHARACTERS_LEFT && (
        <RoomLeft characters={roomLeft} />
      )}
      <Row align="flex-end">
        <MessageInput
          aria-label={`Add a comment as ${preferredName}`}
          placeholder={`Add a comment as ${preferredName}`}
          readOnly={postComment.isPending}
          value={draft}
          onChangeText={edit}
        />
        <IconButton
          icon={SendHorizontal}
          label="Post comment"
          color="onPrimary"
          ground="primary"
          disabled={text === '' || roomLeft < 0 || postComment.isPending}
          onPress={post}
        />
      </Row>
    </>
  );
};
