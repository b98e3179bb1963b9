import { randomUUID } from 'node:crypto';
import { createClinicBilling } from '../../../../server/src/payments/clinicBilling';
import { ALDER_HOUSE } from '../../../builders/catalog';
import { insertTopics } from '../../../builders/topics';
import type { TestClinic } from '../../../support/clinic';
import { DETAILS } from '../table/details';
import { bodyOf } from './bodyOf';
import type { People } from './people';

const BIRTH_CONTROL = {
  serviceId: 'birth-control',
  mode: 'virtual',
  state: 'NY',
};

/** It is Thursday at 9:00. A call is running over, a visit at the clinic is next, and another follows on Saturday. */
export const addComingVisits = async (
  clinic: TestClinic,
  { member, provider }: People,
) => {
  const { visit: call } = await clinic.bookedVisit({
    member,
    provider,
    startsInHours: -1,
    status: 'in_progress',
  });
  await bodyOf(
    member.put(`/appointments/${call.id}/phone-request`, {
      phone: DETAILS.phone.words,
    }),
  );

  const { visit: atClinic } = await clinic.bookedVisit({
    member,
    provider,
    startsInHours: 0.25,
    locationId: ALDER_HOUSE,
  });

  const { visit } = await clinic.bookedVisit({
    member,
    provider,
    reason: DETAILS.reason.words,
    changeUnseenSince: clinic.clock.now(),
  });
  const [topic] = await insertTopics(clinic.context, visit, [
    DETAILS.topic.words,
  ]);
  await bodyOf(
    member.put(`/appointments/${visit.id}/answers`, {
      methodsUsed: DETAILS.answer.words,
    }),
  );

  return {
    call: call.id,
    visitAtClinic: atClinic.id,
    visit: visit.id,
    topic: topic.id,
  };
};

export const addPastVisits = async (
  clinic: TestClinic,
  { member, provider, otherProvider }: People,
) => {
  const { visit } = await clinic.bookedVisit({
    member,
    provider,
    startsInHours: -72,
    status: 'completed',
  });
  await bodyOf(
    provider.put(`/appointments/${visit.id}/summary`, {
      overview: DETAILS.summary.words,
      seekHelp: 'If it gets worse',
      note: DETAILS.note.words,
    }),
  );
  await createClinicBilling(clinic.db, clinic.clock).charge({
    idempotencyKey: visit.payment.id,
    memberId: member.id,
    amountCents: visit.priceCents,
    cardToken: null,
  });

  const { visit: missed } = await clinic.bookedVisit({
    member,
    provider,
    startsInHours: -96,
    status: 'no_show',
  });
  await clinic.bookedVisit({
    member,
    provider: otherProvider,
    startsInHours: -120,
    status: 'cancelled',
  });

  return { pastVisit: visit.id, missedVisit: missed.id };
};

/** The member's latest summary, which a careless brief would show as the last visit. */
export const addCounseling = async (
  clinic: TestClinic,
  { member, counselor }: People,
) => {
  const { visit } = await clinic.bookedVisit({
    member,
    provider: counselor,
    serviceId: 'anxiety-depression',
    startsInHours: -24,
    status: 'completed',
  });
  await insertTopics(clinic.context, visit, [DETAILS.counselingTopic.words]);
  await bodyOf(
    counselor.put(`/appointments/${visit.id}/summary`, {
      overview: DETAILS.counselingSummary.words,
      seekHelp: 'If it gets worse',
      note: DETAILS.counselingNote.words,
    }),
  );

  return { counseling: visit.id };
};

export const addBookingUnderWay = async ({ member, otherProvider }: People) => {
  const [card] = await bodyOf(
    member.post('/payment-methods', {
      token: DETAILS.cardToken.words,
      brand: 'Visa',
      last4: '4242',
      expiryMonth: 8,
      expiryYear: 2030,
    }),
  );
  const hold = await bodyOf(
    member.post('/holds', {
      ...BIRTH_CONTROL,
      providerId: otherProvider.id,
      start: '2027-01-13T15:00:00.000Z',
      clientKey: randomUUID(),
    }),
  );
  const sundayAlert = await bodyOf(
    member.post('/alerts', {
      ...BIRTH_CONTROL,
      from: '2027-01-10',
      to: '2027-01-10',
      zone: 'America/New_York',
    }),
  );

  return { card: card.id, hold: hold.id, alert: sundayAlert.id };
};

export const addSchedule = async ({ provider }: People) => {
  await bodyOf(
    provider.post('/schedule/time-off', {
      from: '2027-02-01',
      to: '2027-02-02',
    }),
  );
  const { shifts, timeOff } = await bodyOf(
    provider.get('/schedule/week', { from: '2027-01-09' }),
  );

  return { saturdayHours: shifts[0].id, timeOff: timeOff[0].id };
};
