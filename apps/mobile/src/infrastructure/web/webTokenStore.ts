import { parseJsonObject } from "../../api/parseJsonObject";
import type { KeyValueStorage } from "../../domain/KeyValueStorage";
import type { StoredToken, TokenStore } from "../../domain/TokenStore";

const TOKEN_KEY = "token";

/** A browser has no keychain, so the token shares the origin's storage. */
export function createWebTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    getToken: async () => parseJsonObject<StoredToken>((await storage.getItems([TOKEN_KEY]))[0]),
    setToken: (storedToken) => storage.setItems([[TOKEN_KEY, JSON.stringify(storedToken)]]),
    deleteToken: () => storage.removeItems([TOKEN_KEY]),
  };
}
