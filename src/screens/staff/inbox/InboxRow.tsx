import type { InboxEntry } from '@andante/contract/inbox';
import { dayIn } from '@andante/contract/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTypists } from '../../../network/typing';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { formatNearDay, formatTime } from '../../../utils/dates';
import { firstNameOf } from '../../../utils/words';
import { useHolderName } from './useHolderName';
import { WaitTag } from './WaitTag';

interface Props {
  entry: InboxEntry;
}

const When = ({ entry: { waitingSince, lastMessage } }: Props) => {
  const zone = useDeviceZone();
  const today = useToday();
  if (waitingSince) {
    return <WaitTag since={waitingSince} />;
  }
  if (!lastMessage) {
    return null;
  }

  const day = dayIn(lastMessage.sentAt, zone);
  return (
    <Text variant="caption" color="muted">
      {day === today
        ? formatTime(lastMessage.sentAt, zone)
        : formatNearDay(day, today)}
    </Text>
  );
};

const previewOf = ({ id, lastMessage }: InboxEntry) => {
  if (!lastMessage) {
    return 'No messages yet';
  }

  const { sender, preview } = lastMessage;
  const oneLine = preview.replace(/\s+/g, ' ');
  return sender.id === id ? oneLine : `${firstNameOf(sender.name)}: ${oneLine}`;
};

const Preview = ({ entry }: Props) => {
  const colleague = useTypists(entry.id).find(({ id }) => id !== entry.id);

  return colleague ? (
    <Text variant="strong" color="accentInk">
      {firstNameOf(colleague.name)} is replying…
    </Text>
  ) : (
    <Text color={entry.waitingSince ? 'ink' : 'muted'} numberOfLines={2}>
      {previewOf(entry)}
    </Text>
  );
};

export const InboxRow = ({ entry }: Props) => {
  const navigation = useNavigation();
  const holderName = useHolderName(entry);
  const { id: memberId, name } = entry;

  return (
    <Touchable
      onPress={() => navigation.navigate('Thread', { memberId, name })}
    >
      <Row gap={12} style={styles.row}>
        <Avatar name={name} />
        <Column fill gap={2}>
          <SplitRow end={<When entry={entry} />}>
            <Text variant="label" numberOfLines={2}>
              {name}
              {holderName && (
                <Text variant="caption" color="muted">
                  {` · with ${holderName}`}
                </Text>
              )}
            </Text>
          </SplitRow>
          <Preview entry={entry} />
        </Column>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: 11 } });
