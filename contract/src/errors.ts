import { z } from 'zod';

/** The body of every refusal, over HTTP and the socket. */
export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** The first message for each field, by its dotted path. */
export const fieldErrors = (error: z.ZodError): Record<string, string> =>
  Object.fromEntries(
    [...error.issues]
      .reverse()
      .map(issue => [issue.path.join('.'), issue.message]),
  );
