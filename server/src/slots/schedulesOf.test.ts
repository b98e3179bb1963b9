import { addDays } from '@andante/contract/time';
import fc from 'fast-check';
import { timeslottrStarts } from '../../../test/support/timeslottrStarts';
import { freeTimeOf } from './freeTimeOf';
import { schedulesOf } from './schedulesOf';
import { spanOfDays, toMinutes } from './wallClock';

const quarterHours = (min, max) =>
  fc.integer({ min, max }).map(count => count * 15);

const scenario = fc.record({
  zone: fc.constantFrom(
    'America/New_York',
    'America/Los_Angeles',
    'America/Phoenix',
    'Pacific/Guam',
  ),
  hours: fc.uniqueArray(
    fc.record({
      weekday: fc.constantFrom(5, 6, 7, 1),
      startMinute: quarterHours(24, 52),
      endMinute: quarterHours(56, 92),
    }),
    { selector: hours => hours.weekday, minLength: 2 },
  ),
  visits: fc.array(fc.tuple(quarterHours(0, 4 * 96), quarterHours(2, 4)), {
    minLength: 5,
    maxLength: 30,
  }),
  restMinutes: quarterHours(0, 2),
  durationMin: fc.constantFrom(20, 30, 45, 50, 60),
});

test.each([
  ['forward', '2027-03-12'],
  ['back', '2027-11-05'],
])('open slots agree with timeslottr when the clocks go %s', (_way, friday) => {
  fc.assert(
    fc.property(
      scenario,
      ({ zone, hours, visits, restMinutes, durationMin }) => {
        const calendar = {
          restMinutes,
          serviceIds: ['uti'],
          licensedStates: ['NY'],
          weekly: hours.map(each => ({ ...each, zone, locationId: null })),
          visits: visits.map(([offset, length]) => [
            toMinutes(friday) + offset,
            toMinutes(friday) + offset + length,
          ]),
          blocks: [],
          timeOff: [],
        };
        const period = spanOfDays(friday, addDays(friday, 3), zone);
        const wish = {
          serviceId: 'uti',
          durationMin,
          mode: 'virtual',
          state: 'NY',
          busy: [],
          periodIn: () => period,
        };

        const schedules = schedulesOf(
          [freeTimeOf(calendar, period)],
          wish,
          new Date(addDays(friday, -7)),
        );

        expect(schedules.flatMap(schedule => schedule.starts)).toEqual(
          timeslottrStarts(calendar, friday, 4, durationMin),
        );
      },
    ),
    { seed: 20270314, numRuns: 200 },
  );
});
