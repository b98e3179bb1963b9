import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { phoneErased, signInExpired } from './sessionReducer';

const MAX_COPIES = 40;

export interface SavedCopy {
  queryHash: string;
  queryKey: unknown[];
  data: unknown;
}

interface SavedState {
  copies: SavedCopy[];
  /** When the server last answered. */
  updatedAt: string | null;
}

const initialState: SavedState = { copies: [], updatedAt: null };

const savedCopies = createSlice({
  name: 'savedCopies',
  initialState,
  reducers: {
    copySaved: (state, { payload }: PayloadAction<SavedCopy>) => {
      const others = state.copies.filter(
        copy => copy.queryHash !== payload.queryHash,
      );
      state.copies = [payload, ...others].slice(0, MAX_COPIES);
    },
    serverAnswered: (state, { payload }: PayloadAction<string>) => {
      state.updatedAt = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(phoneErased, signInExpired), () => initialState),
});

export const { copySaved, serverAnswered } = savedCopies.actions;
export const savedCopiesReducer = savedCopies.reducer;
