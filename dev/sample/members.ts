import { insertMember } from '../../test/builders/people';
import { insertCard } from '../../test/builders/visits';
import type { Sample } from './sample';

const MEMBERS = [
  { name: 'Noa', pronouns: 'she/they', age: 23, state: 'NY' },
  { name: 'Wren', pronouns: 'they/them', age: 16, state: 'NY' },
  { name: 'Ari', pronouns: 'he/they', age: 26, state: 'NY' },
  { name: 'Camille', pronouns: 'she/her', age: 31, state: 'NY' },
  { name: 'Dee', pronouns: 'she/her', age: 28, state: 'NY' },
  { name: 'Jules', pronouns: 'he/him', age: 24, state: 'CA' },
  { name: 'Priya', pronouns: 'she/her', age: 21, state: 'NY' },
  { name: 'Kit', pronouns: null, age: 29, state: 'TX' },
  { name: 'Robin', pronouns: 'they/them', age: 33, state: 'NJ' },
];

export const seedMembers = async ({ context, day, at }: Sample) => {
  const joinedAt = at(-150, '18:20');

  for (const [index, { name, pronouns, age, state }] of MEMBERS.entries()) {
    const member = await insertMember(context, {
      email: `${name.toLowerCase()}@example.com`,
      preferredName: name,
      pronouns,
      state,
      dateOfBirth: day(-Math.round((age + 0.8) * 365.25) + index * 34),
      phone: `+151855501${42 + index}`,
      createdAt: joinedAt,
      consentAt: joinedAt,
    });
    if (age >= 18) {
      await insertCard(context, member.id);
    }
  }
};
