import type { SavedReply } from '@andante/contract/inbox';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { Row } from '../../../../components/Layout';
import { QueryState } from '../../../../components/QueryState';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useSavedReplies } from '../../../../network/inbox';

interface Props {
  onChoose(text: string): void;
  onClose(): void;
}

export const SavedRepliesSheet = ({ onChoose, onClose }: Props) => {
  const navigation = useNavigation();
  const replies = useSavedReplies();

  const choose = (reply: SavedReply) => {
    onClose();
    onChoose(reply.text);
  };

  const edit = (reply?: SavedReply) => {
    onClose();
    navigation.navigate('SavedReply', { reply });
  };

  const renderReply = (reply: SavedReply) => (
    <Row key={reply.id} gap={0}>
      <Touchable onPress={() => choose(reply)} style={styles.reply}>
        <Text variant="label">{reply.title}</Text>
        <Text color="muted" numberOfLines={2}>
          {reply.text}
        </Text>
      </Touchable>
      <IconButton
        icon={Pencil}
        label={`Edit ${reply.title}`}
        onPress={() => edit(reply)}
      />
    </Row>
  );

  return (
    <Sheet
      title="Saved replies"
      subtitle="You can change the words before sending."
      onClose={onClose}
      footer={
        <Button
          title="New saved reply"
          icon={Plus}
          variant="soft"
          onPress={edit}
        />
      }
    >
      <QueryState query={replies} compact>
        {saved =>
          saved.length > 0 ? (
            <ListCard>{saved.map(renderReply)}</ListCard>
          ) : (
            <Text variant="reading">
              None yet. Save the answers that your team gives most often.
            </Text>
          )
        }
      </QueryState>
    </Sheet>
  );
};

const styles = StyleSheet.create({ reply: { flex: 1, paddingVertical: 10 } });
