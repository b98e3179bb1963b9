import { screen } from '@testing-library/react-native';
import { insertArticle } from '../../builders/community';
import { openApp, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const startNewArticle = async () => {
  await openApp(clinic, { as: await clinic.editor() });
  await tap('Write an article');
};

const editPublishedArticle = async () => {
  const article = await insertArticle(clinic.context, { title: 'Cramps' });
  await openApp(clinic, { as: await clinic.editor() });
  await tap(/^Cramps/);
  return article;
};

test('leaving a new article keeps what was written', async () => {
  await startNewArticle();
  await type('Article', 'Half a thought');

  await tap('Back');
  await tap('Continue your new article');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('publishing without a title says what is missing', async () => {
  await startNewArticle();

  await tap('Publish');

  expect(await screen.findAllByText('Give the article a title.')).not.toEqual(
    [],
  );
});

test('a saved change shows in the list', async () => {
  await editPublishedArticle();
  await type('Title', 'Easing cramps');

  await tap('Save changes');

  expect(await screen.findByText('Easing cramps')).toBeOnTheScreen();
});

test('discarding changes brings back the saved words', async () => {
  await editPublishedArticle();
  await type('Title', 'A mistake');

  await tap('Discard my changes');
  await tap('Discard changes');

  expect(await screen.findByDisplayValue('Cramps')).toBeOnTheScreen();
});

test('an unpublished article is listed as a draft', async () => {
  await editPublishedArticle();

  await tap('Unpublish');
  await tap('Unpublish article');
  await tap('Drafts', 'radio');

  expect(await screen.findByText('Cramps')).toBeOnTheScreen();
});

test('an editor is warned when someone else saves the article first', async () => {
  const article = await editPublishedArticle();
  await type('Title', 'Mine');
  const colleague = await clinic.editor();

  await colleague.put(`/editor/articles/${article.id}`, {
    ...article,
    title: 'Theirs',
  });

  expect(await screen.findByText(/changed elsewhere/)).toBeOnTheScreen();
});
