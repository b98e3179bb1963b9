import {
  type HoursDetails,
  insertWeeklyHours,
} from '../../test/builders/hours';
import type { Sample, SampleName } from './sample';

export const seedHours = async ({
  context,
  db,
  at,
  idOf,
  locationId,
}: Sample) => {
  const alder = await locationId('Alder House');
  const millpond = await locationId('Millpond');

  const hours: [SampleName, HoursDetails][] = [
    ['okafor', { weekdays: [1, 5], from: 9, to: 12 }],
    ['okafor', { weekdays: [1, 2, 4], from: 13, to: 17 }],
    ['okafor', { weekdays: [2, 4], from: 9, to: 12, locationId: alder }],
    ['okafor', { weekdays: [3], from: 13, to: 17, locationId: alder }],
    ['reyes', { weekdays: [1, 2, 5], from: 13, to: 18, locationId: alder }],
    ['reyes', { weekdays: [3, 4], from: 15, to: 21 }],
    ['reyes', { weekdays: [6, 7], from: 10, to: 14 }],
    ['lindqvist', { weekdays: [1, 3], from: 9, to: 15, locationId: millpond }],
    ['lindqvist', { weekdays: [2, 5], from: 12, to: 16 }],
    ['tran', { weekdays: [2, 4, 6], from: 9, to: 13, locationId: millpond }],
    ['tran', { weekdays: [1, 3, 5], from: 14, to: 19 }],
    ['haddad', { weekdays: [1, 2, 4], from: 12, to: 19 }],
    ['haddad', { weekdays: [3, 5], from: 10, to: 16, locationId: alder }],
    ['brooks', { weekdays: [2, 3, 5], from: 9, to: 15 }],
    ['brooks', { weekdays: [4], from: 10, to: 16, locationId: millpond }],
    ['navarro', { weekdays: [1, 3, 6], from: 9, to: 13 }],
    ['navarro', { weekdays: [4], from: 12, to: 17, locationId: alder }],
    ['adeyemi', { weekdays: [2, 4], from: 16, to: 20 }],
    ['adeyemi', { weekdays: [1, 5], from: 8, to: 13, locationId: alder }],
  ];

  for (const [name, details] of hours) {
    await insertWeeklyHours(context, await idOf(name), details);
  }

  await db
    .insertInto('timeOff')
    .values({
      providerId: await idOf('okafor'),
      startsAt: at(25, '00:00'),
      endsAt: at(30, '00:00'),
    })
    .execute();
};
