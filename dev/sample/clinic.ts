import {
  type Category,
  type ServiceId,
  serviceId,
  SERVICES,
} from '@andante/contract/services';
import { insertProvider, insertUser } from '../../test/builders/people';
import { CLINIC_ZONE, type Sample } from './sample';

const TERMS: Record<ServiceId, [minutes: number, dollars: number]> = {
  'well-woman-exam': [60, 120],
  'birth-control': [45, 75],
  'period-care': [45, 75],
  uti: [30, 45],
  sti: [30, 60],
  'vaginal-health': [30, 65],
  'yeast-infection': [30, 45],
  'sexual-health': [45, 75],
  endometriosis: [60, 95],
  pcos: [45, 85],
  'life-stressors': [45, 70],
  'anxiety-depression': [60, 90],
  'eating-disorders': [60, 90],
  'gender-identity': [60, 90],
  relationships: [45, 70],
  'sexual-trauma': [60, 90],
  'body-image': [45, 70],
  adhd: [60, 110],
  'nutrition-education': [45, 65],
  exercise: [30, 45],
  'physical-assessment': [45, 80],
  'weight-counseling': [45, 65],
  sleep: [45, 65],
  'nutrition-movement-plan': [60, 85],
};

const allOf = (category: Category) =>
  serviceId.options.filter(id => SERVICES[id].category === category);

export const seedClinic = async ({ context, db, locationId }: Sample) => {
  const chatHours = [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    startMinute: 480,
    endMinute: 1080,
  }));
  await db
    .insertInto('clinic')
    .values({
      name: 'Andante',
      phone: '+15185550100',
      timezone: CLINIC_ZONE,
      chatHours: JSON.stringify(chatHours),
    })
    .execute();
  await db
    .insertInto('services')
    .values(
      serviceId.options.map(id => ({
        id,
        category: SERVICES[id].category,
        durationMin: TERMS[id][0],
        priceCents: TERMS[id][1] * 100,
        minAge: id === 'weight-counseling' ? 18 : 13,
      })),
    )
    .execute();
  await db
    .insertInto('locations')
    .values([
      {
        name: 'Alder House',
        addressText: '48 Alder Row, Fernhill, NY',
        timezone: CLINIC_ZONE,
      },
      {
        name: 'Millpond',
        addressText: '7 Millpond Way, Larkfield, CA',
        timezone: 'America/Los_Angeles',
      },
    ])
    .execute();
  const east = {
    restMinutes: 10,
    locationIds: [await locationId('Alder House')],
  };
  const west = {
    restMinutes: 10,
    locationIds: [await locationId('Millpond')],
    timezone: 'America/Los_Angeles',
  };

  await insertProvider(context, {
    ...east,
    email: 'okafor@example.com',
    serviceIds: allOf('gynecology'),
    licensedStates: ['NY', 'NJ', 'CT', 'MA'],
    bio: 'I have spent twelve years caring for people with painful periods and pelvic pain. We talk first, and nothing happens until you say so.',
  });
  await insertProvider(context, {
    ...east,
    email: 'reyes@example.com',
    preferredName: 'Sam Reyes, NP',
    shortName: 'Sam Reyes',
    pronouns: 'they/them',
    title: 'Nurse practitioner',
    serviceIds: [
      'well-woman-exam',
      'birth-control',
      'uti',
      'sti',
      'vaginal-health',
      'yeast-infection',
      'sexual-health',
      'physical-assessment',
    ],
    licensedStates: ['NY', 'NJ', 'PA', 'FL', 'TX'],
    bio: 'I focus on birth control and sexual health for people of every gender. No question is too small or too awkward.',
  });
  await insertProvider(context, {
    ...west,
    email: 'lindqvist@example.com',
    preferredName: 'Dr. Maja Lindqvist',
    shortName: 'Dr. Lindqvist',
    serviceIds: allOf('gynecology'),
    licensedStates: ['CA', 'OR', 'WA', 'NY'],
    bio: 'I work mostly with PCOS and endometriosis. Bring your notes: I like to hear the whole story.',
  });
  await insertProvider(context, {
    ...west,
    email: 'tran@example.com',
    preferredName: 'Linh Tran, CNM',
    shortName: 'Linh Tran',
    title: 'Nurse-midwife',
    serviceIds: [
      'well-woman-exam',
      'birth-control',
      'period-care',
      'uti',
      'sti',
      'yeast-infection',
      'physical-assessment',
    ],
    licensedStates: ['CA', 'NV', 'AZ'],
    bio: 'Many of my visits are someone’s first. I explain each step and go at your speed.',
  });
  await insertProvider(context, {
    ...east,
    email: 'haddad@example.com',
    preferredName: 'Leila Haddad',
    shortName: 'Leila Haddad',
    title: 'Counselor',
    prescribes: false,
    serviceIds: allOf('mental_health').filter(id => id !== 'adhd'),
    licensedStates: ['NY', 'NJ', 'CT'],
    bio: 'I help with anxiety, body image and recovery after trauma. You choose what we talk about, and when.',
  });
  await insertProvider(context, {
    ...west,
    email: 'brooks@example.com',
    preferredName: 'Dr. Jordan Brooks',
    shortName: 'Dr. Brooks',
    pronouns: 'he/they',
    title: 'Psychiatrist',
    serviceIds: [
      'anxiety-depression',
      'adhd',
      'gender-identity',
      'eating-disorders',
      'life-stressors',
    ],
    licensedStates: ['CA', 'WA', 'NY', 'IL', 'TX'],
    bio: 'I see teens and young adults about mood, attention and identity. Medicine is one option, never the only one.',
  });
  await insertProvider(context, {
    ...east,
    email: 'navarro@example.com',
    preferredName: 'Elena Navarro, RD',
    shortName: 'Elena Navarro',
    title: 'Dietitian',
    prescribes: false,
    serviceIds: [
      'nutrition-education',
      'weight-counseling',
      'nutrition-movement-plan',
    ],
    licensedStates: ['NY', 'NJ', 'CA', 'FL'],
    bio: 'I start from the food you already like and can afford. There is no weighing unless you ask.',
  });
  await insertProvider(context, {
    ...east,
    email: 'adeyemi@example.com',
    preferredName: 'Dr. Funmi Adeyemi',
    shortName: 'Dr. Adeyemi',
    title: 'Family physician',
    serviceIds: allOf('healthy_living'),
    licensedStates: ['NY', 'MA', 'CA', 'GA'],
    bio: 'I look after sleep, movement and everyday health, one small change at a time.',
  });
  await insertUser(context, {
    role: 'coordinator',
    email: 'tess@example.com',
    preferredName: 'Tess Marlow',
    pronouns: 'she/her',
  });
  await insertUser(context, {
    role: 'coordinator',
    email: 'omar@example.com',
    preferredName: 'Omar Siddiqui',
    pronouns: 'he/him',
  });
  await insertUser(context, {
    role: 'editor',
    email: 'ines@example.com',
    preferredName: 'Ines Calder',
    pronouns: 'she/her',
  });
};
