import {
  copySaved,
  MAX_COPIES,
  MAX_SAVED_BYTES,
  savedCopiesReducer,
  type SavedCopy,
} from './savedCopiesReducer';

const copy = (queryHash: string, details?: Partial<SavedCopy>): SavedCopy => ({
  queryHash,
  queryKey: [queryHash],
  data: null,
  bytes: 100,
  isEssential: false,
  ...details,
});

const keptAfterSaving = (copies: SavedCopy[]) =>
  copies
    .map(each => copySaved(each))
    .reduce(savedCopiesReducer, { copies: [] })
    .copies.map(({ queryHash }) => queryHash);

const SUMMARIES = Array.from({ length: MAX_COPIES }, (_, index) =>
  copy(`summary ${index}`),
);

test('a new answer replaces the copy of the same query', () => {
  expect(keptAfterSaving([copy('plan'), copy('plan')])).toEqual(['plan']);
});

test('the oldest copy goes when there are too many', () => {
  expect(keptAfterSaving([copy('topics'), ...SUMMARIES])).not.toContain(
    'topics',
  );
});

test('an essential copy outlasts newer ones', () => {
  const plan = copy('plan', { isEssential: true });

  expect(keptAfterSaving([plan, ...SUMMARIES])).toContain('plan');
});

test('the oldest copy goes when they are too large together', () => {
  const bytes = MAX_SAVED_BYTES * 0.6;

  expect(
    keptAfterSaving([copy('older', { bytes }), copy('newer', { bytes })]),
  ).toEqual(['newer']);
});

test('a copy too large to keep pushes out no other', () => {
  const huge = copy('huge', { bytes: MAX_SAVED_BYTES + 1 });

  expect(keptAfterSaving([copy('topics'), huge])).toEqual(['topics']);
});
