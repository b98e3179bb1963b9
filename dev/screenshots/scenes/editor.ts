import type { Page } from 'playwright-core';
import { openTab, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const shootWriting = async (page: Page, { shoot }: Stage) => {
  await tap(page, /^When is period pain/);
  await see(page, 'Byline');
  await shoot(page, 'edit');
  await tap(page, 'Unpublish');
  await shoot(page, 'unpublish');
  await tap(page, 'Keep it published');
  await type(page, 'Title', 'When is period pain too much to put up with?');
  await tap(page, 'Preview', 'tab');
  await shoot(page, 'preview');
  await tap(page, 'Discard my changes');
  await shoot(page, 'discard');
  await tap(page, 'Keep writing');
  await tap(page, 'Back');
  await shoot(page, 'articles');

  await tap(page, /^When your mind/);
  await type(page, 'Article', '');
  await tap(page, 'Publish');
  await page.getByText('Delete draft').scrollIntoViewIfNeeded();
  await shoot(page, 'write-mistake');
  await tap(page, 'Delete draft');
  await shoot(page, 'delete-draft');
  await tap(page, 'Delete for good');
  await tap(page, 'Drafts', 'radio');
  await see(page, 'No drafts');
  await shoot(page, 'articles-empty');
  await tap(page, 'Write an article');
  await shoot(page, 'new-article');
  await tap(page, 'Back');
};

const shootQueue = async (page: Page, { shoot }: Stage) => {
  await openTab(page, 'Reported');
  await see(page, 'detox tea');
  await shoot(page, 'reported');
  await tap(page, 'Keep hidden');
  await see(page, '1 comment needs');
  await tap(page, 'Keep visible');
  await see(page, 'All clear');
  await shoot(page, 'reported-empty');

  await tap(page, 'Reviewed', 'radio');
  await see(page, 'detox tea');
  await shoot(page, 'reviewed');
};

export const scene = async (stage: Stage) => {
  const page = await stage.phoneOf('ines');
  await shootWriting(page, stage);
  await shootQueue(page, stage);

  await tap(page, /^Open the article A softer/);
  await tap(page, 'Hide Robin’s comment');
  await stage.shoot(page, 'hide-comment');
  await page.context().setOffline(true);
  await tap(page, 'Hide comment');
  await see(page, 'couldn’t reach');
  await stage.shoot(page, 'hide-comment-offline');
};
