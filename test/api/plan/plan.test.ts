import { randomUUID } from 'node:crypto';
import { MAX_GOALS } from '@andante/contract/plan';
import { memberInCare } from '../../support/chart';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

let care;
let goal;
let itemId;

beforeEach(async () => {
  care = await memberInCare(clinic);
  goal = await care.add.goal();
  itemId = randomUUID();
});

const saveItem = (person, changes = {}) =>
  person.put(`${care.chart}/action-items/${itemId}`, {
    version: 0,
    goalId: goal.id,
    text: 'Get an iron blood test',
    ...changes,
  });

const saveGoal = (person, id, changes) =>
  person.put(`${care.chart}/goals/${id}`, {
    category: 'gynecology',
    ...changes,
  });

const tick = (person, doneAt) =>
  person.put(`/action-items/${itemId}/tick`, { doneAt });

describe('adding an item', () => {
  test('every provider sees it, with its author', async () => {
    const counselor = await care.addCounselor();

    await saveItem(counselor, { dueDate: '2027-01-15' });

    expect(await care.itemsSeenBy(care.provider)).toMatchObject([
      { dueDate: '2027-01-15', author: { shortName: 'Leila Haddad' } },
    ]);
  });

  test('the member is told once, however often the save is sent', async () => {
    await saveItem(care.provider);

    await saveItem(care.provider);

    expect(
      await clinic.db.selectFrom('notices').selectAll().execute(),
    ).toMatchObject([
      { userId: care.member.id, subject: { kind: 'action_item' } },
    ]);
  });

  test('a next step belongs to its visit', async () => {
    await saveItem(care.provider, { visitId: care.visit.id });

    expect(await care.itemsSeenBy(care.member)).toMatchObject([
      { visitId: care.visit.id },
    ]);
  });

  test('a colleague’s visit can’t be given a next step', async () => {
    const counselor = await care.addCounselor();

    const reply = await saveItem(counselor, { visitId: care.visit.id });

    expect(reply.status).toBe(404);
  });

  test('another member’s goal is refused', async () => {
    const other = await memberInCare(clinic);
    const { id: goalId } = await other.add.goal();

    const { body } = await saveItem(care.provider, { goalId });

    expect(body.fields.goalId).toBe(
      'This goal is not in the plan. Choose another.',
    );
  });
});

describe('an item in the plan', () => {
  const AT_TEN = '2027-01-07T15:00:00.000Z';
  const AT_NOON = '2027-01-07T17:00:00.000Z';

  beforeEach(async () => {
    await saveItem(care.provider);
    clinic.clock.set(AT_NOON);
  });

  const savedDoneAt = async () =>
    (await care.itemsSeenBy(care.provider))[0].doneAt;

  test('is done when it was ticked, not when the tick arrived', async () => {
    await tick(care.member, AT_TEN);

    expect(await savedDoneAt()).toBe(AT_TEN);
  });

  test('is never done in the future', async () => {
    await tick(care.member, '2030-01-01T00:00:00Z');

    expect(await savedDoneAt()).toBe(AT_NOON);
  });

  test('keeps its first tick when a second device ticks it too', async () => {
    await tick(care.member, AT_TEN);

    await tick(care.member, AT_NOON);

    expect(await savedDoneAt()).toBe(AT_TEN);
  });

  test('is open again when the tick is undone', async () => {
    await tick(care.member, AT_TEN);

    await tick(care.member, null);

    expect(await savedDoneAt()).toBeNull();
  });

  test('keeps both a tick and an edit that was begun before it', async () => {
    await tick(care.member, AT_TEN);

    await saveItem(care.provider, { version: 1, text: 'Get a blood test' });

    expect(await care.itemsSeenBy(care.member)).toMatchObject([
      { text: 'Get a blood test', doneAt: AT_TEN },
    ]);
  });

  test('refuses an edit over a colleague’s', async () => {
    await saveItem(await care.addCounselor(), { version: 1, text: 'Rest' });

    const { body } = await saveItem(care.provider, { version: 1 });

    expect(body.code).toBe('entry_changed');
  });

  test('can’t be ticked by another member', async () => {
    expect((await tick(await clinic.member(), AT_TEN)).status).toBe(404);
  });

  test('can’t be ticked by a provider', async () => {
    expect((await tick(care.provider, AT_TEN)).status).toBe(404);
  });

  test('can’t be reworded by the member', async () => {
    expect((await saveItem(care.member, { version: 1 })).status).toBe(404);
  });

  test('leaves the plan when it is deleted', async () => {
    await care.provider.delete(`${care.chart}/action-items/${itemId}`, {
      version: '1',
    });

    expect(await care.itemsSeenBy(care.member)).toEqual([]);
  });

  test('can’t be ticked once its goal is deleted', async () => {
    await care.provider.delete(`${care.chart}/goals/${goal.id}`, {
      version: '1',
    });

    expect((await tick(care.member, AT_TEN)).status).toBe(404);
  });
});

describe('goals', () => {
  test('a renamed goal shows its new name', async () => {
    await saveGoal(care.provider, goal.id, { version: 1, title: 'Less pain' });

    const { body } = await care.member.get(`${care.chart}/plan`);
    expect(body.goals).toMatchObject([{ title: 'Less pain' }]);
  });

  test('a rename over a colleague’s is refused', async () => {
    const counselor = await care.addCounselor();
    await saveGoal(counselor, goal.id, { version: 1, title: 'More rest' });

    const { body } = await saveGoal(care.provider, goal.id, {
      version: 1,
      title: 'Less pain',
    });

    expect(body.code).toBe('entry_changed');
  });

  test('a goal past the limit is refused', async () => {
    await Promise.all(
      Array.from({ length: MAX_GOALS - 1 }, () => care.add.goal()),
    );

    const { body } = await saveGoal(care.provider, randomUUID(), {
      version: 0,
      title: 'One more',
    });

    expect(body.code).toBe('chart_full');
  });
});
