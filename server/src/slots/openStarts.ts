import { SLOT_GRID_MINUTES } from '@andante/contract/booking';

/** From its start up to but not including its end, in minutes since 1970. */
export type Span = [start: number, end: number];

const byStart = (a: Span, b: Span) => a[0] - b[0];

const nextOnGrid = (minute: number) =>
  Math.ceil(minute / SLOT_GRID_MINUTES) * SLOT_GRID_MINUTES;

/** Sorts spans, and joins those that touch or overlap. */
const merge = (spans: Span[]): Span[] => {
  const merged: Span[] = [];

  for (const [start, end] of [...spans].sort(byStart)) {
    const last = merged.at(-1);
    if (last && start <= last[1]) {
      last[1] = Math.max(last[1], end);
    } else {
      merged.push([start, end]);
    }
  }
  return merged;
};

/** What is left of `hours` around everything `taken`, in order. */
export const gapsIn = (hours: Span[], taken: Span[]): Span[] => {
  const obstacles = merge(taken);
  const gaps: Span[] = [];
  let next = 0;

  for (const [opens, closes] of merge(hours)) {
    let start = opens;

    while (start < closes) {
      const [takenFrom, takenUntil] = obstacles.at(next) ?? [closes, closes];
      if (takenUntil <= start) {
        next += 1;
        continue;
      }
      if (start < takenFrom) {
        gaps.push([start, Math.min(takenFrom, closes)]);
      }
      start = takenUntil;
    }
  }
  return gaps;
};

const overlapsAny = (spans: Span[], start: number, end: number) =>
  spans.some(span => span[0] < end && start < span[1]);

/** The first starts on the grid during a period at which a visit fits in a gap, clear of `busy`. */
export const openStarts = (
  gaps: Span[],
  { durationMin, busy }: { durationMin: number; busy: Span[] },
  [from, to]: Span,
  limit = Infinity,
): number[] => {
  const starts: number[] = [];

  for (const [opens, closes] of gaps) {
    if (opens >= to || starts.length >= limit) {
      break;
    }

    let start = nextOnGrid(Math.max(opens, from));
    while (
      start < to &&
      start + durationMin <= closes &&
      starts.length < limit
    ) {
      if (!overlapsAny(busy, start, start + durationMin)) {
        starts.push(start);
      }
      start += SLOT_GRID_MINUTES;
    }
  }
  return starts;
};
