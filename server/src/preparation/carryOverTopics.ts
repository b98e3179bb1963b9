import { SERVICES } from '@andante/contract/services';
import type { Tx } from '../database/connect';
import { topicsOf } from './readTopics';

const findCare = async (tx: Tx, visitId: string) => {
  const { serviceId, content } = await tx
    .selectFrom('appointments')
    .leftJoin('visitSummaries', 'appointmentId', 'appointments.id')
    .select(['serviceId', 'content'])
    .where('appointments.id', '=', visitId)
    .executeTakeFirstOrThrow();

  return {
    isMentalHealth: SERVICES[serviceId].category === 'mental_health',
    answers: content?.answers,
  };
};

/** Puts a visit's unanswered topics on the list of the follow-up that was just booked. */
export const carryOverTopics = async (
  tx: Tx,
  visits: { from: string; to: string },
  now: Date,
): Promise<void> => {
  const earlier = await findCare(tx, visits.from);
  const followUp = await findCare(tx, visits.to);
  // The copy would be open to providers who may not read the original.
  if (earlier.isMentalHealth && !followUp.isMentalHealth) {
    return;
  }

  // Until there is a summary, the ticks tell what was covered.
  const unanswered = (await topicsOf(tx, visits.from)).filter(topic =>
    earlier.answers ? !earlier.answers[topic.id] : !topic.isTicked,
  );
  if (unanswered.length === 0) {
    return;
  }

  await tx
    .insertInto('visitTopics')
    .values(
      unanswered.map(({ text }, position) => ({
        appointmentId: visits.to,
        text,
        position,
        isCarriedOver: true,
        createdAt: now,
      })),
    )
    .execute();
};
