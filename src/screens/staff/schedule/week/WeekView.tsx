import type { Shift, Week } from '@andante/contract/schedule';
import { addDays, startOfDay, weekdayOf } from '@andante/contract/time';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sprout from 'lucide-react-native/icons/sprout';
import { type ReactNode, useState } from 'react';
import { ListCard } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Column } from '../../../../components/Layout';
import { Note } from '../../../../components/Note';
import { QueryState } from '../../../../components/QueryState';
import { Screen } from '../../../../components/Screen';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useWeek } from '../../../../network/schedule';
import { useToday } from '../../../../shared/hooks/useNow';
import { formatDayRange, zoneName } from '../../../../utils/dates';
import { countOf } from '../../../../utils/words';
import { DateStepper } from '../DateStepper';
import { ScheduleHeader } from '../ScheduleHeader';
import { BriefRow } from '../VisitRow';
import { AddButtons } from './AddButtons';
import { DayHoursSheet } from './DayHoursSheet';
import { RestRow } from './RestRow';
import { TimeOffList } from './TimeOffList';
import { WeekGrid } from './WeekGrid';

const mondayOf = (day: string) => addDays(day, 1 - weekdayOf(day));

const OutsideHours = ({ visits }: { visits: Visit[] }) =>
  visits.length > 0 && (
    <>
      <Column gap={2}>
        <SectionHeader title="Booked outside your hours" />
        <Text color="muted">
          Keep each one, cancel it, or ask a coordinator to move it.
        </Text>
      </Column>
      <ListCard>
        {visits.map(visit => (
          <BriefRow
            key={visit.id}
            visit={visit}
            showsDay
            trailing={<Icon icon={ChevronRight} />}
          />
        ))}
      </ListCard>
    </>
  );

const WeekContent = ({ week, monday }: { week: Week; monday: string }) => {
  const navigation = useNavigation();
  const today = useToday(week.zone);
  const [openDay, setOpenDay] = useState<string | null>(null);
  const { zone, locations } = week;
  const day = openDay ?? (monday > today ? monday : today);

  const openHours = (shift?: Shift) => {
    setOpenDay(null);
    navigation.navigate('Hours', { zone, locations, day, shift });
  };
  const openTimeOff = () => {
    setOpenDay(null);
    navigation.navigate('TimeOff', { zone, day: day > today ? day : today });
  };
  const add = { onAddHours: () => openHours(), onAddTimeOff: openTimeOff };

  return (
    <>
      {week.shifts.length === 0 && (
        <Note icon={Sprout} title="No hours this week">
          Tap a day to add some, so that members can book you.
        </Note>
      )}
      <WeekGrid
        week={week}
        monday={monday}
        onOpenDay={setOpenDay}
        onOpenShift={openHours}
      />
      <AddButtons {...add} />
      <RestRow minutes={week.restMinutes} />
      <OutsideHours visits={week.outsideHours} />
      <TimeOffList week={week} />
      {openDay && (
        <DayHoursSheet
          {...add}
          week={week}
          day={openDay}
          onOpenShift={openHours}
          onClose={() => setOpenDay(null)}
        />
      )}
    </>
  );
};

export const WeekView = ({ tabs }: { tabs: ReactNode }) => {
  const today = useToday();
  const [monday, setMonday] = useState(mondayOf(today));
  const query = useWeek(monday);
  const week = query.data;

  return (
    <Screen
      queries={[query]}
      hero={
        <ScheduleHeader
          title="Your week"
          summary={week && countOf(week.bookableMinutes / 60, 'bookable hour')}
        />
      }
    >
      {tabs}
      <DateStepper
        title={formatDayRange(monday, addDays(monday, 6))}
        note={week && zoneName(startOfDay(monday, week.zone), week.zone)}
        step="week"
        day={monday}
        onChange={day => setMonday(mondayOf(day))}
      />
      <QueryState query={query}>
        {loaded => <WeekContent week={loaded} monday={monday} />}
      </QueryState>
    </Screen>
  );
};
