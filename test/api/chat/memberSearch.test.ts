import { PAGE_SIZE } from '@andante/contract/paging';
import { insertMember } from '../../builders/people';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
let tess;

beforeEach(async () => {
  tess = await clinic.coordinator();
});

const addMembers = names =>
  Promise.all(
    names.map(preferredName => insertMember(clinic.context, { preferredName })),
  );

const pageOf = async query => (await tess.get('/inbox', query)).body;

const namesOn = page => page.items.map(entry => entry.name);

test('names that begin with the search come before those that contain it', async () => {
  await addMembers(['Ada Lin', 'Linnea']);

  expect(namesOn(await pageOf({ search: 'lin' }))).toEqual([
    'Linnea',
    'Ada Lin',
  ]);
});

test('the next page goes on from names that begin with the search to those that contain it', async () => {
  await addMembers([...Array(PAGE_SIZE).fill('Rosa'), 'Rosie', 'Ada Ross']);
  const { next } = await pageOf({ search: 'ros' });

  const second = await pageOf({ search: 'ros', after: next });

  expect(namesOn(second)).toEqual(['Rosie', 'Ada Ross']);
});

test.each(['_', '\\'])('%s is only a character to look for', async search => {
  await addMembers(['Noa', `Kit${search}`]);

  expect(namesOn(await pageOf({ search }))).toEqual([`Kit${search}`]);
});
