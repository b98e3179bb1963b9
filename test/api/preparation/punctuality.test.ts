import { ALDER_HOUSE } from '../../builders/catalog';
import { at, cancel, move } from '../../support/booking';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const delay = ({ provider, visit }, minutes) =>
  provider.put(`/appointments/${visit.id}/delay`, { minutes });
const arrive = ({ member, visit }) =>
  member.post(`/appointments/${visit.id}/arrival`);
const inPerson = startsInHours =>
  clinic.bookedVisit({ startsInHours, locationId: ALDER_HOUSE });

describe('running late', () => {
  test('reaches the member live', async () => {
    const booked = await clinic.bookedVisit({ startsInHours: 1 });
    const socket = await booked.member.connect();
    const change = nextEvent(socket, 'changed');

    await delay(booked, 10);
    await change;

    expect(
      (await booked.member.get(`/appointments/${booked.visit.id}`)).body,
    ).toMatchObject({ delayMinutes: 10 });
  });

  test.each([
    [15, 'succeeded'],
    [16, 'refunded'],
  ])('by %i minutes leaves a cancelled payment %s', async (minutes, status) => {
    const booked = await clinic.bookedVisit({ startsInHours: 1 });
    await delay(booked, minutes);

    const { body } = await cancel(booked.member, booked.visit, {
      acceptsNoRefund: true,
    });

    expect(body.payment.status).toBe(status);
  });

  test('by 20 minutes lets the member move the visit', async () => {
    const provider = await clinic.provider({ hours: {} });
    const booked = await clinic.bookedVisit({ provider, startsInHours: 1 });
    await delay(booked, 20);

    const moved = await move(
      booked.member,
      booked.visit,
      provider,
      at('10:00'),
    );

    expect(moved.body).toMatchObject({ start: at('10:00'), delayMinutes: 0 });
  });

  test('cannot be announced two days ahead', async () => {
    const booked = await clinic.bookedVisit({ startsInHours: 48 });

    expect((await delay(booked, 10)).body.code).toBe('not_delayable');
  });

  test('cannot be announced by another provider', async () => {
    const { visit } = await clinic.bookedVisit({ startsInHours: 1 });
    const provider = await clinic.provider();

    expect((await delay({ provider, visit }, 10)).status).toBe(404);
  });

  test.each([-5, 2.5, 121, '10'])('by %p minutes is refused', async minutes => {
    const booked = await clinic.bookedVisit({ startsInHours: 1 });

    expect((await delay(booked, minutes)).body.message).toBe(
      'Give a delay of 0 to 120 whole minutes.',
    );
  });
});

describe('“I’m here”', () => {
  test('keeps the time of the first tap', async () => {
    const booked = await inPerson(0.5);
    await arrive(booked);
    clinic.clock.advance({ minutes: 10 });

    expect((await arrive(booked)).body.arrivedAt).toBe(
      '2027-01-07T14:00:00.000Z',
    );
  });

  test('is refused an hour ahead', async () => {
    expect((await arrive(await inPerson(1))).body.code).toBe('not_arrivable');
  });

  test('is refused for a video visit', async () => {
    const booked = await clinic.bookedVisit({ startsInHours: 0.1 });

    expect((await arrive(booked)).body.code).toBe('not_arrivable');
  });

  test('earns a refund when the provider never comes', async () => {
    const booked = await inPerson(0);
    await arrive(booked);
    clinic.clock.advance({ minutes: 16 });

    const { body } = await cancel(booked.member, booked.visit);

    expect(body.payment.status).toBe('refunded');
  });
});
