import { z } from 'zod';
import { allergySchema } from './records';
import { afterVisitSchema } from './summaries';

/** What the chart adds to the member's own words on a provider's brief. */
export const briefSchema = z.object({
  age: z.number().nullable(),
  allergies: z.array(allergySchema),
  /** The latest earlier visit with a summary that this provider may read. */
  lastVisit: afterVisitSchema.nullable(),
});
export type Brief = z.output<typeof briefSchema>;
