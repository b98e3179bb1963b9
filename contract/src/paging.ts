import { z } from 'zod';
import { id } from './fields';

export const PAGE_SIZE = 20;

/** `after` is the `next` of the page before: the id of its last item. */
export const pageQuery = z.object({ after: id.optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** Makes a page from rows fetched with a limit of PAGE_SIZE + 1. */
export const toPage = <Item extends { id: string }>(
  rows: Item[],
): Page<Item> => ({
  items: rows.slice(0, PAGE_SIZE),
  next: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].id : null,
});
