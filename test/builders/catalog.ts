import { serviceId, SERVICES } from '@andante/contract/services';
import type { Context } from '../../server/src/context';

export const ALDER_HOUSE = '00000000-0000-4000-8000-000000000001';
export const MILLPOND = '00000000-0000-4000-8000-000000000002';

/** Mental health visits take 60 minutes and all others 30. Each costs $90. */
export const insertCatalog = async ({ db }: Context) => {
  const chatHours = [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    startMinute: 8 * 60,
    endMinute: 18 * 60,
  }));

  await db
    .insertInto('clinic')
    .values({
      name: 'Andante',
      phone: '+15185550100',
      timezone: 'America/New_York',
      chatHours: JSON.stringify(chatHours),
    })
    .execute();
  await db
    .insertInto('services')
    .values(
      serviceId.options.map(id => ({
        id,
        category: SERVICES[id].category,
        durationMin: SERVICES[id].category === 'mental_health' ? 60 : 30,
        priceCents: 9000,
      })),
    )
    .execute();
  await db
    .insertInto('locations')
    .values([
      {
        id: ALDER_HOUSE,
        name: 'Alder House',
        addressText: '48 Alder Row, Fernhill, NY',
        timezone: 'America/New_York',
      },
      {
        id: MILLPOND,
        name: 'Millpond',
        addressText: '7 Millpond Way, Larkfield, CA',
        timezone: 'America/Los_Angeles',
      },
    ])
    .execute();
};
