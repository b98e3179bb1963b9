import { chartWriter, insertJournalEntries } from '../../test/builders/chart';
import type { Sample } from './sample';
import type { SampleVisits } from './visits';

type SampleVisit = SampleVisits[keyof SampleVisits];

/** Days ago, mood and text. */
const SHARED_JOURNAL: [number, number, string][] = [
  [27, 4, 'Felt heard yesterday. Glad to have a plan.'],
  [24, 3, 'Started the pain diary. Mostly a dull ache, about a 3.'],
  [21, 4, 'First counseling session. I talked more than I thought I would.'],
  [18, 2, 'Awake until 2 going over tomorrow’s shift in my head.'],
  [15, 3, 'Tried the slow breaths. Felt silly, then fell asleep.'],
  [12, 5, 'A whole day off with my sister. No pain at all.'],
  [9, 4, 'Walked home the long way.'],
  [6, 2, 'Period started. Had to sit down in the stockroom.'],
  [5, 3, 'The heat patch got me through the afternoon.'],
  [3, 3, 'Lighter today, but tired by four o’clock.'],
  [2, 4, 'The wind-down alarm works. In bed by eleven.'],
  [1, 3, 'Cramps woke me twice. Nervous about tomorrow, but I made my list.'],
];

const writerAfter = ({ context }: Sample, visit: SampleVisit) =>
  chartWriter(context, visit.member.id, visit.provider.id, new Date(visit.end));

const seedNoaHistory = async (sample: Sample, visit: SampleVisit) => {
  const add = writerAfter(sample, visit);

  await add.record({
    title: 'Urinary tract infection',
    plainSummary:
      'A bladder infection that cleared after a short course of antibiotics.',
    severity: 'mild',
    status: 'resolved',
    date: sample.day(-90),
  });
  await add.record({
    kind: 'allergy',
    title: 'Penicillin',
    plainSummary: 'Causes an itchy rash. Avoid amoxicillin too.',
    severity: 'moderate',
    status: 'active',
    date: sample.day(-90),
  });
  await add.record({
    kind: 'vaccine',
    title: 'Flu shot',
    plainSummary: 'This season’s dose. The next one is due in about a year.',
    date: sample.day(-97),
  });
  await add.record({
    kind: 'vaccine',
    title: 'HPV vaccine, dose 3 of 3',
    plainSummary:
      'Protects against the virus behind most cervical cancers. Your series is complete.',
    date: sample.day(-1900),
  });
};

const seedNoaPeriodCare = async (sample: Sample, visit: SampleVisit) => {
  const add = writerAfter(sample, visit);
  const goal = await add.goal({ title: 'Easier periods' });

  await add.record({
    title: 'Painful, heavy periods',
    plainSummary:
      'Cramps that get in the way of your day. We’re looking for the cause and checking your iron.',
    severity: 'moderate',
    status: 'active',
    date: sample.day(-28),
  });
  await add.item(goal, {
    text: 'Get an iron blood test',
    dueDate: sample.day(8),
    appointmentId: visit.id,
  });
  await add.item(goal, {
    text: 'Keep a pain diary',
    dueDate: sample.day(42),
    appointmentId: visit.id,
  });
};

const seedNoaCounseling = async (sample: Sample, visit: SampleVisit) => {
  const add = writerAfter(sample, visit);
  const goal = await add.goal({
    title: 'Calmer evenings',
    category: 'mental_health',
  });

  await add.record({
    title: 'Anxiety',
    plainSummary:
      'Worry that’s hard to switch off, mostly at night. Counseling is helping.',
    severity: 'mild',
    status: 'active',
    date: sample.day(-21),
  });
  await add.item(goal, {
    text: 'Try 5 slow breaths',
    dueDate: sample.day(0),
    appointmentId: visit.id,
  });
  await add.item(goal, {
    text: 'Set a wind-down alarm',
    doneAt: sample.at(-2, '21:10'),
    appointmentId: visit.id,
  });
  await add.caution('No weight goals');
};

const seedNoaJournal = async ({ context, at, idOf }: Sample) =>
  insertJournalEntries(context, await idOf('noa'), [
    ...SHARED_JOURNAL.map(([daysAgo, mood, text]) => ({
      mood,
      text,
      createdAt: at(-daysAgo, `21:${daysAgo + 14}`),
    })),
    {
      mood: 2,
      text: 'Argued with Mom on the phone. Not ready to talk about it.',
      sharedWithCareTeam: false,
      createdAt: at(-4, '22:40'),
    },
  ]);

const seedCamille = async (sample: Sample, visit: SampleVisit) => {
  const add = writerAfter(sample, visit);

  await add.record({
    title: 'Endometriosis',
    plainSummary:
      'Tissue like the lining of the uterus grows outside it and causes pain.',
    severity: 'moderate',
    status: 'active',
  });
  await add.record({
    kind: 'allergy',
    title: 'Latex',
    plainSummary: 'Causes hives and wheezing. We use latex-free gloves.',
    severity: 'severe',
    status: 'active',
  });
};

export const seedChart = async (sample: Sample, visits: SampleVisits) => {
  await seedNoaHistory(sample, visits.noaUti);
  await seedNoaCounseling(sample, visits.noaFirstCounseling);
  await seedNoaPeriodCare(sample, visits.noaFirstPeriodCare);
  await seedNoaJournal(sample);
  await seedCamille(sample, visits.camilleEarlier);
};
