import { z } from 'zod';

/** The body of every refusal, over HTTP and the socket. */
export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

// More than any form has, and few enough that a refusal stays small.
const MAX_ISSUES = 50;

/** The first message for each field, by its dotted path. */
export const fieldErrors = (error: z.ZodError): Record<string, string> =>
  Object.fromEntries(
    error.issues
      .slice(0, MAX_ISSUES)
      .reverse()
      .map(issue => [issue.path.join('.'), issue.message]),
  );
