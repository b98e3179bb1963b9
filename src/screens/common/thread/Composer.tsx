import { MAX_MESSAGE_LENGTH, messageText } from '@andante/contract/chat';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MessageInput } from '../../../components/fields/MessageInput';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { Text } from '../../../components/Text';
import { useOutbox } from '../../../network/outbox/useOutbox';
import { useAnnounceTyping } from '../../../network/typing';
import { useDraft } from '../../../shared/hooks/useDraft';
import type { ChatWork } from '../../../shared/redux/work/chatWork';
import { formatCount } from '../../../utils/words';
import { ChosenPhoto, PhotoChooser } from './PhotoChooser';
import { useMessageDraft } from './useMessageDraft';

const SHOW_COUNT_FROM = MAX_MESSAGE_LENGTH - 200;

interface Props {
  memberId: string;
  placeholder: string;
  /** What a coordinator's message carries besides its text and photo. */
  extras?: Pick<ChatWork, 'suggestion' | 'answersUpTo'>;
  onSend?(): void;
  /** Shown above the field. */
  children?: ReactNode;
}

/** A screen's footer. It alone holds the draft, so typing redraws nothing else. */
export const Composer = ({
  memberId,
  placeholder,
  extras,
  onSend,
  children,
}: Props) => {
  const outbox = useOutbox();
  const announceTyping = useAnnounceTyping(memberId);
  const [draft, setDraft] = useMessageDraft(memberId);
  const [photoUri, setPhotoUri] = useDraft(`messagePhoto:${memberId}`);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);

  const { data: text = '', error: mistake } = messageText.safeParse(draft);
  const canSend = !mistake && Boolean(text || photoUri || extras?.suggestion);

  const send = () => {
    setFailure(null);
    outbox
      .queue({ ...extras, lane: 'chat', memberId, text, photoUri })
      .catch(setFailure);
    setDraft('');
    setPhotoUri('');
    onSend?.();
  };

  return (
    <>
      {children}
      {photoUri ? (
        <ChosenPhoto uri={photoUri} onRemove={() => setPhotoUri('')} />
      ) : null}
      {isChoosingPhoto && (
        <PhotoChooser
          onPick={uri => {
            setPhotoUri(uri);
            setIsChoosingPhoto(false);
          }}
        />
      )}
      <ErrorNote error={mistake?.issues[0].message ?? failure} />
      {draft.length >= SHOW_COUNT_FROM && (
        <Text variant="caption" color="muted" centered>
          {formatCount(draft.length)}/{formatCount(MAX_MESSAGE_LENGTH)}
        </Text>
      )}
      <Row gap={6} align="flex-end" style={styles.bar}>
        <IconButton
          icon={isChoosingPhoto ? X : ImagePlus}
          label={isChoosingPhoto ? 'Don’t add a photo' : 'Add a photo'}
          color="primaryInk"
          onPress={() => setIsChoosingPhoto(!isChoosingPhoto)}
        />
        <MessageInput
          aria-label="Message"
          placeholder={placeholder}
          value={draft}
          onChangeText={typed => {
            setDraft(typed);
            announceTyping();
          }}
        />
        <IconButton
          icon={SendHorizontal}
          label="Send"
          color="onPrimary"
          ground="primary"
          disabled={!canSend}
          onPress={send}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  // Slimmer than a footer of buttons.
  bar: { marginHorizontal: -6, marginBottom: -4 },
});
