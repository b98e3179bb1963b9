import type { Visit } from '@andante/contract/visits';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TopicSheet } from '../../common/preparation/TopicSheet';

export const AddTopicRow = ({ visit }: { visit: Visit }) => {
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsAdding(true)}>
        <Row gap={12}>
          <Icon icon={Plus} size={24} color="primaryInk" />
          <Text variant="strong" color="primaryInk">
            Add a topic
          </Text>
        </Row>
      </Touchable>
      {isAdding && (
        <TopicSheet visit={visit} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
};
