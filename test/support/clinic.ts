import { addHours } from '@andante/contract/time';
import { sweepPayments } from '../../server/src/payments/sweep';
import { type HoursDetails, insertWeeklyHours } from '../builders/hours';
import {
  insertMember,
  insertProvider,
  insertUser,
  type ProviderDetails,
  type UserDetails,
} from '../builders/people';
import { insertCard, insertVisit, type VisitDetails } from '../builders/visits';
import { apiCaller, type Person, signIn } from './person';
import type { TestServer } from './startServer';

interface BookedVisitDetails extends VisitDetails {
  member?: Person;
  provider?: Person;
  startsInHours?: number;
}

/** A running server, with builders in the clinic's own words. Everyone they make is signed in. */
export const clinicOn = (server: TestServer) => {
  const { context } = server;

  const member = async (details?: UserDetails) =>
    signIn(server, await insertMember(context, details));

  const provider = async ({
    hours,
    ...details
  }: ProviderDetails & { hours?: HoursDetails } = {}) => {
    const user = await insertProvider(context, details);
    if (hours) {
      await insertWeeklyHours(context, user.id, hours);
    }
    return signIn(server, user);
  };

  const staff =
    (role: 'coordinator' | 'editor', preferredName: string) =>
    async (details?: UserDetails) =>
      signIn(
        server,
        await insertUser(context, { preferredName, ...details, role }),
      );

  return {
    ...server,
    visitor: apiCaller(server),
    member,
    provider,
    coordinator: staff('coordinator', 'Tess Marlow'),
    editor: staff('editor', 'Ines Calder'),
    secondDevice: (person: Person) => signIn(server, person.user),

    memberWithCard: async (details?: UserDetails) => {
      const person = await member(details);
      return { ...person, card: await insertCard(context, person.id) };
    },

    /** By default a virtual Birth control visit in 48 hours. */
    bookedVisit: async ({
      startsInHours = 48,
      member: givenMember,
      provider: givenProvider,
      ...details
    }: BookedVisitDetails = {}) => {
      const people = {
        member: givenMember ?? (await member()),
        provider: givenProvider ?? (await provider()),
      };
      const visit = await insertVisit(context, {
        memberId: people.member.id,
        providerId: people.provider.id,
        serviceId: 'birth-control',
        startsAt: addHours(context.clock.now(), startsInHours),
        ...details,
      });

      return { ...people, visit };
    },

    sweep: () => sweepPayments(context),
  };
};

export type TestClinic = ReturnType<typeof clinicOn>;
