import { isWaiting } from '@andante/contract/visitRules';
import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pill from 'lucide-react-native/icons/pill';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { QueryState } from '../../../../components/QueryState';
import { Screen } from '../../../../components/Screen';
import { Tag } from '../../../../components/Tag';
import { useWaitingVisitIds } from '../../../../network/calls';
import { useOwnPractice } from '../../../../network/catalog';
import { useRefillsToDecideCount } from '../../../../network/refills';
import { useDay } from '../../../../network/schedule';
import { useDeviceZone } from '../../../../shared/hooks/useDevice';
import { useToday } from '../../../../shared/hooks/useNow';
import { formatDay, formatNearDay } from '../../../../utils/dates';
import { countOf } from '../../../../utils/words';
import { UnfinishedSummaries } from '../../visit/UnfinishedSummaries';
import { DateStepper } from '../DateStepper';
import { ScheduleHeader } from '../ScheduleHeader';
import { CancelDaySheet } from './CancelDaySheet';
import { DayVisits } from './DayVisits';

/** A waiting refill is named here because its row is below the day's visits. */
const describeDay = (visits: number, refills: number, isToday: boolean) => {
  const visitCount = countOf(visits, 'visit');
  if (!isToday) {
    return visitCount;
  }
  return refills > 0
    ? `${visitCount}, ${countOf(refills, 'refill')}`
    : `${visitCount} today`;
};

interface Props {
  tabs: ReactNode;
  /** Null for today. */
  chosenDay: string | null;
  onChooseDay(day: string | null): void;
}

export const DayView = ({ tabs, chosenDay, onChooseDay }: Props) => {
  const navigation = useNavigation();
  const zone = useDeviceZone();
  const today = useToday();
  const day = chosenDay ?? today;
  const query = useDay({ day, zone });
  const inWaitingRoom = useWaitingVisitIds();
  const refills = useRefillsToDecideCount() ?? 0;
  const prescribes = useOwnPractice()?.prescribes;
  const [isCancelling, setIsCancelling] = useState(false);

  const isToday = day === today;
  const standing = query.data?.filter(visit => visit.status !== 'cancelled');
  const notBegun = standing?.filter(isWaiting) ?? [];

  return (
    <Screen
      queries={[query]}
      hero={
        <ScheduleHeader
          title={formatDay(day, 'dddd, MMM D')}
          summary={standing && describeDay(standing.length, refills, isToday)}
        />
      }
    >
      {tabs}
      <DateStepper
        title={formatNearDay(day, today)}
        step="day"
        day={day}
        onChange={chosen => onChooseDay(chosen === today ? null : chosen)}
      />
      <QueryState query={query}>
        {visits => (
          <DayVisits
            visits={visits}
            inWaitingRoom={inWaitingRoom}
            isToday={isToday}
          />
        )}
      </QueryState>
      {isToday && <UnfinishedSummaries />}
      <ListCard>
        {(prescribes || refills > 0) && (
          <ListRow
            icon={Pill}
            title="Refill requests"
            trailing={
              refills > 0 ? (
                <Tag title={`${refills} to decide`} tint="accent" />
              ) : undefined
            }
            onPress={() => navigation.navigate('RefillQueue')}
          />
        )}
        <ListRow
          icon={UsersRound}
          title="Your members"
          onPress={() => navigation.navigate('Members')}
        />
        {day >= today && notBegun.length > 0 && (
          <ListRow
            icon={CalendarX}
            title="Cancel this day"
            danger
            onPress={() => setIsCancelling(true)}
          />
        )}
      </ListCard>
      {isCancelling && (
        <CancelDaySheet
          day={day}
          zone={zone}
          visits={notBegun}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
};
