import { MAX_REASON_LENGTH, rescheduleInput } from '@andante/contract/booking';
import { minutesBetween } from '@andante/contract/time';
import {
  isAlreadyThere,
  isFreeChangeFor,
  zoneOfVisit,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Form } from 'react-final-form';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import {
  FormError,
  FormLeaveGuard,
  FormText,
} from '../../../components/fields/FormFields';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { Screen } from '../../../components/Screen';
import { useMoveVisit, useVisit } from '../../../network/visits';
import { useDeviceZone, useIsOnline } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { useUser } from '../../../shared/hooks/useUser';
import { hasCode, isRefusal } from '../../../utils/apiError';
import { formatMoment } from '../../../utils/dates';
import { formHandlers } from '../../../utils/forms';
import { formatPrice } from '../../../utils/words';
import type { ConfirmParams } from '../../common/booking/bookingParams';
import { AskToMoveButton } from '../../common/visit/AskToMoveButton';
import type { Booking } from '../BookingGate';
import { OpeningCard } from './OpeningCard';
import { RefundTerms } from './RefundTerms';
import { useConfirmExits } from './useConfirmExits';

const TITLE = 'Review the new time';
const waiverForm = rescheduleInput.pick({ waiveReason: true });

interface Props {
  booking: Booking;
  params: ConfirmParams;
}

const WhatChanges = ({ visit }: { visit: Visit }) => (
  <ListCard>
    <ListRow
      title="In place of"
      subtitle={`${formatMoment(visit.start, zoneOfVisit(visit, useDeviceZone()))}\nwith ${visit.provider.shortName}`}
      leading={<IconTile icon={CalendarClock} tint="neutral" />}
    />
    <ListRow
      title="No extra charge"
      subtitle={`The ${formatPrice(visit.priceCents)} moves with the visit`}
      leading={<IconTile icon={ReceiptText} />}
    />
  </ListCard>
);

const LateMoveTerms = () => (
  <>
    <Note icon={CircleAlert} tint="accent" title="Free changes have ended.">
      The moved visit stays non-refundable, unless you give a reason to waive
      that.
    </Note>
    <FormText
      name="waiveReason"
      label="Reason to waive"
      note="Optional"
      lines={2}
      limit={MAX_REASON_LENGTH}
    />
    <FormLeaveGuard />
  </>
);

const MoveForm = ({ visit, booking, params }: Props & { visit: Visit }) => {
  const { opening, forMember } = params;
  const isOnline = useIsOnline();
  const isFree = isFreeChangeFor(useUser(), visit, useNow());
  const exits = useConfirmExits(params);
  const move = useMoveVisit(visit.id);
  const isUnchanged = isAlreadyThere(visit, {
    ...opening,
    state: booking.state,
  });

  const handlers = formHandlers(waiverForm, waiver =>
    move.mutateAsync(
      { ...opening, ...waiver, state: booking.state },
      { onSuccess: exits.showBooked },
    ),
  );
  const wayOn = hasCode(move.error, 'too_late_to_move') ? (
    <AskToMoveButton visit={visit} />
  ) : (
    <Button title="Choose another time" onPress={exits.chooseAnotherTime} />
  );

  return (
    <Form {...handlers}>
      {({ handleSubmit, submitting }) => (
        <Screen
          header={
            <Header
              title={TITLE}
              subtitle={forMember && `For ${forMember.name}`}
            />
          }
          footer={
            <>
              <FormError />
              {isUnchanged && (
                <Note icon={CalendarClock}>
                  The visit is already booked for this time.
                </Note>
              )}
              {isUnchanged || isRefusal(move.error) ? (
                wayOn
              ) : (
                <Button
                  title={
                    isOnline ? 'Move to this time' : 'Moving needs a connection'
                  }
                  busy={submitting}
                  disabled={!isOnline}
                  onPress={handleSubmit}
                />
              )}
            </>
          }
        >
          <OpeningCard
            booking={booking}
            opening={opening}
            durationMin={minutesBetween(visit.start, visit.end)}
          />
          <WhatChanges visit={visit} />
          {forMember && !isFree ? (
            <LateMoveTerms />
          ) : (
            <RefundTerms booking={booking} opening={opening} />
          )}
        </Screen>
      )}
    </Form>
  );
};

/** A move takes no hold: the visit keeps its old time unless the server can give it the new one. */
export const MoveReview = ({
  visitId,
  ...props
}: Props & { visitId: string }) => {
  const query = useVisit(visitId);

  return query.data ? (
    <MoveForm visit={query.data} {...props} />
  ) : (
    <NotLoadedScreen title={TITLE} query={query} />
  );
};
