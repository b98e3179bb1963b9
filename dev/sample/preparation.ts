import type { Comfort } from '@andante/contract/comfort';
import { insertTopics } from '../../test/builders/topics';
import type { Sample } from './sample';
import type { SampleVisits } from './visits';

const NOAS_COMFORT: Comfort = {
  choices: ['explain_steps', 'talk_first', 'ask_before_touch', 'stop_signal'],
  stopSignal: 'I’ll raise my hand',
  bodyWords: '',
};

const ARIS_COMFORT: Comfort = {
  choices: ['talk_first', 'no_weighing', 'own_speculum'],
  stopSignal: '',
  bodyWords: 'Please say “chest”, and “bleeding” rather than “period”.',
};

export const seedPreparation = async (
  { context, db, day, at, idOf }: Sample,
  visits: SampleVisits,
) => {
  const [noa, ari] = [await idOf('noa'), await idOf('ari')];

  await insertTopics(context, visits.noaToday, [
    'Why are my cramps worse?',
    'Is my flow too heavy?',
    'What helps on work days?',
  ]);
  await insertTopics(context, visits.noaBirthControl, [
    'Would an IUD suit me?',
    'Pain relief during placement',
    'Could it change my mood?',
  ]);
  await insertTopics(context, visits.ariLater, [
    'What do my lab results mean?',
    'Metformin upsets my stomach',
  ]);

  await db
    .insertInto('memberComfort')
    .values([
      { memberId: noa, preferences: JSON.stringify(NOAS_COMFORT) },
      { memberId: ari, preferences: JSON.stringify(ARIS_COMFORT) },
    ])
    .execute();
  await db
    .insertInto('memberStories')
    .values({
      memberId: noa,
      history:
        'My periods have hurt since I was 15, and more in the last two years. Two doctors told me it was normal. I miss a day or two of work most months.',
      medicines:
        'Norethindrone 0.35 mg every day. Ibuprofen when I have cramps.',
      tried:
        'A heating pad helps a little. Cutting out coffee changed nothing.',
      updatedAt: at(-30, '21:10'),
    })
    .execute();
  await db
    .insertInto('visitAnswers')
    .values({
      appointmentId: visits.noaToday.id,
      answers: JSON.stringify({
        lastPeriod: day(-3),
        monthsSoFar: '1 to 5 years',
        heaviestDay: 'Every 2 to 4 hours',
      }),
    })
    .execute();
};
