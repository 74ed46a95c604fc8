import { ApiError } from "../api/ApiError";
import { parseJsonObject } from "../api/parseJsonObject";
import type { UserSession } from "../domain/UserSession";
import { type AuthState, expireToken, replaceAuth, SIGNED_OUT_STATE } from "../redux/authSlice";
import { replaceDrafts } from "../redux/draftsSlice";
import { resetOutbox } from "../redux/outboxSlice";
import { observeStore } from "../redux/store";
import {
  AUTH_KEY,
  CACHE_PREFIX,
  getDraftPrefix,
  getUserCachePrefix,
  removeEntries,
} from "./storageKeys";
import type { StudyViewCache } from "./studyViewCache";
import { addAbortListeners, type SyncContext } from "./syncContext";
import { createUserScope, type UserScope } from "./userScope";

type StoredAuth = Pick<AuthState, "user" | "workspaceId">;

export type SessionManager = UserSession & {
  /** Adopts the stored session, at start or after another tab has changed it. */
  restore: () => Promise<void>;
  /** Throws ApiError `unauthenticated` if nobody is signed in. */
  getScope: () => UserScope;
  stop: () => void;
};

export function createSessionManager(
  context: SyncContext,
  studyViews: StudyViewCache,
): SessionManager {
  const { apiClient, queryClient, reportError, storage, store, tabChannel, tokenStore } = context;
  const { writeWithEviction } = context.cacheEvictor;
  let current: { scope: UserScope; token: string | null; controller: AbortController } | null =
    null;

  function runTransition(task: () => Promise<void>): Promise<void> {
    return context.lockManager.runExclusive("auth", task);
  }

  function writeAuth({ user, workspaceId }: StoredAuth): Promise<void> {
    return writeWithEviction(() =>
      storage.setItems([[AUTH_KEY, JSON.stringify({ user, workspaceId })]]),
    );
  }

  function stop(): void {
    current?.controller.abort();
    apiClient.setToken(null);
  }

  /** Also completes a sign-out that the app did not survive. */
  async function deleteOtherCaches(keptUserId: string | undefined): Promise<void> {
    const isKept = (key: string): boolean =>
      keptUserId !== undefined && key.startsWith(getUserCachePrefix(keptUserId));
    const otherKeys = (await storage.getKeys(CACHE_PREFIX)).filter((key) => !isKept(key));
    if (otherKeys.length === 0) return;
    await context.imageCache.retainWorkspaces([]);
    await storage.removeItems(otherKeys);
  }

  /** The cache stays: a restored backup revokes every token, and the cache is then evidence. */
  function handleTokenExpired(token: string | null): void {
    stop();
    store.dispatch(expireToken());
    runTransition(async () => {
      if ((await tokenStore.getToken())?.token === token) await tokenStore.deleteToken();
    }).catch(reportError);
  }

  async function switchUser(
    { user, workspaceId }: StoredAuth,
    token: string | null,
  ): Promise<void> {
    stop();
    if (user?.id !== store.getState().auth.user?.id) {
      current = null;
      store.dispatch(replaceAuth(SIGNED_OUT_STATE));
      store.dispatch(resetOutbox());
      store.dispatch(replaceDrafts({}));
      queryClient.clear();
    }
    await deleteOtherCaches(user?.id);
    if (!user) return;

    const controller = new AbortController();
    const { signal } = controller;
    const scope = createUserScope({ ...context, userId: user.id, token, signal }, studyViews, () =>
      handleTokenExpired(token),
    );
    current = { scope, token, controller };
    await scope.load();
    if (signal.aborted) return;
    apiClient.setToken(token);
    await queryClient.invalidateQueries({ refetchType: "none" });
    store.dispatch(replaceAuth({ user, workspaceId, isTokenExpired: token === null }));
    if (token === null) return;

    const saveAuth = (auth: AuthState): void =>
      void runTransition(async () => {
        if ((await tokenStore.getToken())?.token === token) await writeAuth(auth);
      }).catch(reportError);
    addAbortListeners(
      signal,
      observeStore(store, (state) => state.auth, saveAuth),
    );
    scope.startSync(token);
  }

  return {
    restore: () =>
      runTransition(async () => {
        const [authText] = await storage.getItems([AUTH_KEY]);
        const auth = parseJsonObject<StoredAuth>(authText) ?? SIGNED_OUT_STATE;
        // A keychain that cannot be read asks for a sign-in, and loses nothing.
        const storedToken = await tokenStore.getToken().catch(() => null);
        const token =
          storedToken && storedToken.userId === auth.user?.id ? storedToken.token : null;
        if (token === null || token !== current?.token) await switchUser(auth, token);
      }),

    start: ({ token, user }) =>
      runTransition(async () => {
        const previous = store.getState().auth;
        const auth = {
          user,
          workspaceId: previous.user?.id === user.id ? previous.workspaceId : null,
        };
        await writeWithEviction(() => tokenStore.setToken({ userId: user.id, token }));
        await writeAuth(auth);
        await switchUser(auth, token);
        tabChannel.publish("auth");
      }),

    end: ({ isAccountDeleted = false } = {}) =>
      runTransition(async () => {
        const userId = store.getState().auth.user?.id;
        await tokenStore.deleteToken();
        await storage.removeItems([AUTH_KEY]);
        await switchUser(SIGNED_OUT_STATE, null);
        if (isAccountDeleted && userId) await removeEntries(storage, getDraftPrefix(userId));
        tabChannel.publish("auth");
      }),

    getScope() {
      if (!current) throw new ApiError("unauthenticated", "No user is signed in");
      return current.scope;
    },
    stop,
  };
}
