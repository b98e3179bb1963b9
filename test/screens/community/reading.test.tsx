import { screen } from '@testing-library/react-native';
import { insertArticle, insertComment } from '../../builders/community';
import { reportByMembers } from '../../support/community';
import { openApp, openTab, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const COMMENT_BOX = 'Add a comment as Noa';
const NO_COMMENTS = /^No comments yet/;
const LINK = 'https://health.invalid/iron';
let member;
let articleId;

beforeEach(async () => {
  member = await clinic.member();
  const article = await insertArticle(clinic.context, {
    title: 'Iron-rich meals',
    topic: 'nutrition',
    body: `[Read more](${LINK})`,
    serviceId: 'nutrition-education',
  });
  articleId = article.id;
});

const openFeed = async () => {
  const app = await openApp(clinic, { as: member });
  await openTab('Community');
  return app;
};

const openArticle = async () => {
  const app = await openFeed();
  await tap(/^Iron-rich meals/);
  await screen.findByLabelText(COMMENT_BOX);
  return app;
};

test('Home shows the latest three articles', async () => {
  for (const title of ['Read 1', 'Read 2', 'Read 3', 'Read 4']) {
    clinic.clock.advance({ minutes: 1 });
    await insertArticle(clinic.context, { title });
  }

  await openApp(clinic, { as: member });

  const titles = await screen.findAllByText(/^Read \d/);
  expect(titles.map(title => title.props.children)).toEqual([
    'Read 4',
    'Read 3',
    'Read 2',
  ]);
});

test('a search that finds nothing offers the way back to every article', async () => {
  await openFeed();
  await type('Search articles', 'zebra');

  await tap('Show all articles');

  expect(await screen.findByText('Iron-rich meals')).toBeOnTheScreen();
});

test('a link in an article opens outside the app', async () => {
  const { phone } = await openArticle();

  await tap(LINK, 'link');

  expect(phone.device.openedUrls).toEqual([LINK]);
});

test('Talk it through leads to the times for that visit', async () => {
  await openArticle();

  await tap(/Talk it through/);

  expect(await screen.findByText(/No openings match/)).toBeOnTheScreen();
});

test('a visit is not suggested to someone too young for it', async () => {
  member = await clinic.member({ dateOfBirth: '2011-01-01' });
  await clinic.db.updateTable('services').set({ minAge: 18 }).execute();

  await openArticle();
  await screen.findByText(NO_COMMENTS);

  expect(screen.queryByText('Talk it through')).not.toBeOnTheScreen();
});

test('a like is counted', async () => {
  await openArticle();

  await tap('Like, 0 likes');

  expect(await screen.findByLabelText('Unlike, 1 like')).toBeOnTheScreen();
});

test('a like that the server refuses is taken back', async () => {
  await openArticle();
  await screen.findByText(NO_COMMENTS);
  await clinic.db.deleteFrom('articles').execute();

  await tap('Like, 0 likes');
  await screen.findByText('This article is no longer available.');

  expect(screen.getByLabelText('Like, 0 likes')).toBeOnTheScreen();
});

test('a refused comment stays in the box', async () => {
  await openArticle();
  await type(COMMENT_BOX, 'I hope you die');

  await tap('Post comment');
  await screen.findByText(/Please reword it/);

  expect(screen.getByLabelText(COMMENT_BOX)).toHaveDisplayValue(
    'I hope you die',
  );
});

test('a comment past the limit says by how much', async () => {
  await openArticle();

  await type(COMMENT_BOX, 'a'.repeat(1003));

  expect(await screen.findByText(/^3 characters too long/)).toBeOnTheScreen();
});

test('my own comment can be deleted', async () => {
  await insertComment(clinic.context, { articleId, userId: member.id });
  await openArticle();

  await tap('Delete my comment');
  await tap('Delete comment');

  expect(await screen.findByText(NO_COMMENTS)).toBeOnTheScreen();
});

test('blocking someone takes their comment away', async () => {
  await insertComment(clinic.context, { articleId });
  await openArticle();

  await tap('Report or block Kit');
  await tap('Block Kit');
  await tap('Block and hide their comments');

  expect(await screen.findByText(NO_COMMENTS)).toBeOnTheScreen();
});

test('a block can be undone from the guidelines', async () => {
  const comment = await insertComment(clinic.context, { articleId });
  await member.put(`/comments/${comment.id}/block`);
  await openFeed();
  await tap('Guidelines and blocked people');
  await tap('Blocked people');

  await tap('Unblock Kit');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('a comment that others report leaves the open article', async () => {
  const comment = await insertComment(clinic.context, { articleId });
  await openArticle();
  await screen.findByText(comment.text);

  await reportByMembers(clinic, comment, 3);

  expect(await screen.findByText(NO_COMMENTS)).toBeOnTheScreen();
});
