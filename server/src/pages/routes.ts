import { formatPhone } from '@andante/contract/formats';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Api } from '../api';
import type { Context } from '../context';
import { toRefusal } from '../errors';
import { countTry, type Limit } from '../limits';
import { startPage, withProblem } from './deletionPages';
import { deletionStep, pageToRetry, takeDeletionStep } from './deletionSteps';
import { markup } from './markup';
import { privacyPage } from './privacyPage';
import { renderPage, type WebPage } from './renderPage';

const STEPS_PER_NETWORK: Limit = {
  name: 'deletion-page',
  times: 60,
  minutes: 15,
};

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

/** The web pages that the app stores ask for. */
export const pagesRoutes = (api: Api, context: Context) => {
  const send = async (reply: FastifyReply, { title, body }: WebPage) => {
    const clinic = await context.db
      .selectFrom('clinic')
      .select(['name', 'phone'])
      .executeTakeFirst();
    const contact =
      clinic &&
      markup`<p>Questions? <a href="tel:${clinic.phone}">Call ${clinic.name} at ${formatPhone(clinic.phone)}</a>.</p>`;

    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', CONTENT_POLICY)
      .send(renderPage({ title, body: markup`${body}${contact}` }));
  };

  api.get(
    '/privacy',
    {
      config: { allow: 'anyone' },
      schema: { summary: 'The privacy terms, as a web page' },
    },
    (_request, reply) => send(reply, privacyPage),
  );

  api.get(
    '/delete-account',
    {
      config: { allow: 'anyone' },
      schema: { summary: 'The web page for deleting an account' },
    },
    (_request, reply) => send(reply, startPage()),
  );

  // A scope of its own, so that no other route accepts a form or refuses with a page.
  api.register(async scope => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      async (_request: FastifyRequest, body: string) =>
        Object.fromEntries(new URLSearchParams(body)),
    );
    scope.setErrorHandler((error, request, reply) => {
      const { status, message } = toRefusal(error, request.log);
      return send(
        reply.status(status),
        withProblem(pageToRetry(request.body), message),
      );
    });

    scope.withTypeProvider<ZodTypeProvider>().post(
      '/delete-account',
      {
        config: { allow: 'anyone' },
        onRequest: request => countTry(context, STEPS_PER_NETWORK, request.ip),
        schema: {
          summary: 'One step of the web page for deleting an account',
          body: deletionStep,
        },
      },
      async ({ body }, reply) =>
        send(reply, await takeDeletionStep(context, body)),
    );
  });
};
