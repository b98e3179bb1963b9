import type { ThreadNote, ThreadNoteInput } from '@andante/contract/inbox';
import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { sql } from 'kysely';
import type { Caller, Context } from '../../context';
import { openThread } from '../readThread';
import { changeThread } from './changeThread';

/** Newest first. */
export const listNotes = async (
  context: Context,
  caller: Caller,
  memberId: string,
  after?: string,
): Promise<Page<ThreadNote>> => {
  const rows = await context.db
    .selectFrom('threadNotes')
    .innerJoin('users', 'users.id', 'authorId')
    .select([
      'threadNotes.id',
      'text',
      'preferredName as authorName',
      'threadNotes.createdAt',
    ])
    .where('memberId', '=', await openThread(context, caller, memberId))
    .$if(after !== undefined, query =>
      query.where(
        sql`(thread_notes.created_at, thread_notes.id)`,
        '<',
        sql`(select created_at, id from thread_notes where id = ${after})`,
      ),
    )
    .orderBy('threadNotes.createdAt', 'desc')
    .orderBy('threadNotes.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  return toPage(
    rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })),
  );
};

export const addNote = (
  context: Context,
  caller: Caller,
  memberId: string,
  note: ThreadNoteInput,
): Promise<void> =>
  changeThread(context, caller, memberId, tx =>
    tx
      .insertInto('threadNotes')
      .values({
        ...note,
        memberId,
        authorId: caller.id,
        createdAt: context.clock.now(),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute(),
  );
