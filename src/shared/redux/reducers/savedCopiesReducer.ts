import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { phoneErased, signInExpired } from './sessionReducer';

export const MAX_COPIES = 40;
/** Android reads about 2 MB from one storage entry, and escaping and base64 each add to the size. */
export const MAX_SAVED_BYTES = 900_000;

export interface SavedCopy {
  queryHash: string;
  queryKey: unknown[];
  data: unknown;
  bytes: number;
  /** Outlasts every other copy when room runs out. */
  isEssential: boolean;
}

const initialState: { copies: SavedCopy[] } = { copies: [] };

const withinBounds = (latestFirst: SavedCopy[]): SavedCopy[] => {
  const byWorth = [
    ...latestFirst.filter(copy => copy.isEssential),
    ...latestFirst.filter(copy => !copy.isEssential),
  ];
  const kept: SavedCopy[] = [];
  let room = MAX_SAVED_BYTES;

  for (const copy of byWorth) {
    if (kept.length < MAX_COPIES && copy.bytes <= room) {
      kept.push(copy);
      room -= copy.bytes;
    }
  }
  return kept;
};

const savedCopies = createSlice({
  name: 'savedCopies',
  initialState,
  reducers: {
    copySaved: (state, { payload }: PayloadAction<SavedCopy>) => {
      const others = state.copies.filter(
        copy => copy.queryHash !== payload.queryHash,
      );
      state.copies = withinBounds([payload, ...others]);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(phoneErased, signInExpired), () => initialState),
});

export const { copySaved } = savedCopies.actions;
export const savedCopiesReducer = savedCopies.reducer;
