import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { type IconShape, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import {
  useCoordinatorFirstName,
  useUnreadMessageCount,
} from '../../network/chat';
import { useOpenActionItemCount } from '../../network/plan';
import type { Tint } from '../../styles/colors';
import { useOpenChat, useOpenTab } from '../common/useOpenTab';

// On a narrow phone, or with large text, each tile takes a line of its own.
const LEAST_WIDTH = 155;

interface Props {
  icon: IconShape;
  tint: Tint;
  title: string;
  subtitle: string;
  onPress(): void;
}

const Tile = ({ icon, tint, title, subtitle, onPress }: Props) => {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      label={`${title}. ${subtitle}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis: LEAST_WIDTH * fontScale }]}
    >
      <Row gap={10}>
        <IconTile icon={icon} tint={tint} />
        <Column fill>
          <Text variant="label">{title}</Text>
          <Text color="muted">{subtitle}</Text>
        </Column>
      </Row>
    </Card>
  );
};

const ChatTile = () => {
  const openChat = useOpenChat();
  const unread = useUnreadMessageCount();
  const who = useCoordinatorFirstName() ?? 'us';

  return (
    <Tile
      icon={MessageCircle}
      tint={unread ? 'accent' : 'primary'}
      title={unread ? `${unread} unread` : 'Questions?'}
      subtitle={unread ? `From ${who}` : `Ask ${who}`}
      onPress={openChat}
    />
  );
};

const PlanTile = () => {
  const openTab = useOpenTab();
  const open = useOpenActionItemCount();
  const whenNoneOpen = open === 0 ? 'Nothing to do' : 'Your steps';

  return (
    <Tile
      icon={CircleCheck}
      tint="success"
      title={open ? `${open} to do` : 'Care Plan'}
      subtitle={open ? 'In Care Plan' : whenNoneOpen}
      onPress={() =>
        openTab({ screen: 'MyHealth', params: { section: 'plan' } })
      }
    />
  );
};

export const HomeTiles = () => (
  <Row gap={10} align="stretch" wrap>
    <ChatTile />
    <PlanTile />
  </Row>
);

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%', padding: 12 },
});
