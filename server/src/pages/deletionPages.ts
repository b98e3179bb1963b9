import { CODE_LENGTH } from '@andante/contract/auth';
import {
  AFTER_DELETION,
  type DeletionPlan,
  ERASED_WITH_ACCOUNT,
  KEPT_BY_CLINIC,
  WHY_RECORDS_ARE_KEPT,
} from '@andante/contract/deletion';
import { formatMoney } from '@andante/contract/formats';
import { type Markup, markup } from './markup';
import type { WebPage } from './renderPage';
import { inFull } from './inFull';

const list = (lines: string[]) =>
  markup`<ul>${lines.map(line => markup`<li>${line}</li>`)}</ul>`;

/** Posts back to the page's own address, which holds behind a proxy that adds a path. */
const form = (
  hidden: Record<string, string | number>,
  fields: Markup,
) => markup`
  <form method="post">
    ${Object.entries(hidden).map(([name, value]) => markup`<input type="hidden" name="${name}" value="${value}">`)}
    ${fields}
  </form>`;

const ERASED_AND_KEPT = markup`
  <h2>What is erased</h2>${list(ERASED_WITH_ACCOUNT)}
  <h2>What the clinic keeps</h2>${list(KEPT_BY_CLINIC)}
  <p>${WHY_RECORDS_ARE_KEPT} Anything left on your clinic bill is still owed.</p>`;

export const startPage = (email = ''): WebPage => ({
  title: 'Delete your account',
  body: markup`
    <p>In the Andante app, open Profile &amp; Settings and choose Delete account. Without the app, start here.</p>
    <p>Deleting cancels your upcoming visits. You’ll see what is refunded before anything changes.</p>
    ${form(
      { step: 'email' },
      markup`
        <label>Email <input name="email" type="email" autocomplete="email" value="${email}" required></label>
        <button>Continue</button>`,
    )}
    ${ERASED_AND_KEPT}`,
});

export const signInPage = (email = ''): WebPage => ({
  title: 'Confirm it’s you',
  body: markup`
    <p>We sent a code to ${email}. <a href="delete-account">Start again</a> for a new one.</p>
    ${form(
      { step: 'code', email },
      markup`
        <label>${CODE_LENGTH}-digit code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>
        <button>Continue with the code</button>`,
    )}
    <p>If your account always asks for its password, use that instead.</p>
    ${form(
      { step: 'password', email },
      markup`
        <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
        <button>Continue with the password</button>`,
    )}`,
});

const cancelledVisit = (
  visit: DeletionPlan['visits'][number],
  zone: string,
) => markup`
  <article>
    <h3>${inFull(visit.start, visit.location?.timezone ?? zone)}</h3>
    ${formatMoney(visit.priceCents)} ${visit.isRefunded ? 'will be refunded.' : 'won’t be refunded, because free changes have ended.'}
  </article>`;

export const reviewPage = (
  { visits, forfeitedCents, openRefills }: DeletionPlan,
  { token, zone }: { token: string; zone: string },
): WebPage => ({
  title: 'Before you go',
  body: markup`
    <h2>Visits that will be cancelled</h2>
    ${visits.length > 0 ? visits.map(visit => cancelledVisit(visit, zone)) : markup`<p>You have no upcoming visits.</p>`}
    ${openRefills > 0 ? markup`<p>Refill requests that are still open won’t be answered.</p>` : null}
    ${ERASED_AND_KEPT}
    ${form(
      { step: 'confirm', token, forfeitedCents },
      markup`<button class="danger">Delete my account for good</button>`,
    )}`,
});

export const deletedPage: WebPage = {
  title: 'Your account is deleted',
  body: markup`<p>${AFTER_DELETION}</p>`,
};

export const withProblem = (
  { title, body }: WebPage,
  problem: string,
): WebPage => ({
  title,
  body: markup`<p role="alert">${problem}</p>${body}`,
});
