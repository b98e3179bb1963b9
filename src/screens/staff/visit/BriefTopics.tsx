import type { Topic } from '@andante/contract/topics';
import { isUpcoming } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect } from 'react';
import { Card } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useMarkTopicsRead } from '../../../network/topics';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { useIsInView } from '../../../shared/hooks/useIsInView';
import { useNow } from '../../../shared/hooks/useNow';
import { TopicList } from '../../common/preparation/TopicList';

/** Topics count as read only while they are on a screen that the provider is looking at. */
const useReadReceipt = (visitId: string, topics: Topic[]) => {
  const { mutate: markRead } = useMarkTopicsRead(visitId);
  const isInView = useIsInView();
  const canMark = useIsOnline() && isInView;

  useEffect(() => {
    if (canMark && topics.some(topic => !topic.isRead)) {
      markRead(topics.map(topic => topic.text));
    }
  }, [canMark, topics, markRead]);
};

export const BriefTopics = ({
  visit,
  topics,
}: {
  visit: Visit;
  topics: Topic[];
}) => {
  const { name } = visit.member;
  const isOpen = isUpcoming(visit, useNow());
  const isRead = topics.length > 0 && topics.every(topic => topic.isRead);
  useReadReceipt(visit.id, topics);

  return (
    <Card>
      <Column gap={4}>
        <SectionHeader title={`${name} wants to talk about`} />
        {isOpen && isRead && (
          <IconLine icon={CheckCheck} color="primaryInk">
            {name} can see that you’ve read this.
          </IconLine>
        )}
        {topics.length > 0 ? (
          <TopicList visit={visit} topics={topics} />
        ) : (
          <Text color="muted">
            Nothing is listed.
            {isOpen && ' Start by asking what’s on their mind.'}
          </Text>
        )}
      </Column>
    </Card>
  );
};
