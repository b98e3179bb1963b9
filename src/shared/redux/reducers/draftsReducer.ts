import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { phoneErased } from './sessionReducer';

const initialState: Record<string, string> = {};

const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftChanged: (
      state,
      { payload }: PayloadAction<{ key: string; text: string }>,
    ) => {
      if (payload.text) {
        state[payload.key] = payload.text;
      } else {
        delete state[payload.key];
      }
    },
  },
  extraReducers: builder => builder.addCase(phoneErased, () => initialState),
});

export const { draftChanged } = drafts.actions;
export const draftsReducer = drafts.reducer;
