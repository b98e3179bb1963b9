import { CURRENT_TERMS_VERSION, TERMS } from '@andante/contract/terms';
import { markup } from './markup';
import type { WebPage } from './renderPage';

const { title, sections } = TERMS[CURRENT_TERMS_VERSION].privacy;

export const privacyPage: WebPage = {
  title,
  body: markup`
    <p><small>Version ${CURRENT_TERMS_VERSION}</small></p>
    ${sections.map(({ heading, body }) => markup`<h2>${heading}</h2><p>${body}</p>`)}
    <p>You can also <a href="delete-account">delete your account without the app</a>.</p>`,
};
