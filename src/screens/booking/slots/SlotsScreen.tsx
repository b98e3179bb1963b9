import {
  type Opening,
  slotInstant,
  type SlotQuery,
} from '@andante/contract/booking';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useSlots } from '../../../network/booking';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { formatPrice } from '../../../utils/words';
import type { SlotsParams } from '../../common/booking/bookingParams';
import { type Booking, BookingGate } from '../BookingGate';
import { ChosenTime } from './ChosenTime';
import { DayStrip } from './DayStrip';
import { FilterChips } from './FilterChips';
import { type Filters, firstFilters, modesFor, reconcile } from './filters';
import { LaterDates } from './LaterDates';
import { NoOpenings } from './NoOpenings';
import {
  type Choice,
  fromDay,
  keyOf,
  type Schedule,
  toSchedules,
} from './openDays';
import { ProviderCards } from './ProviderCards';
import { ZoneLine } from './ZoneLine';

const titleOf = ({ movingVisitId, forMember }: SlotsParams) => {
  const title = movingVisitId ? 'Choose a new time' : 'Choose a time';
  return forMember ? `${title} for ${forMember.name}` : title;
};

const soonestOf = ([first]: Schedule[]): Choice | null =>
  first ? { key: keyOf(first), start: first.days[0].starts[0] } : null;

const SlotSearch = ({
  booking,
  params,
}: {
  booking: Booking;
  params: SlotsParams;
}) => {
  const navigation = useNavigation();
  const zone = useDeviceZone();
  const today = useToday();
  const { catalog, service } = booking;
  const [filters, setFilters] = useState(() =>
    firstFilters(booking, params, { today, zone }),
  );
  const [tappedDay, setTappedDay] = useState<string | null>(null);
  const [tappedTime, setTappedTime] = useState<Choice | null>(null);

  const search: SlotQuery = {
    ...filters,
    serviceId: service.id,
    zone,
    memberId: params.forMember?.id,
    movingVisitId: params.movingVisitId,
  };
  const slots = useSlots(search);
  const schedules = useMemo(
    () => (slots.data ? toSchedules(slots.data, catalog, filters, zone) : []),
    [slots.data, catalog, filters, zone],
  );

  const openDays = schedules
    .flatMap(({ days }) => days.map(({ day }) => day))
    .sort();
  const firstDay =
    openDays.find(day => day === tappedDay) ?? openDays[0] ?? filters.from;
  const shown = fromDay(schedules, firstDay);
  const choice =
    tappedTime ?? (params.choosesSoonest ? soonestOf(shown) : null);
  // A refresh can take the chosen time away.
  const chosenSchedule = schedules.find(
    schedule =>
      keyOf(schedule) === choice?.key &&
      schedule.days.some(({ starts }) => starts.includes(choice.start)),
  );

  const changeFilters = (change: Partial<Filters>) => {
    setFilters(reconcile(booking, { ...filters, ...change }));
    setTappedDay(null);
  };
  const review = (opening: Opening) =>
    navigation.navigate('Confirm', {
      ...params,
      state: filters.state,
      opening,
    });
  const cost = params.movingVisitId
    ? 'No extra charge'
    : formatPrice(service.priceCents);

  return (
    <Screen
      queries={[slots]}
      header={
        <Header
          title={titleOf(params)}
          subtitle={`${service.name} · ${service.durationMin} min · ${cost}`}
        />
      }
      footer={
        choice &&
        chosenSchedule && (
          <ChosenTime
            schedule={chosenSchedule}
            start={slotInstant(choice.start)}
            onContinue={review}
          />
        )
      }
    >
      <FilterChips
        booking={booking}
        modes={modesFor(booking, params)}
        filters={filters}
        onChange={changeFilters}
      />
      <QueryState query={slots}>
        {({ nextOpening }) => (
          <>
            <DayStrip
              range={filters}
              openDays={openDays}
              chosenDay={firstDay}
              onChoose={setTappedDay}
            />
            {schedules.length === 0 ? (
              <NoOpenings
                booking={booking}
                modes={modesFor(booking, params)}
                search={search}
                nextOpening={nextOpening}
                onChange={changeFilters}
              />
            ) : (
              <>
                <ZoneLine schedules={schedules} day={firstDay} />
                <ProviderCards
                  catalog={catalog}
                  schedules={shown}
                  namesPlace={!filters.locationId}
                  choice={choice}
                  onChoose={setTappedTime}
                />
                <LaterDates range={filters} onChange={changeFilters} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export const SlotsScreen = ({
  route: { params },
}: StaticScreenProps<SlotsParams>) => (
  <BookingGate title={titleOf(params)} params={params}>
    {booking => (
      <SlotSearch
        key={JSON.stringify(params)}
        booking={booking}
        params={params}
      />
    )}
  </BookingGate>
);
