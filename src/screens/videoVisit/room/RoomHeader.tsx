import type { Visit } from '@andante/contract/visits';
import Ear from 'lucide-react-native/icons/ear';
import Lock from 'lucide-react-native/icons/lock';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useServices } from '../../../shared/services/services';
import { formatTime } from '../../../utils/dates';
import { useOtherPerson } from '../useOtherPerson';

const SpeakerButton = () => {
  const { calls } = useServices();
  const [isOn, setIsOn] = useState(true);

  return (
    <IconButton
      icon={isOn ? Volume2 : Ear}
      label={isOn ? 'Turn speaker off' : 'Turn speaker on'}
      color="ink"
      ground="neutral"
      onPress={() => {
        calls.setSpeaker(!isOn);
        setIsOn(!isOn);
      }}
    />
  );
};

interface Props {
  visit: Visit;
  isTogether: boolean;
  isReconnecting: boolean;
}

export const RoomHeader = ({ visit, isTogether, isReconnecting }: Props) => {
  const person = useOtherPerson(visit);
  const time = formatTime(visit.start, useDeviceZone());
  const subtitle = isTogether
    ? visit.service.name
    : `${visit.service.name} · ${time}`;

  return (
    <Row style={styles.header}>
      <Column fill>
        <AnnouncedText variant="subhead" role="heading" numberOfLines={2}>
          {isTogether ? person.name : 'Waiting room'}
        </AnnouncedText>
        <AnnouncedText
          color={isReconnecting ? 'accentInk' : 'muted'}
          numberOfLines={2}
        >
          {isReconnecting ? 'Reconnecting…' : subtitle}
        </AnnouncedText>
      </Column>
      <Tag title="Private" icon={Lock} />
      <SpeakerButton />
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingVertical: 6,
    paddingLeft: 16,
    paddingRight: 12,
  },
});
