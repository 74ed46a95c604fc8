import * as SecureStore from "expo-secure-store";
import { createNativeTokenStore } from "./nativeTokenStore";

jest.mock("expo-secure-store", () => {
  const library = jest.requireActual("expo-secure-store");
  const valueByKey = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => valueByKey.get(key) ?? null,
    deleteItemAsync: async (key: string) => void valueByKey.delete(key),
    setItemAsync: jest.fn(async (key: string, value: string) => {
      // Throws for a key or a value that the library does not accept.
      await library.setItemAsync(key, value);
      valueByKey.set(key, value);
    }),
  };
});

it("keeps the token on this device only, until it is deleted", async () => {
  const storedToken = { userId: "user", token: "secret" };
  expect(await createNativeTokenStore().getToken()).toBeNull();

  await createNativeTokenStore().setToken(storedToken);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect(await createNativeTokenStore().getToken()).toEqual(storedToken);
  await createNativeTokenStore().deleteToken();
  expect(await createNativeTokenStore().getToken()).toBeNull();
});
