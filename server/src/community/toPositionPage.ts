import { PAGE_SIZE } from '@andante/contract/paging';

/** The contract's `toPage` for rows that can be deleted while someone is paging through them. */
export const toPositionPage = <
  Row extends { position: number; createdAt: Date },
>(
  rows: Row[],
) => ({
  items: rows.slice(0, PAGE_SIZE).map(({ position, createdAt, ...item }) => ({
    ...item,
    createdAt: createdAt.toISOString(),
  })),
  next: rows.length > PAGE_SIZE ? String(rows[PAGE_SIZE - 1].position) : null,
});
