import type { Topic } from '@andante/contract/topics';
import type { Visit } from '@andante/contract/visits';
import Pencil from 'lucide-react-native/icons/pencil';
import { Divided } from '../../../components/Card';
import { CheckboxRow } from '../../../components/Choices';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ErrorNote } from '../../../components/Note';
import { NumberMark } from '../../../components/Points';
import { useTickTopic } from '../../../network/topics';

interface Props {
  visit: Visit;
  topics: Topic[];
  /** Left out where the topics can't be reworded. */
  onEdit?(topic: Topic): void;
}

const contentOf = (topic: Topic) => ({
  title: topic.text,
  subtitle: topic.isCarriedOver ? 'From last time' : null,
});

/** Numbered topics, which become a checklist while the visit is in progress. */
export const TopicList = ({ visit, topics, onEdit }: Props) => {
  const tick = useTickTopic(visit.id);

  const renderTickable = (topic: Topic) => (
    <Row key={topic.id} gap={0}>
      <Column fill>
        <CheckboxRow
          {...contentOf(topic)}
          checked={topic.isTicked}
          onChange={isTicked => tick.mutate({ id: topic.id, isTicked })}
        />
      </Column>
      {onEdit && (
        <IconButton
          icon={Pencil}
          label={`Edit ${topic.text}`}
          onPress={() => onEdit(topic)}
        />
      )}
    </Row>
  );

  const renderNumbered = (topic: Topic, index: number) => (
    <ListRow
      key={topic.id}
      {...contentOf(topic)}
      leading={<NumberMark number={index + 1} />}
      {...(onEdit && {
        label: `Edit ${topic.text}`,
        trailing: <Icon icon={Pencil} />,
        onPress: () => onEdit(topic),
      })}
    />
  );

  return (
    <Column>
      <Divided>
        {topics.map(
          visit.status === 'in_progress' ? renderTickable : renderNumbered,
        )}
      </Divided>
      <ErrorNote error={tick.error} />
    </Column>
  );
};
