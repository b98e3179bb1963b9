import { type Expression, sql } from 'kysely';

/** A name without capitals, accents or apostrophes, so that "zoe" finds Zoë. */
export const plainly = (name: Expression<string>) =>
  sql`lower(regexp_replace(normalize(${name}, nfd), ${"[\u0300-\u036f'’]"}, '', 'g'))`;
