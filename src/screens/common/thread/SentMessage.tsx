import { isFromMember, type Message } from '@andante/contract/chat';
import type { Refill } from '@andante/contract/refills';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useUser } from '../../../shared/hooks/useUser';
import { formatTime } from '../../../utils/dates';
import { firstNameOf } from '../../../utils/words';
import { Bubble, PHOTO_SIZE } from './Bubble';
import { Photo } from './Photo';
import { RefillCard } from './RefillCard';
import { BookingCard, SuggestionCard } from './VisitCards';

interface Props {
  message: Message;
  /** The message's refill as it stands now. */
  refill: Refill | null;
  isSeen: boolean;
  zone: string;
}

export const SentMessage = memo(({ message, refill, isSeen, zone }: Props) => {
  const user = useUser();
  const { sender, photoId, suggestion, booking } = message;
  const isOwnSide = isFromMember(message) === (user.role === 'member');
  const hasCard = Boolean(refill || suggestion || booking);
  const isFilled = isOwnSide && !hasCard;
  const ink = isFilled ? 'onPrimary' : 'muted';

  const details = [
    !isFromMember(message) && firstNameOf(sender.name),
    formatTime(message.sentAt, zone),
    isOwnSide && (isSeen ? 'Seen' : 'Sent'),
  ];

  return (
    <Bubble
      look={isFilled ? 'filled' : 'plain'}
      isOwnSide={isOwnSide}
      wide={hasCard}
      photo={
        photoId && (
          <Photo
            photoId={photoId}
            label={`Photo from ${sender.name}`}
            {...PHOTO_SIZE}
          />
        )
      }
      text={message.text}
    >
      {refill && <RefillCard refill={refill} />}
      {suggestion && <SuggestionCard suggestion={suggestion} />}
      {booking && <BookingCard booking={booking} />}
      <Row gap={4} justify={isOwnSide ? 'flex-end' : undefined}>
        <Text variant="micro" color={ink}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {isOwnSide && (
          <Icon icon={isSeen ? CheckCheck : Check} size={15} color={ink} />
        )}
      </Row>
    </Bubble>
  );
});
