import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChatWork } from '../work/chatWork';
import type { PlanWork } from '../work/planWork';
import { phoneErased } from './sessionReducer';

/** Work in one lane is sent in the order written. Lanes don't wait for each other. */
export type Work = ChatWork | PlanWork;

export interface OutboxItem<Kind extends Work = Work> {
  /** Also the client id by which the server drops a repeat. */
  id: string;
  work: Kind;
  queuedAt: string;
  /** Why the server refused it. It then holds nothing up, and stays until retried or discarded. */
  failure: string | null;
}

const initialState: OutboxItem[] = [];

const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** A retried item goes to the back. */
    workQueued: (items, { payload }: PayloadAction<OutboxItem>) => [
      ...items.filter(item => item.id !== payload.id),
      payload,
    ],
    workFailed: (
      items,
      { payload }: PayloadAction<{ id: string; failure: string }>,
    ) =>
      items.map(item =>
        item.id === payload.id ? { ...item, failure: payload.failure } : item,
      ),
    workRemoved: (items, { payload: id }: PayloadAction<string>) =>
      items.filter(item => item.id !== id),
  },
  extraReducers: builder => builder.addCase(phoneErased, () => initialState),
});

export const { workQueued, workFailed, workRemoved } = outbox.actions;
export const outboxReducer = outbox.reducer;
