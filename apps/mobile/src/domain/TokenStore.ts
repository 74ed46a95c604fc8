/** The token is stored with its owner, so that it can never be paired with another user's outbox. */
export type StoredToken = { userId: string; token: string };

export type TokenStore = {
  getToken: () => Promise<StoredToken | null>;
  setToken: (storedToken: StoredToken) => Promise<void>;
  deleteToken: () => Promise<void>;
};
