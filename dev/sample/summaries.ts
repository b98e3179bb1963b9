import { type Draft, draftInput } from '@andante/contract/summaries';
import { addMinutes } from '@andante/contract/time';
import type { Visit } from '@andante/contract/visits';
import { insertTopics } from '../../test/builders/topics';
import type { Sample } from './sample';
import type { SampleVisits } from './visits';

interface WriteUp extends Partial<Omit<Draft, 'answers'>> {
  /** Each topic with its answer, or with none. */
  topics: Record<string, string | undefined>;
  isSent?: boolean;
}

const writeUp = async (
  { context, db }: Sample,
  visit: Visit,
  { topics, isSent = true, ...written }: WriteUp,
) => {
  const rows = await insertTopics(context, visit, Object.keys(topics));
  const answers = Object.fromEntries(
    rows.map(topic => [topic.id, topics[topic.text]]),
  );
  const { note, ...summary } = draftInput.parse(written);
  const content = JSON.stringify({ ...summary, answers });
  const savedAt = addMinutes(visit.end, 10);

  await db
    .insertInto('visitNotes')
    .values({ appointmentId: visit.id, note, draft: content, isSent, savedAt })
    .execute();
  if (isSent) {
    await db
      .insertInto('visitSummaries')
      .values({ appointmentId: visit.id, content, sentAt: savedAt })
      .execute();
  }
};

/** Noa's past visits have summaries. Dr. Okafor has a draft for Camille, and has yet to start Dee's. */
export const seedSummaries = async (sample: Sample, visits: SampleVisits) => {
  await writeUp(sample, visits.noaUti, {
    topics: {
      'It burns when I pee':
        'This fits a bladder infection. I sent an antibiotic that isn’t related to penicillin. Take all of it, even once you feel better.',
    },
    seekHelp:
      'Go to urgent care the same day if you get a fever, chills, back pain or vomiting. Message us if you’re no better in two days.',
    note: 'Dysuria and frequency for 2 days. No fever or flank pain. Penicillin allergy confirmed.',
  });

  await writeUp(sample, visits.noaFirstPeriodCare, {
    topics: {
      'Is this much pain normal?':
        'No. Pain that keeps you home deserves a proper look, and we’ll work on it together.',
      'Am I taking ibuprofen the right way?':
        'Take it with food as soon as cramps begin, rather than waiting for them to peak.',
      'What helps on work days?': undefined,
    },
    seekHelp:
      'Go to the emergency room if you soak a pad every hour for two hours, or have sudden, severe pain. Call 911 if you feel faint.',
    followUpWeeks: 4,
    followUpReason: 'We’ll see how your next period went.',
    note: 'Dysmenorrhea since 15, worse over 2 years. Exam deferred by choice. Consider ultrasound and iron studies if no better.',
  });
  await sample.db
    .updateTable('appointments')
    .set({ followUpOf: visits.noaFirstPeriodCare.id })
    .where('id', '=', visits.noaToday.id)
    .execute();

  await writeUp(sample, visits.noaFirstCounseling, {
    overview: 'Thank you for telling me so much in a first visit.',
    topics: {
      'I can’t switch off at night':
        'Worry gets louder when the day goes quiet. A steady wind-down time is our first experiment.',
    },
    seekHelp:
      'If you have thoughts of hurting yourself, call or text 988 at any hour.',
    followUpWeeks: 6,
    note: 'Worry and delayed sleep, worse around pain days. No safety concerns today.',
  });

  await writeUp(sample, visits.camilleEarlier, {
    isSent: false,
    topics: {
      'Do I need surgery to know for sure?':
        'Not to start treatment. Your symptoms tell us enough to begin.',
      'Could pelvic floor therapy help?': undefined,
    },
    note: 'Cyclic pelvic pain for 6 years. Discussed medical options first.',
  });
};
