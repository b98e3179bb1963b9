import type { Page } from 'playwright-core';
import { openTab, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const FEED = /\/articles\?/;
const COMMENTS = /\/comments/;

const scrollTo = (page: Page, text: string) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .scrollIntoViewIfNeeded();

const shootComments = async (page: Page, { shoot }: Stage) => {
  await scrollTo(page, 'I thought this was just normal.');
  await shoot(page, 'comments');
  await type(page, 'Add a comment as Noa', 'A heating pad got me through.');
  await shoot(page, 'commenting');

  await tap(page, 'Delete my comment');
  await shoot(page, 'delete-comment');
  await tap(page, 'Keep my comment');

  await tap(page, 'Report or block Priya');
  await tap(page, 'Someone may be in danger', 'radio');
  await shoot(page, 'report');
  await tap(page, 'Send report');
  await see(page, 'Thanks for telling us');
  await shoot(page, 'reported');
  await tap(page, 'Block Priya');
  await shoot(page, 'block');
  await tap(page, 'Block and hide their comments');

  await tap(page, 'Guidelines');
  await shoot(page, 'guidelines');
  await tap(page, 'Blocked people');
  await see(page, 'Unblock');
  await shoot(page, 'blocked-people');
  await tap(page, 'Unblock Priya');
  await see(page, 'Nobody is blocked');
  await shoot(page, 'blocked-people-empty');
};

const shootCommentStates = async ({ phoneOf, shoot, sample }: Stage) => {
  const page = await phoneOf('wren');
  await page.route(COMMENTS, route => route.abort());
  await tap(page, /When is period pain/);
  await scrollTo(page, 'Try again');
  await shoot(page, 'comments-failed');

  await sample.db.deleteFrom('comments').execute();
  await page.unroute(COMMENTS);
  await tap(page, 'Try again');
  await scrollTo(page, 'No comments yet');
  await shoot(page, 'comments-empty');

  await page.context().setOffline(true);
  await type(page, 'Add a comment as Wren', 'This helped.');
  await tap(page, 'Post comment');
  await tap(page, /^(Like|Unlike), /);
  await shoot(page, 'article-offline');
};

const shootFeedStates = async ({ phoneOf, shoot, sample }: Stage) => {
  const page = await phoneOf('wren');
  await openTab(page, 'Community');
  await type(page, 'Search articles', 'zebra');
  await see(page, 'No articles match');
  await shoot(page, 'search-empty');
  await type(page, 'Search articles', 'iron');
  await see(page, 'Iron-rich');
  await shoot(page, 'search');

  await tap(page, /^Iron-rich/);
  await scrollTo(page, 'Talk it through');
  await shoot(page, 'article-table');
  await tap(page, 'Back');

  await sample.db.updateTable('articles').set({ published: false }).execute();
  await tap(page, /^What counts/);
  await see(page, 'taken down');
  await shoot(page, 'article-taken-down');
  await tap(page, 'See other articles');

  await page.route(FEED, route => route.abort());
  await tap(page, 'Periods', 'radio');
  await see(page, 'That didn’t load');
  await shoot(page, 'feed-failed');
  await page.context().setOffline(true);
  await tap(page, 'Mental health', 'radio');
  await see(page, 'You’re offline');
  await shoot(page, 'feed-offline');

  const newcomer = await phoneOf('kit');
  await openTab(newcomer, 'Community');
  await see(newcomer, 'No articles yet');
  await shoot(newcomer, 'feed-empty');
};

export const scene = async (stage: Stage) => {
  const page = await stage.phoneOf('noa');
  await see(page, 'Your next visit');
  await scrollTo(page, 'When is period pain too much?');
  await stage.shoot(page, 'latest-reads');

  await openTab(page, 'Community');
  await see(page, 'Talking about STI tests');
  await stage.shoot(page, 'feed');

  await tap(page, /^When is period pain/);
  await see(page, '3 comments');
  await stage.shoot(page, 'article');

  await shootComments(page, stage);
  await shootCommentStates(stage);
  await shootFeedStates(stage);
};
