import { MAX_TOPICS, type Topic } from '@andante/contract/topics';
import { isUpcoming } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { Column } from '../../../components/Layout';
import { NotLoaded } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useTopics } from '../../../network/topics';
import { useNow } from '../../../shared/hooks/useNow';
import { TopicList } from '../../common/preparation/TopicList';
import { TopicSheet } from '../../common/preparation/TopicSheet';

const ReadReceipt = ({ visit, topics }: { visit: Visit; topics: Topic[] }) => {
  const { shortName } = visit.provider;
  const readCount = topics.filter(topic => topic.isRead).length;

  if (readCount === 0) {
    return <Text color="muted">{shortName} will start with your list.</Text>;
  }
  return (
    <IconLine icon={CheckCheck} color="primaryInk">
      {readCount === topics.length
        ? `${shortName} has read your list.`
        : `${shortName} has read ${readCount} of your ${topics.length} topics.`}
    </IconLine>
  );
};

const EditableTopics = ({
  visit,
  topics,
}: {
  visit: Visit;
  topics: Topic[];
}) => {
  const [editing, setEditing] = useState<{ topic?: Topic } | null>(null);

  return (
    <Column gap={4}>
      <TopicList
        visit={visit}
        topics={topics}
        onEdit={topic => setEditing({ topic })}
      />
      {topics.length < MAX_TOPICS ? (
        <Button
          title={topics.length > 0 ? 'Add something else' : 'Add a topic'}
          variant="soft"
          icon={Plus}
          compact
          onPress={() => setEditing({})}
        />
      ) : (
        <Text color="muted">
          A visit has room for {MAX_TOPICS} topics, so each gets its time.
        </Text>
      )}
      {editing && (
        <TopicSheet
          visit={visit}
          topic={editing.topic}
          isFirst={editing.topic?.id === topics[0]?.id}
          onClose={() => setEditing(null)}
        />
      )}
    </Column>
  );
};

/** The member's agenda. Once the visit is over it is only read, and is left out if empty. */
export const TopicsCard = ({ visit }: { visit: Visit }) => {
  const query = useTopics(visit.id);
  const topics = query.data ?? [];

  if (!isUpcoming(visit, useNow())) {
    return (
      topics.length > 0 && (
        <Card>
          <Column gap={4}>
            <SectionHeader title="What I wanted to talk about" />
            <TopicList visit={visit} topics={topics} />
          </Column>
        </Card>
      )
    );
  }
  return (
    <Card>
      <Column gap={4}>
        <Column>
          <SectionHeader title="What I want to talk about" />
          <ReadReceipt visit={visit} topics={topics} />
        </Column>
        {query.data ? (
          <EditableTopics visit={visit} topics={topics} />
        ) : (
          <NotLoaded query={query} compact />
        )}
      </Column>
    </Card>
  );
};
