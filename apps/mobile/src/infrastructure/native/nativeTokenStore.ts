import * as SecureStore from "expo-secure-store";
import { parseJsonObject } from "../../api/parseJsonObject";
import type { StoredToken, TokenStore } from "../../domain/TokenStore";

const TOKEN_KEY = "hazroom.token";

export function createNativeTokenStore(): TokenStore {
  // The token must not move to another device with a backup.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getToken: async () =>
      parseJsonObject<StoredToken>(await SecureStore.getItemAsync(TOKEN_KEY, options)),
    setToken: (storedToken) =>
      SecureStore.setItemAsync(TOKEN_KEY, JSON.stringify(storedToken), options),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
