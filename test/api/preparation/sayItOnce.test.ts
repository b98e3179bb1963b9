import { questionsFor } from '@andante/contract/guidance/visitQuestions';
import { comfortOf } from '@andante/contract/preparation';
import { serviceId, SERVICES } from '@andante/contract/services';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let member, provider, visit, path;

beforeEach(async () => {
  ({ member, provider, visit } = await clinic.bookedVisit({
    serviceId: 'uti',
    reason: 'It burns',
  }));
  path = `/appointments/${visit.id}`;
});

const seenByProvider = async () =>
  (await provider.get(`${path}/preparation`)).body;
const choicesSeen = async () => comfortOf(await seenByProvider()).choices;
const usualChoices = async () =>
  (await member.get(`/members/${member.id}/words`)).body.usualComfort.choices;

test('the member can read their own reason', async () => {
  expect((await member.get(`${path}/preparation`)).body.reason).toBe(
    'It burns',
  );
});

describe('comfort preferences', () => {
  beforeEach(() => member.put('/me/comfort', { choices: ['talk_first'] }));

  test('saved once apply to a visit', async () => {
    expect(await choicesSeen()).toEqual(['talk_first']);
  });

  test('changed for a visit replace the usual ones there', async () => {
    await member.put(`${path}/comfort`, { choices: ['chaperone'] });

    expect(await choicesSeen()).toEqual(['chaperone']);
  });

  test('changed for a visit leave the usual ones alone', async () => {
    await member.put(`${path}/comfort`, { choices: ['chaperone'] });

    expect(await usualChoices()).toEqual(['talk_first']);
  });

  test('changed from a visit can become the usual ones', async () => {
    await member.put(`${path}/comfort`, {
      choices: ['chaperone'],
      forEveryVisit: true,
    });

    expect(await usualChoices()).toEqual(['chaperone']);
  });

  test('can go back to the usual ones', async () => {
    await member.put(`${path}/comfort`, { choices: [] });

    await member.delete(`${path}/comfort`);

    expect(await choicesSeen()).toEqual(['talk_first']);
  });

  test('hold each choice once', async () => {
    await member.put('/me/comfort', { choices: ['chaperone', 'chaperone'] });

    expect(await usualChoices()).toEqual(['chaperone']);
  });
});

describe('a story', () => {
  test('reaches the provider with its date', async () => {
    await member.put('/me/story', { history: 'Pain since 15' });

    expect((await seenByProvider()).story).toEqual({
      history: 'Pain since 15',
      medicines: '',
      tried: '',
      updatedAt: clinic.clock.now().toISOString(),
    });
  });

  test('is removed by emptying it', async () => {
    await member.put('/me/story', { history: 'Pain since 15' });

    await member.put('/me/story', { history: ' ' });

    expect((await seenByProvider()).story).toBeNull();
  });

  test('is out of reach for a provider who doesn’t see the member', async () => {
    const stranger = await clinic.provider();

    expect((await stranger.get(`/members/${member.id}/words`)).status).toBe(
      404,
    );
  });
});

describe('the optional questions', () => {
  test('exist for every gynecology service and no other', () => {
    expect(serviceId.options.filter(id => questionsFor(id).length > 0)).toEqual(
      serviceId.options.filter(id => SERVICES[id].category === 'gynecology'),
    );
  });

  test('reach the provider without the ones that were skipped', async () => {
    await member.put(`${path}/answers`, { hadBefore: 'Once', tried: ' ' });

    expect((await seenByProvider()).answers).toEqual({ hadBefore: 'Once' });
  });

  test.each([
    ['lastPeriod', '2027-02-01', 'This date is in the future.'],
    ['lastPeriod', '2026-02-30', 'Choose a date.'],
    ['hadBefore', 'Maybe', 'Choose one of the answers.'],
    ['bloodPressure', '120/80', 'This visit doesn’t ask that question.'],
  ])('refuse %s of %s', async (id, answer, message) => {
    expect(await member.put(`${path}/answers`, { [id]: answer })).toMatchObject(
      {
        status: 400,
        body: { fields: { [id]: message } },
      },
    );
  });
});
