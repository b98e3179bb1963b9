import { MAX_TOPICS, type Topic } from '@andante/contract/topics';
import type { Visit } from '@andante/contract/visits';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { CheckMark } from '../../../components/Choices';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { Pinned } from '../../../components/textScale';
import { Touchable } from '../../../components/Touchable';
import { useTickTopic, useTopics } from '../../../network/topics';
import { useIsMember } from '../../../shared/hooks/useUser';
import { TOUCH_TARGET } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { AddTopicRow } from './AddTopicRow';

const PEEK_HEIGHT = 2 * TOUCH_TARGET;
const OPEN_SHARE_OF_SCREEN = 0.35;

const TopicRow = ({ topic, onToggle }: { topic: Topic; onToggle(): void }) => (
  <Touchable role="checkbox" aria-checked={topic.isTicked} onPress={onToggle}>
    <Row gap={12} style={useStyles().topic}>
      <CheckMark checked={topic.isTicked} />
      <Text
        fill
        variant={topic.isTicked ? 'body' : 'strong'}
        color={topic.isTicked ? 'muted' : 'ink'}
      >
        {topic.text}
      </Text>
    </Row>
  </Touchable>
);

/** The visit's topics above the controls, for either side to tick off. */
export const TopicsPanel = ({ visit }: { visit: Visit }) => {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const isMember = useIsMember();
  const topics = useTopics(visit.id);
  const tick = useTickTopic(visit.id);
  const [isOpen, setIsOpen] = useState(false);
  const maxHeight = isOpen ? height * OPEN_SHARE_OF_SCREEN : PEEK_HEIGHT;

  return (
    <View style={styles.panel}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row gap={12}>
          <Pinned>
            <Text variant="heading" fill numberOfLines={2}>
              {isMember ? 'Your' : `${visit.member.name}’s`} topics
            </Text>
            <Text color="muted">Take your time</Text>
          </Pinned>
          <Icon icon={isOpen ? ChevronDown : ChevronUp} />
        </Row>
      </Touchable>
      <ErrorNote error={tick.error} />
      <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
        <QueryState query={topics} compact>
          {list => (
            <>
              {list.map(topic => (
                <TopicRow
                  key={topic.id}
                  topic={topic}
                  onToggle={() =>
                    tick.mutate({ id: topic.id, isTicked: !topic.isTicked })
                  }
                />
              ))}
              {list.length === 0 && (
                <Text color="muted" style={styles.topic}>
                  Nothing is listed yet. Start anywhere.
                </Text>
              )}
              {isMember && list.length < MAX_TOPICS && (
                <AddTopicRow visit={visit} />
              )}
            </>
          )}
        </QueryState>
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  panel: {
    paddingTop: 10,
    paddingBottom: 4,
    paddingHorizontal: 20,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  topic: { paddingVertical: 6 },
}));
