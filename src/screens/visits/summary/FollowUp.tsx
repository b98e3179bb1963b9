import {
  type AfterVisit,
  bookingOpensOn,
  firstDayToOffer,
  followUpDay,
} from '@andante/contract/summaries';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { Button } from '../../../components/Button';
import { IconLine } from '../../../components/IconLine';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { formatFullDay } from '../../../utils/dates';
import { useStartBooking } from '../../common/booking/useStartBooking';
import {
  FollowUpAdvice,
  FollowUpCard,
} from '../../common/preparation/SummaryParts';
import { useVisitDay } from '../../common/visit/useVisitDay';

/** The follow-up that is booked, or else the one that the provider advised. */
export const FollowUp = ({ visit, summary, bookedFollowUp }: AfterVisit) => {
  const { dayOf, nameDay } = useVisitDay();
  const today = useToday();

  if (bookedFollowUp) {
    return (
      <FollowUpCard day={dayOf(bookedFollowUp)} title="Follow-up booked">
        {nameDay(bookedFollowUp)} with {bookedFollowUp.provider.shortName}
      </FollowUpCard>
    );
  }
  if (!summary?.followUpWeeks) {
    return null;
  }

  const day = followUpDay(dayOf(visit), summary.followUpWeeks);
  return (
    <>
      <FollowUpAdvice
        day={day}
        weeks={summary.followUpWeeks}
        reason={summary.followUpReason}
      />
      {bookingOpensOn(day) > today && (
        <IconLine icon={Calendar}>
          Times for then open on {formatFullDay(bookingOpensOn(day))}. You’re
          welcome to book sooner.
        </IconLine>
      )}
    </>
  );
};

export const FollowUpButton = ({
  visit,
  summary,
  bookedFollowUp,
}: AfterVisit) => {
  const navigation = useNavigation();
  const startBooking = useStartBooking();
  const isOnline = useIsOnline();
  const { dayOf } = useVisitDay();
  const today = useToday();

  if (bookedFollowUp) {
    return (
      <Button
        title="See follow-up"
        fill
        onPress={() =>
          navigation.navigate('Visit', { visitId: bookedFollowUp.id })
        }
      />
    );
  }

  const dueDay = followUpDay(dayOf(visit), summary?.followUpWeeks ?? 0);
  return (
    <Button
      title="Book follow-up"
      fill
      disabled={!isOnline}
      onPress={() =>
        startBooking({
          serviceId: visit.service.id,
          providerId: visit.provider.id,
          mode: visit.mode,
          locationId: visit.location?.id,
          from: firstDayToOffer(dueDay, today),
          followUpOf: visit.id,
        })
      }
    />
  );
};
