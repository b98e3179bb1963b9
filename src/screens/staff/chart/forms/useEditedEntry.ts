import { type ChartEntry, UNSAVED_VERSION } from '@andante/contract/chart';
import { useState } from 'react';
import type { SeenEntry } from '../../../../network/chart';
import { useNewId } from '../../../../shared/hooks/useNewId';

export interface EditedEntry<Entry> {
  isNew: boolean;
  /** Goes with every save and delete. */
  seen: SeenEntry;
  /** What someone has saved since. */
  newer: Entry | undefined;
  markSeen(entry: Entry): void;
}

/** Tracks the entry that a form was opened on, or a new one, against the chart's `current` entries. */
export const useEditedEntry = <Entry extends ChartEntry>(
  opened: Entry | undefined,
  current: Entry[] = [],
): EditedEntry<Entry> => {
  const newId = useNewId();
  const [seen, setSeen] = useState(() => ({
    id: opened?.id ?? newId(),
    version: opened?.version ?? UNSAVED_VERSION,
  }));

  return {
    isNew: !opened,
    seen,
    newer: current.find(
      entry => entry.id === seen.id && entry.version > seen.version,
    ),
    markSeen: ({ id, version }) => setSeen({ id, version }),
  };
};
