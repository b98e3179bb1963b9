import { STATE_NAMES } from '@andante/contract/states';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { IconLine } from '../../../components/IconLine';
import { Intro } from '../../../components/Intro';
import { Note } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { countOf } from '../../../utils/words';
import { useOpenChat } from '../../common/useOpenTab';
import { VisitLine } from '../VisitLine';

/** Follows a saved profile whose new state some booked providers aren't licensed in. */
export const FlaggedVisits = ({
  state,
  visits,
}: {
  state: string;
  visits: Visit[];
}) => {
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const stateName = STATE_NAMES[state];

  return (
    <Screen
      header={<Header title="Profile saved" closes />}
      footer={
        <>
          <Button
            title="Message my coordinator"
            onPress={() =>
              openChat(
                `I’m in ${stateName} now. Could you help with what I have booked? `,
              )
            }
          />
          <Button
            title="Not now"
            variant="text"
            compact
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Intro
        title={`${countOf(visits.length, 'visit needs', 'visits need')} a look`}
        message={`For a virtual visit, your provider must be licensed where you are. ${visits.length === 1 ? 'This one' : 'These'} can’t go ahead in ${stateName}.`}
      />
      <ListCard>
        {visits.map(visit => (
          <VisitLine
            key={visit.id}
            visit={visit}
            onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
          />
        ))}
      </ListCard>
      <Note icon={ShieldCheck} title="Nothing has been cancelled">
        Your coordinator can find another provider or refund you, at no cost.
      </Note>
      <IconLine icon={MapPin}>
        Not in {stateName} on the day? Tell us where you are when you join.
      </IconLine>
    </Screen>
  );
};
