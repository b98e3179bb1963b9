import type { User } from '@andante/contract/account';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  user: User | null;
  /** Whose unsent work is on the phone. It outlives a sign-in that merely expired. */
  ownerId: string | null;
  /** How fresh the saved copies are. Kept beside them, it would have them all encrypted again each minute. */
  serverAnsweredAt?: string;
  wasJustDeleted?: boolean;
}

const initialState: SessionState = { user: null, ownerId: null };

const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<User>) => ({
      user: payload,
      ownerId: payload.id,
    }),
    userChanged: (state, { payload }: PayloadAction<User>) => {
      if (state.user?.id === payload.id) {
        state.user = payload;
      }
    },
    serverAnswered: (state, { payload }: PayloadAction<string>) => {
      state.serverAnsweredAt = payload;
    },
    signInExpired: state => {
      state.user = null;
    },
    accountDeleted: state => {
      state.wasJustDeleted = true;
    },
    deletionSeen: state => {
      state.wasJustDeleted = false;
    },
    /** Every reducer forgets everything. */
    phoneErased: () => initialState,
  },
});

export const {
  signedIn,
  userChanged,
  serverAnswered,
  signInExpired,
  accountDeleted,
  deletionSeen,
  phoneErased,
} = session.actions;
export const sessionReducer = session.reducer;
