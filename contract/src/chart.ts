import { z } from 'zod';
import { providerSchema } from './catalog';
import { id, text } from './fields';
import { pageQuery } from './paging';
import { visitSchema } from './visits';

export const authorSchema = providerSchema.pick({
  id: true,
  name: true,
  shortName: true,
});
export type Author = z.infer<typeof authorSchema>;

/** What a record, a goal and an action item have in common. */
export const chartEntrySchema = z.object({
  id: z.string(),
  author: authorSchema,
  /** Who saved it last. */
  editor: authorSchema,
  version: z.number(),
});
export type ChartEntry = z.infer<typeof chartEntrySchema>;

export const chartParams = z.object({ memberId: id });

/** The app chooses a new entry's id, so that a repeated save adds it once. */
export const chartEntryParams = chartParams.extend({ id });
export type ChartEntryParams = z.output<typeof chartEntryParams>;

export const UNSAVED_VERSION = 0;
const MAX_VERSION = 1_000_000;

/** The version that the provider was looking at. */
export const seenVersion = z
  .int('Give the version that you last saw.')
  .min(UNSAVED_VERSION)
  .max(MAX_VERSION);

export const retractQuery = z.object({
  version: z.coerce
    .number('Give the version that you last saw.')
    .pipe(seenVersion),
});

export const chartMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  pronouns: z.string().nullable(),
  dateOfBirth: z.string(),
  age: z.number(),
  state: z.string(),
});
export type ChartMember = z.infer<typeof chartMemberSchema>;

export const chartListQuery = pageQuery.extend({
  search: text(100).default(''),
});
export type ChartListQuery = z.output<typeof chartListQuery>;

/** A visit as the care team sees it, without its payment. */
export const chartVisitSchema = visitSchema
  .pick({
    id: true,
    status: true,
    service: true,
    provider: true,
    mode: true,
    location: true,
    start: true,
  })
  .extend({ hasSummary: z.boolean() });
export type ChartVisit = z.infer<typeof chartVisitSchema>;

export const chartSchema = z.object({
  member: chartMemberSchema,
  /** The caller's own visit that is under way, or comes next. */
  nextVisit: chartVisitSchema.nullable(),
  /** The caller's latest visit that has begun and has no summary yet. */
  visitToSummarize: chartVisitSchema.nullable(),
});
export type Chart = z.infer<typeof chartSchema>;
