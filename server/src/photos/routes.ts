import { idParams } from '@andante/contract/fields';
import { MAX_PHOTO_BYTES, photoQuery } from '@andante/contract/photos';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from '../api';
import type { Context } from '../context';
import { readPhoto, savePhoto } from './photos';

const photoBytes = z.custom<Buffer>(
  Buffer.isBuffer,
  'Send the photo’s bytes as the body.',
);

export const photosRoutes = (api: Api, context: Context) => {
  // In a scope of its own, only this route takes raw bytes, whatever type they claim.
  api.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      { parseAs: 'buffer' },
      (_request, body, done) => done(null, body),
    );

    scope.withTypeProvider<ZodTypeProvider>().put(
      '/photos/:id',
      {
        bodyLimit: MAX_PHOTO_BYTES,
        config: { allow: ['member', 'coordinator'] },
        schema: {
          summary: 'Upload a photo for a message',
          consumes: ['application/octet-stream'],
          params: idParams,
          body: photoBytes,
        },
      },
      ({ caller, params, body }) => savePhoto(context, caller, params.id, body),
    );
  });

  api.get(
    '/photos/:id',
    {
      config: { allow: ['member', 'coordinator', 'provider'] },
      schema: {
        summary: 'A photo from a message or a refill request, as JPEG',
        params: idParams,
        querystring: photoQuery,
      },
    },
    async ({ caller, params, query }, reply) => {
      const jpeg = await readPhoto(context, caller, params.id, query.size);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
};
