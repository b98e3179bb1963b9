import { hash } from '@node-rs/argon2';
import type { TestClinic } from '../../../support/clinic';
import { DETAILS } from '../table/details';
import {
  COORDINATOR,
  EDITOR,
  MEMBER,
  OTHER_MEMBER,
  OTHER_PROVIDER,
  PROVIDER,
  SIGNED_OUT,
} from '../table/row';

export const PASSWORD = 'a long walk by the river';

export const addPeople = async (clinic: TestClinic) => {
  // A cheap hash, since many tests check it.
  const passwordHash = await hash(PASSWORD, { memoryCost: 1024, timeCost: 2 });
  const exceptSundays = { weekdays: [1, 2, 3, 4, 5, 6] };

  const people = {
    member: await clinic.member({
      preferredName: 'Noa Lindqvist',
      email: DETAILS.email.words,
      phone: DETAILS.phone.words,
      dateOfBirth: DETAILS.birthDate.words,
    }),
    otherMember: await clinic.member({ preferredName: 'Wren' }),
    provider: await clinic.provider({ hours: exceptSundays }),
    otherProvider: await clinic.provider({
      preferredName: 'Sam Reyes',
      hours: exceptSundays,
    }),
    coordinator: await clinic.coordinator(),
    editor: await clinic.editor(),

    // These two call nothing in the table.
    counselor: await clinic.provider({ preferredName: 'Leila Haddad' }),
    stranger: await clinic.member({ preferredName: 'Kit', state: 'TX' }),
  };

  await clinic.db.updateTable('users').set({ passwordHash }).execute();
  return people;
};

export type People = Awaited<ReturnType<typeof addPeople>>;

export const callersAmong = (people: People) => ({
  [MEMBER]: people.member,
  [OTHER_MEMBER]: people.otherMember,
  [PROVIDER]: people.provider,
  [OTHER_PROVIDER]: people.otherProvider,
  [COORDINATOR]: people.coordinator,
  [EDITOR]: people.editor,
  [SIGNED_OUT]: undefined,
});
