import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useOutbox } from '../../../network/outbox/useOutbox';
import { useUploadProgress } from '../../../network/photos';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import type { OutboxItem } from '../../../shared/redux/reducers/outboxReducer';
import type { ChatWork } from '../../../shared/redux/work/chatWork';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { Bubble, PHOTO_SIZE } from './Bubble';
import { LocalPhoto } from './Photo';
import { RefillCard } from './RefillCard';
import { SuggestionCard } from './VisitCards';

interface Props {
  item: OutboxItem<ChatWork>;
}

const Waiting = ({ item }: Props) => {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const percent = Math.round((useUploadProgress(item.id) ?? 0) * 100);

  return (
    <Row gap={4} justify="flex-end">
      <Icon icon={Clock} size={14} />
      <Text variant="caption" color="muted" style={styles.status}>
        {isOnline ? 'Sending…' : 'Queued. Sends when you’re back online.'}
      </Text>
      {isOnline && item.work.photoUri ? (
        <View
          accessible
          role="progressbar"
          aria-label="Uploading photo"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      ) : null}
    </Row>
  );
};

const Refused = ({ item }: Props) => {
  const styles = useStyles();
  const outbox = useOutbox();
  const [isDeleting, setIsDeleting] = useState(false);
  const { photoUri, ...withoutPhoto } = item.work;
  const canDropPhoto = photoUri && (withoutPhoto.text || withoutPhoto.refill);

  return (
    <Column>
      <AnnouncedText role="alert" color="danger" style={styles.status}>
        {`Not sent. ${item.failure}`}
      </AnnouncedText>
      <Row gap={0} justify="flex-end" wrap>
        <Button
          title="Delete"
          variant="text"
          compact
          onPress={() => setIsDeleting(true)}
        />
        <Button
          title={canDropPhoto ? 'Send without the photo' : 'Try again'}
          variant="text"
          compact
          onPress={() =>
            outbox.retry(canDropPhoto ? { ...item, work: withoutPhoto } : item)
          }
        />
      </Row>
      {isDeleting && (
        <ConfirmSheet
          title="Delete this message?"
          message="It was never sent, so nobody has seen it."
          keepTitle="Keep it"
          confirmTitle="Delete message"
          onClose={() => setIsDeleting(false)}
          onConfirm={() => outbox.discard(item)}
        />
      )}
    </Column>
  );
};

/** A message in the outbox: queued, on its way, or refused. */
export const UnsentMessage = ({ item }: Props) => {
  const { text, photoUri, refill, suggestion } = item.work;

  return (
    <Column gap={4}>
      <Bubble
        look={item.failure ? 'failed' : 'queued'}
        isOwnSide
        wide={Boolean(refill || suggestion)}
        photo={
          photoUri && !refill && <LocalPhoto uri={photoUri} {...PHOTO_SIZE} />
        }
        text={text}
      >
        {refill && <RefillCard refill={refill} />}
        {suggestion && <SuggestionCard suggestion={suggestion} />}
      </Bubble>
      {item.failure ? <Refused item={item} /> : <Waiting item={item} />}
    </Column>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  status: { flexShrink: 1, textAlign: 'right' },
  track: {
    width: 96,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
  progress: { height: '100%', backgroundColor: colors.brand },
}));
