import { openTab, see, tap, type } from '../../dev/browser/openPhone';
import { insertArticle, insertComment } from '../builders/community';
import { setUpJourney } from '../support/setUpJourney';

const { clinic, phoneOf } = setUpJourney();
const COMMENT = 'Naps are all I need.';

const articleIsMeasured = () => {
  const frame = document.querySelector('iframe');
  return (
    frame && frame.offsetHeight === frame.contentDocument?.body?.offsetHeight
  );
};

const readAs = async (preferredName: string, title: RegExp) => {
  const page = await phoneOf(await clinic.member({ preferredName }));
  await openTab(page, 'Community');
  await tap(page, title);
  await page.waitForFunction(articleIsMeasured);
  return page;
};

test('an editor publishes, a member comments, three report it and the editor restores it', async () => {
  const editor = await phoneOf(await clinic.editor());
  await tap(editor, 'Write an article');
  await type(editor, 'Title', 'Sleep well');
  await tap(editor, 'Mental health', 'radio');
  await type(editor, 'Article', 'Keep one **waking** time.');
  await tap(editor, 'Publish');
  await see(editor, 'Just now');

  const kit = await readAs('Kit', /^Sleep well/);
  await type(kit, 'Add a comment as Kit', COMMENT);
  await tap(kit, 'Post comment');
  await see(kit, '1 comment');

  for (const name of ['Ari', 'Dee', 'Priya']) {
    const reader = await readAs(name, /^Sleep well/);
    await tap(reader, 'Report or block Kit');
    await tap(reader, 'Unsafe health advice', 'radio');
    await tap(reader, 'Send report');
    await see(reader, 'Thanks for telling us');
  }
  await see(kit, 'No comments yet');

  await openTab(editor, 'Reported');
  await see(editor, 'Hidden · 3 reports');
  await tap(editor, 'Restore');

  expect(await see(kit, COMMENT)).toBe(COMMENT);
});

describe('markup', () => {
  // Each script throws, which fails the journey if it ever runs.
  const MARKUP =
    '<script>throw 1</script><img src=pixel onerror="throw 2">[Tap](javascript:throw(3))';

  test('in an article makes no script, image or link', async () => {
    await insertArticle(clinic.context, {
      title: 'Sleep well',
      body: `${MARKUP} ![A chart](${clinic.url}/pixel)`,
    });

    const page = await readAs('Noa', /^Sleep well/);
    const paragraph = page.frameLocator('iframe').locator('body > p');

    expect(await paragraph.innerHTML()).toBe(
      '&lt;script&gt;throw 1&lt;/script&gt;&lt;img src=pixel onerror="throw 2"&gt;Tap A chart',
    );
  });

  test('that reached the page anyway could load no image', async () => {
    await insertArticle(clinic.context, { title: 'Sleep well' });
    const page = await readAs('Noa', /^Sleep well/);
    const paragraph = page.frameLocator('iframe').locator('body > p');
    const refusal = page.waitForEvent('console', message =>
      message.text().includes('/pixel'),
    );

    await paragraph.evaluate((element, url) => {
      element.innerHTML = `<img src="${url}/pixel">`;
    }, clinic.url);

    expect((await refusal).text()).toContain('Content Security Policy');
  });

  test('stays text in a title, a name and a comment', async () => {
    const title = `Sleep ${MARKUP}`;
    const article = await insertArticle(clinic.context, { title });
    const commenter = await clinic.member({ preferredName: `${MARKUP} Kit` });
    await insertComment(clinic.context, {
      articleId: article.id,
      userId: commenter.id,
      text: `Hello ${MARKUP}`,
    });

    const page = await readAs('Noa', /^Sleep/);

    expect([
      await see(page, /^Hello /),
      await see(page, /^<script>.* Kit$/),
      await see(page, /^Sleep /),
    ]).toEqual([`Hello ${MARKUP}`, `${MARKUP} Kit`, title]);
  });
});
