import type { JournalEntry, MoodPoint } from '@andante/contract/journal';
import type { Plan } from '@andante/contract/plan';
import type { JournalWork, TickWork } from '../../shared/redux/work/planWork';

/* What a piece of work does to saved data: on screen while it waits, and in the cache once it has arrived. */

export const applyTick = (plan: Plan, { itemId, doneAt }: TickWork): Plan => ({
  goals: plan.goals.map(goal => ({
    ...goal,
    items: goal.items.map(item =>
      item.id === itemId ? { ...item, doneAt } : item,
    ),
  })),
});

/** Serves the list of entries and the list of their moods alike. */
export const applyJournalWork = <Entry extends MoodPoint>(
  entries: (Entry | JournalEntry)[],
  { kind, entry }: JournalWork,
): (Entry | JournalEntry)[] => {
  const isIt = (other: MoodPoint) => other.id === entry.id;
  const changed = (change: Partial<JournalEntry>) =>
    entries.map(other => (isIt(other) ? { ...other, ...change } : other));

  switch (kind) {
    case 'write':
      return entries.some(isIt) ? entries : [entry, ...entries];
    case 'edit':
      return changed({ text: entry.text, mood: entry.mood });
    case 'share':
      return changed({ sharedWithCareTeam: entry.sharedWithCareTeam });
    case 'delete':
      return entries.filter(other => !isIt(other));
  }
};
