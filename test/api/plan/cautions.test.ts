import { randomUUID } from 'node:crypto';
import { memberInCare } from '../../support/chart';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

let care;
let counselor;
let goal;
let cautions;
let caution;

beforeEach(async () => {
  care = await memberInCare(clinic);
  counselor = await care.addCounselor();
  goal = await care.add.goal();
  cautions = `${care.chart}/cautions`;

  await counselor.post(cautions, { text: 'No weight goals' });
  caution = `${cautions}/${(await counselor.get(cautions)).body[0].id}`;
});

const addItem = person =>
  person.put(`${care.chart}/action-items/${randomUUID()}`, {
    version: 0,
    goalId: goal.id,
    text: 'Take a short walk',
  });

test('a colleague’s item is refused until they acknowledge the caution', async () => {
  const { body } = await addItem(care.provider);

  expect(body.message).toBe(
    'First acknowledge Leila Haddad’s caution: “No weight goals”',
  );
});

test('a colleague’s goal is refused in the same way', async () => {
  const { body } = await care.provider.put(
    `${care.chart}/goals/${randomUUID()}`,
    { version: 0, title: 'More movement', category: 'healthy_living' },
  );

  expect(body.code).toBe('caution_unacknowledged');
});

test('a colleague who has acknowledged it can add an item', async () => {
  await care.provider.put(`${caution}/acknowledgement`);

  expect((await addItem(care.provider)).status).toBe(200);
});

test('a later caution must be acknowledged too', async () => {
  await care.provider.put(`${caution}/acknowledgement`);

  await counselor.post(cautions, { text: 'No food diary' });

  expect((await addItem(care.provider)).body.message).toContain(
    'No food diary',
  );
});

test('its author need not acknowledge it', async () => {
  expect((await addItem(counselor)).status).toBe(200);
});

test('a caution that is sent twice is set once', async () => {
  await counselor.post(cautions, { text: 'No weight goals' });

  expect((await counselor.get(cautions)).body).toHaveLength(1);
});

test('a lifted caution holds nobody up', async () => {
  await counselor.delete(caution);

  expect((await addItem(care.provider)).status).toBe(200);
});

test('a colleague can’t lift it', async () => {
  const { body } = await care.provider.delete(caution);

  expect(body.message).toBe('Only Leila Haddad can lift this caution.');
});

test.each([
  ['left the clinic', { deletedAt: new Date('2027-01-07') }],
  ['taken another role', { role: 'editor' }],
])('a colleague can lift it once its author has %s', async (_how, change) => {
  await clinic.db
    .updateTable('users')
    .set(change)
    .where('id', '=', counselor.id)
    .execute();

  await care.provider.delete(caution);

  expect((await care.provider.get(cautions)).body).toEqual([]);
});

test('the member can’t read cautions', async () => {
  expect((await care.member.get(cautions)).status).toBe(404);
});
