import { randomUUID } from 'node:crypto';
import {
  type HoldInput,
  slotInstant,
  type Slots,
} from '@andante/contract/booking';
import moment from 'moment-timezone';
import type { Person } from './person';

const NEW_YORK = 'America/New_York';
export const TOMORROW = '2027-01-08';
export const FRIDAY_MORNINGS = { weekdays: [5], from: 9, to: 12 };

/** An open time, as a screen names it. */
export const TEN_TOMORROW = 'Tomorrow at 10:00 AM with Dr. Okafor';

type Payer = Person & { card: { id: string } };
type WithId = { id: string };

/** A New York time, tomorrow unless a day is given. */
export const at = (time: string, day = TOMORROW) =>
  moment.tz(`${day} ${time}`, NEW_YORK).toISOString();

export const SEARCH = {
  serviceId: 'birth-control',
  mode: 'virtual',
  state: 'NY',
  from: TOMORROW,
  to: TOMORROW,
  zone: NEW_YORK,
};

/** Every start that a search offers. */
export const openStarts = async (
  member: Person,
  filters: Record<string, string> = {},
) => {
  const slots: Slots = (await member.get('/slots', { ...SEARCH, ...filters }))
    .body;
  return slots.schedules.flatMap(schedule => schedule.starts.map(slotInstant));
};

export const hold = (
  member: Person,
  provider: WithId,
  start: string,
  details: Partial<HoldInput> = {},
) =>
  member.post('/holds', {
    clientKey: randomUUID(),
    serviceId: 'birth-control',
    providerId: provider.id,
    mode: 'virtual',
    state: 'NY',
    start,
    ...details,
  });

export const pay = (member: Payer, held: WithId) =>
  member.post(`/holds/${held.id}/pay`, { paymentMethodId: member.card.id });

/** Holds and pays through the API, and gives the booked visit. */
export const book = async (
  member: Payer,
  provider: WithId,
  start: string,
  details?: Partial<HoldInput>,
) => {
  const held = await hold(member, provider, start, details);
  return (await pay(member, held.body)).body.visit;
};

export const cancel = (person: Person, visit: WithId, details = {}) =>
  person.post(`/appointments/${visit.id}/cancel`, details);

export const move = (
  person: Person,
  visit: WithId,
  provider: WithId,
  start: string,
  details = {},
) =>
  person.post(`/appointments/${visit.id}/reschedule`, {
    providerId: provider.id,
    mode: 'virtual',
    state: 'NY',
    start,
    ...details,
  });
