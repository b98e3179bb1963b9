import { dayIn, minutesBetween } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useWindowDimensions, View } from 'react-native';
import { bookedArt } from '../../assets/art/scenes';
import { DateArch } from '../../components/Arches';
import { Art } from '../../components/Art';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useVisit } from '../../network/visits';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useNow } from '../../shared/hooks/useNow';
import { useIsMember } from '../../shared/hooks/useUser';
import { themedStyles } from '../../styles/theme';
import { formatDay, formatTime, zoneAbbreviation } from '../../utils/dates';
import { formatPrice } from '../../utils/words';
import { changeTerms, howPaid } from '../common/booking/bookingWords';
import { useOpenTab } from '../common/useOpenTab';
import { RemindersLine } from './RemindersLine';

const ART_ASPECT = 390 / 210;

export type BookedParams = {
  visitId: string;
  wasMoved: boolean;
};

const BookedArt = () => {
  const styles = useStyles();
  const { width } = useWindowDimensions();

  return (
    <View style={styles.band}>
      <Art
        art={bookedArt}
        width={width}
        height={width / ART_ASPECT}
        fit="xMidYMax slice"
        style={styles.art}
      />
    </View>
  );
};

const BookedCard = ({
  visit,
  isMember,
}: {
  visit: Visit;
  isMember: boolean;
}) => {
  const now = useNow();
  const zone = zoneOfVisit(visit, useDeviceZone());
  const { start, service, provider, location, payment } = visit;
  const day = dayIn(start, zone);

  return (
    <Card>
      <Row gap={12}>
        <DateArch day={day} tint={service.category} />
        <Column fill>
          <Text variant="label">
            {formatDay(day, 'dddd')}, {formatTime(start, zone)}{' '}
            {zoneAbbreviation(start, zone)}
          </Text>
          <Text color="muted">
            {service.name} with {provider.shortName}
          </Text>
          <Text color="muted">
            {location
              ? `${location.name}, ${location.addressText}`
              : 'Virtual, here in the app'}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Column gap={8}>
        {isMember && <RemindersLine visit={visit} />}
        {payment && (
          <IconLine icon={ReceiptText}>
            {howPaid(payment)} · {formatPrice(payment.amountCents)}
          </IconLine>
        )}
        <IconLine icon={ShieldCheck}>{changeTerms(visit, zone, now)}</IconLine>
      </Column>
    </Card>
  );
};

const MemberActions = ({ visitId, wasMoved }: BookedParams) => {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openVisits = () => openTab({ screen: 'Visits' });

  if (wasMoved) {
    return <Button title="Go to my visits" onPress={openVisits} />;
  }
  return (
    <>
      <Button
        title="Add what I want to talk about"
        onPress={() => {
          openVisits();
          navigation.navigate('Topics', { visitId });
        }}
      />
      <Button
        title="Go to my visits"
        variant="text"
        compact
        onPress={openVisits}
      />
    </>
  );
};

const wordsFor = (
  { member, start, end }: Visit,
  wasMoved: boolean,
  isMember: boolean,
) =>
  isMember
    ? {
        title: wasMoved
          ? 'Your visit has moved'
          : `You’re booked, ${member.name}`,
        message: `These ${minutesBetween(start, end)} minutes are all yours.`,
      }
    : {
        title: wasMoved ? 'The visit has moved' : `${member.name} is booked`,
        message: `We’ve told ${member.name} in the chat.`,
      };

export const BookedScreen = ({
  route: { params },
}: StaticScreenProps<BookedParams>) => {
  const navigation = useNavigation();
  const query = useVisit(params.visitId);
  const isMember = useIsMember();

  return (
    <Screen
      hero={<BookedArt />}
      footer={
        isMember ? (
          <MemberActions {...params} />
        ) : (
          <Button title="Done" onPress={navigation.goBack} />
        )
      }
    >
      <QueryState query={query} compact>
        {visit => {
          const { title, message } = wordsFor(visit, params.wasMoved, isMember);
          return (
            <>
              <Column gap={6}>
                <Text variant="title" centered>
                  {title}
                </Text>
                <Text color="muted" centered>
                  {message}
                </Text>
              </Column>
              <BookedCard visit={visit} isMember={isMember} />
              {isMember && !params.wasMoved && (
                <Note
                  icon={ListChecks}
                  tint="accent"
                  title="Anything on your mind?"
                >
                  Jot it down now or later. {visit.provider.shortName} will
                  start with your list.
                </Note>
              )}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  band: { backgroundColor: colors.band },
  // Covers the hairline of band that rounding can leave under the drawing.
  art: { marginBottom: -1 },
}));
