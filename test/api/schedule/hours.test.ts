import { ALDER_HOUSE, MILLPOND } from '../../builders/catalog';
import { at, openStarts, SEARCH, TOMORROW } from '../../support/booking';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const FRIDAY = 5;

const between = (from, to) => ({ startMinute: from * 60, endMinute: to * 60 });
const fridays = (from, to, more = {}) => ({
  repeats: true,
  weekdays: [FRIDAY],
  ...between(from, to),
  ...more,
});
const once = (from, to, day = TOMORROW) => ({
  repeats: false,
  day,
  ...between(from, to),
});

const addHours = (provider, hours) => provider.post('/schedule/hours', hours);
const addTimeOff = (provider, more = {}) =>
  provider.post('/schedule/time-off', {
    from: TOMORROW,
    to: TOMORROW,
    ...more,
  });
const weekOf = async (provider, from = '2027-01-04') =>
  (await provider.get('/schedule/week', { from })).body;
const firstHoursUrl = async provider =>
  `/schedule/hours/${(await weekOf(provider)).shifts[0].id}`;
const offered = async filters => openStarts(await clinic.member(), filters);
const worksFridays = (from, to, more = {}) =>
  clinic.provider({ hours: { weekdays: [FRIDAY], from, to }, ...more });

describe('adding hours', () => {
  test('weekly hours are offered to members', async () => {
    await addHours(await clinic.provider(), fridays(9, 10));

    expect(await offered()).toEqual([at('09:00'), at('09:15'), at('09:30')]);
  });

  test('a one-off block is offered on its day alone', async () => {
    await addHours(await clinic.provider(), once(9, 9.5));

    expect(await offered({ to: '2027-01-31' })).toEqual([at('09:00')]);
  });

  test('in-person hours go by the location’s clock', async () => {
    await addHours(
      await clinic.provider(),
      fridays(9, 9.5, { locationId: MILLPOND }),
    );

    expect(await offered({ mode: 'in_person' })).toEqual([at('12:00')]);
  });

  test('a block on the day that clocks change keeps its wall-clock times', async () => {
    const provider = await clinic.provider();

    await addHours(provider, once(13, 24, '2027-03-14'));

    expect((await weekOf(provider, '2027-03-08')).shifts).toMatchObject([
      { start: '2027-03-14T17:00:00.000Z', ...between(13, 24) },
    ]);
  });

  test('hours may start as others end', async () => {
    const reply = await addHours(await worksFridays(9, 12), fridays(12, 13));

    expect(reply.body.isSaved).toBe(true);
  });

  test.each([
    ['weekly hours', fridays(11.75, 13)],
    ['a one-off block', once(8, 9.25)],
    ['hours in another zone', fridays(8, 9, { locationId: MILLPOND })],
  ])('%s over weekly hours: refused with the reason', async (_name, hours) => {
    const reply = await addHours(await worksFridays(9, 12), hours);

    expect(reply.body.message).toBe(
      'This overlaps your virtual hours on Fridays, 9:00 AM–12:00 PM EST.',
    );
  });

  test('weekly hours over a block months away are refused with its date', async () => {
    const provider = await clinic.provider();
    await addHours(provider, {
      ...once(9, 10, '2027-06-04'),
      locationId: ALDER_HOUSE,
    });

    expect((await addHours(provider, fridays(9, 12))).body.message).toBe(
      'This overlaps your Alder House hours on Fri, Jun 4, 9:00 AM–10:00 AM EDT.',
    );
  });

  test('the same hours sent twice at once are saved once', async () => {
    const provider = await clinic.provider();

    await Promise.all([
      addHours(provider, fridays(9, 12)),
      addHours(provider, fridays(9, 12)),
    ]);

    expect((await weekOf(provider)).shifts).toHaveLength(1);
  });

  test.each([
    [fridays(12, 9), 'End after the start.'],
    [fridays(9, 25), 'Choose a time within the day.'],
    [fridays(9.1, 12), 'Choose a time on the quarter hour.'],
    [fridays(9, 12, { weekdays: [] }), 'Choose at least one day.'],
    [fridays(9, 12, { locationId: MILLPOND }), 'Choose one of your locations.'],
    [once(8, 9, '2027-01-07'), 'This time has already passed.'],
    [once(9, 12, '2028-02-01'), 'Plan up to a year ahead.'],
    [once(2.5, 3, '2027-03-14'), 'The clocks skip this time on that day.'],
  ])('mistake %# is named', async (hours, message) => {
    const provider = await clinic.provider({ locationIds: [ALDER_HOUSE] });

    expect(await addHours(provider, hours)).toMatchObject({
      status: 400,
      body: { message },
    });
  });
});

describe('changing hours that hold a visit at 10', () => {
  let provider;
  let visit;
  let url;

  beforeEach(async () => {
    provider = await worksFridays(9, 12);
    ({ visit } = await clinic.bookedVisit({
      provider,
      startsAt: new Date(at('10:00')),
    }));
    url = await firstHoursUrl(provider);
  });

  test('is saved at once if the visit still fits', async () => {
    expect((await provider.put(url, fridays(10, 10.5))).body).toEqual({
      isSaved: true,
      affected: [],
    });
  });

  test.each([
    [
      'ending before the visit does',
      () => provider.put(url, fridays(9, 10.25)),
    ],
    [
      'moving to a location',
      () => provider.put(url, fridays(9, 12, { locationId: ALDER_HOUSE })),
    ],
    ['removing them', () => provider.delete(url)],
    ['taking the day off', () => addTimeOff(provider)],
  ])('%s lists the visit', async (_name, change) => {
    expect((await change()).body).toMatchObject({
      isSaved: false,
      affected: [{ id: visit.id }],
    });
  });

  test('changes nothing until the provider keeps the visit', async () => {
    const before = await weekOf(provider);

    await provider.put(url, fridays(11, 12));

    expect(await weekOf(provider)).toEqual(before);
  });

  test('a kept visit stays booked, and listed as outside the hours', async () => {
    await provider.delete(url, { keepsVisits: 'true' });

    expect(await weekOf(provider)).toMatchObject({
      shifts: [],
      outsideHours: [{ id: visit.id, status: 'booked' }],
    });
  });

  test('is not for another provider', async () => {
    expect((await (await clinic.provider()).delete(url)).status).toBe(404);
  });
});

describe('time off and rest', () => {
  test('part of a day off closes only that part', async () => {
    await addTimeOff(await worksFridays(9, 12), between(9.5, 11.5));

    expect(await offered()).toEqual([at('09:00'), at('11:30')]);
  });

  test('time off is taken from the bookable hours', async () => {
    const provider = await worksFridays(9, 12);

    await addTimeOff(provider, between(11, 15));

    expect((await weekOf(provider)).bookableMinutes).toBe(120);
  });

  test('time off can run from one afternoon to a later morning', async () => {
    const provider = await clinic.provider();

    await addTimeOff(provider, { to: '2027-01-11', ...between(15, 9) });

    expect((await weekOf(provider)).timeOff).toMatchObject([
      { start: at('15:00'), end: at('09:00', '2027-01-11') },
    ]);
  });

  test('overlapping time off becomes one stretch', async () => {
    const provider = await clinic.provider();
    await addTimeOff(provider, { to: '2027-01-10' });

    await addTimeOff(provider, { from: '2027-01-10', to: '2027-01-12' });

    expect((await weekOf(provider)).timeOff).toMatchObject([
      { start: at('00:00'), end: at('00:00', '2027-01-13') },
    ]);
  });

  test('a one-off block during time off is refused', async () => {
    const provider = await clinic.provider();
    await addTimeOff(provider);

    expect((await addHours(provider, once(9, 10))).body.message).toMatch(
      'overlaps your time off',
    );
  });

  test('another provider can’t remove time off', async () => {
    const provider = await clinic.provider();
    await addTimeOff(provider);
    const [{ id }] = (await weekOf(provider)).timeOff;

    expect(
      (await (await clinic.provider()).delete(`/schedule/time-off/${id}`))
        .status,
    ).toBe(404);
  });

  test('rest keeps the time after a visit clear', async () => {
    const provider = await worksFridays(9, 10.5);
    await clinic.bookedVisit({ provider, startsAt: new Date(at('09:00')) });

    await provider.put('/schedule/rest', { minutes: 20 });

    expect(await offered()).toEqual([at('10:00')]);
  });
});

describe('a member who is waiting for an opening', () => {
  const openingsAfter = async change => {
    const member = await clinic.member();
    await member.post('/alerts', SEARCH);
    await clinic.runJobs();

    await change();
    await clinic.runJobs();
    return (await member.get('/notices')).body.map(
      notice => notice.subject.opening.start,
    );
  };

  test('hears of new hours', async () => {
    const provider = await clinic.provider();

    expect(await openingsAfter(() => addHours(provider, once(14, 15)))).toEqual(
      [at('14:00')],
    );
  });

  test('hears of time off being removed', async () => {
    const provider = await worksFridays(9, 12);
    await addTimeOff(provider);
    const [{ id }] = (await weekOf(provider)).timeOff;

    expect(
      await openingsAfter(() => provider.delete(`/schedule/time-off/${id}`)),
    ).toEqual([at('09:00')]);
  });

  test('hears of a time that a shorter rest frees', async () => {
    const provider = await worksFridays(9, 10, { restMinutes: 15 });
    await clinic.bookedVisit({ provider, startsAt: new Date(at('09:00')) });

    expect(
      await openingsAfter(() => provider.put('/schedule/rest', { minutes: 0 })),
    ).toEqual([at('09:30')]);
  });
});
