import type { User } from "@hazroom/domain/schemas/account";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type AuthState = {
  user: User | null;
  workspaceId: string | null;
  /** The server refused the token. The user's cache and outbox wait for their next sign-in. */
  isTokenExpired: boolean;
};

export const SIGNED_OUT_STATE: AuthState = { user: null, workspaceId: null, isTokenExpired: false };

export const authSlice = createSlice({
  name: "auth",
  initialState: SIGNED_OUT_STATE,
  reducers: {
    replaceAuth: (_state, action: PayloadAction<AuthState>) => action.payload,
    expireToken(state) {
      state.isTokenExpired = true;
    },
    /** Ignores a late response about a user who has signed out. */
    updateUser(state, action: PayloadAction<User>) {
      if (state.user?.id === action.payload.id) Object.assign(state.user, action.payload);
    },
    selectWorkspace(state, action: PayloadAction<string | null>) {
      state.workspaceId = action.payload;
    },
  },
});

export const { replaceAuth, expireToken, updateUser, selectWorkspace } = authSlice.actions;
