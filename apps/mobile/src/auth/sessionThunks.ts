import type { SignInResult } from "@hazroom/domain/schemas/account";
import type { AppThunk } from "../redux/store";
import { deleteUser } from "../services/account";
import { revokeToken } from "../services/auth";

/** Signs out whoever else is signed in, then starts the session of `result`. */
export function signIn(result: SignInResult): AppThunk {
  return async (dispatch, getState, { userSession }) => {
    const { user } = getState().auth;
    if (user && user.id !== result.user.id) await dispatch(signOut());
    await userSession.start(result);
  };
}

/** Works offline: a token that cannot be revoked is still erased, and then expires unused. */
export function signOut(): AppThunk {
  return async (_dispatch, _getState, { apiClient, userSession }) => {
    await revokeToken(apiClient).catch(() => undefined);
    await userSession.end();
  };
}

export function deleteAccount(): AppThunk {
  return async (_dispatch, _getState, { apiClient, userSession }) => {
    await deleteUser(apiClient);
    await userSession.end({ isAccountDeleted: true });
  };
}
