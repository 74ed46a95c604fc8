import type { SignInResult } from "@hazroom/domain/schemas/account";

export type UserSession = {
  /** Stores the token, loads the user's outbox, drafts and cache, and starts to sync. */
  start: (result: SignInResult) => Promise<void>;
  /** Clears the token and the cache. The outbox and drafts stay for the user's next sign-in. */
  end: (options?: { isAccountDeleted?: boolean }) => Promise<void>;
};
