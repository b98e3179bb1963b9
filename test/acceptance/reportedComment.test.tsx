import { screen } from '@testing-library/react-native';
import { insertComment } from '../builders/community';
import { openApp, openTab, tap } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();
const TEXT = 'Skip the doctor and buy my tea.';

const openArticleAsNewMember = async () => {
  const app = await openApp(clinic, { as: await clinic.member() });
  await openTab('Community');
  await tap(/^When is period pain/);
  return app;
};

const threeMembersReportAComment = async () => {
  await insertComment(clinic.context, { text: TEXT });

  for (const reason of [
    'Spam or selling',
    'Unsafe health advice',
    'Something else',
  ]) {
    const app = await openArticleAsNewMember();
    await tap('Report or block Kit');
    await tap(reason, 'radio');
    await tap('Send report');
    await screen.findByText('Thanks for telling us');
    await app.quit();
  }
};

test('a comment that three members report disappears from the article', async () => {
  await threeMembersReportAComment();

  await openArticleAsNewMember();

  expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
});

test('a comment that three members report appears in the editor’s queue', async () => {
  await threeMembersReportAComment();

  await openApp(clinic, { as: await clinic.editor() });
  await openTab('Reported');

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  expect(screen.getByText('Hidden · 3 reports')).toBeOnTheScreen();
});
