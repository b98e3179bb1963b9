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

/** Each start on the grid at which a visit fits inside `hours` and clear of `taken`. */
export const openStarts = (
  hours: Span[],
  taken: Span[],
  duration: number,
): number[] => {
  const obstacles = merge(taken);
  const starts: number[] = [];
  let next = 0;

  for (const [opens, closes] of merge(hours)) {
    let start = nextOnGrid(opens);

    while (start + duration <= closes) {
      const obstacle = obstacles.at(next);
      if (!obstacle || start + duration <= obstacle[0]) {
        starts.push(start);
        start += SLOT_GRID_MINUTES;
      } else if (obstacle[1] <= start) {
        next += 1;
      } else {
        start = nextOnGrid(obstacle[1]);
      }
    }
  }
  return starts;
};
