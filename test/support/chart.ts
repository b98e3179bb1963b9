import { itemsOfPlan } from '@andante/contract/plan';
import { chartWriter, insertJournalEntries } from '../builders/chart';
import type { TestClinic } from './clinic';
import type { Person } from './person';

type EntryDetails = Parameters<typeof insertJournalEntries>[2];

/** Noa, who has a visit booked with Dr. Okafor, and ways to fill and read her chart. */
export const memberInCare = async (clinic: TestClinic) => {
  const { member, provider, visit } = await clinic.bookedVisit();
  const chart = `/charts/${member.id}`;
  const add = chartWriter(clinic.context, member.id, provider.id);

  return {
    member,
    provider,
    visit,
    chart,
    add,
    addEntries: (...entries: EntryDetails) =>
      insertJournalEntries(clinic.context, member.id, entries),

    /** Leila Haddad joins the care team. */
    addCounselor: async () => {
      const counselor = await clinic.provider({
        preferredName: 'Leila Haddad',
        shortName: 'Leila Haddad',
      });
      await clinic.bookedVisit({
        member,
        provider: counselor,
        serviceId: 'anxiety-depression',
        startsInHours: 72,
      });
      return {
        ...counselor,
        add: chartWriter(clinic.context, member.id, counselor.id),
      };
    },

    recordsSeenBy: async (person: Person) =>
      (await person.get(`${chart}/records`)).body,
    itemsSeenBy: async (person: Person) =>
      itemsOfPlan((await person.get(`${chart}/plan`)).body),
    journalSeenBy: async (person: Person) =>
      (await person.get(`${chart}/journal`)).body.items,
  };
};
