import { hasShortCheck } from '@andante/contract/guidance/routing';
import { addDays, dayIn } from '@andante/contract/time';
import {
  isFreeChangeFor,
  isProviderLate,
  isUpcoming,
  isWaiting,
  zoneOfVisit,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useDeviceZone, useIsOnline } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { useUser } from '../../../shared/hooks/useUser';
import { changeTerms } from '../../common/booking/bookingWords';
import { useBookAgain } from '../../common/booking/useBookAgain';
import { AskToMoveButton } from '../../common/visit/AskToMoveButton';
import { AskAboutVisitButton } from '../AskAboutVisitButton';
import { sameKindAs } from './sameKindAs';

/** The week of new times that is offered first has the visit in its middle. */
const DAYS_BEFORE_VISIT = 3;

/** A member who was left waiting keeps their way to a refund after the visit's time has passed. */
export const canBeChanged = (
  visit: Visit,
  now: Date,
  isMember: boolean,
): boolean =>
  isWaiting(visit) &&
  (!isMember || isUpcoming(visit, now) || isProviderLate(visit, now));

export const hasFeeToWaive = ({ status, payment }: Visit): boolean =>
  (status === 'cancelled' || status === 'no_show') &&
  payment?.status === 'succeeded';

export const ChangeActions = ({
  visit,
  onCancel,
}: {
  visit: Visit;
  onCancel(): void;
}) => {
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  const isOnline = useIsOnline();
  const zone = zoneOfVisit(visit, useDeviceZone());
  const isMember = user.role === 'member';

  const reschedule = () => {
    const search = sameKindAs(visit);
    const { id, name } = visit.member;

    navigation.navigate('Slots', {
      ...search,
      // A move skips the short check, whose answers may be why this visit is in person.
      inPersonOnly:
        visit.mode === 'in_person' && hasShortCheck(visit.service.id),
      from: addDays(dayIn(visit.start, zone), -DAYS_BEFORE_VISIT),
      forMember: isMember ? undefined : { id, name, state: search.state },
    });
  };

  return (
    <>
      <Text color="muted" centered>
        {isOnline ? changeTerms(visit, zone, now) : 'Changes need a connection'}
      </Text>
      <ButtonRow>
        {isMember && !isFreeChangeFor(user, visit, now) ? (
          <AskToMoveButton fill variant="outline" visit={visit} />
        ) : (
          <Button
            fill
            title="Reschedule"
            variant="outline"
            disabled={!isOnline}
            onPress={reschedule}
          />
        )}
        <Button
          fill
          title="Cancel visit"
          variant="danger"
          disabled={!isOnline}
          onPress={onCancel}
        />
      </ButtonRow>
    </>
  );
};

export const AfterVisitActions = ({ visit }: { visit: Visit }) => {
  const bookAgain = useBookAgain();

  return (
    <ButtonRow>
      <AskAboutVisitButton visit={visit} />
      <Button fill title="Book again" onPress={() => bookAgain(visit)} />
    </ButtonRow>
  );
};
