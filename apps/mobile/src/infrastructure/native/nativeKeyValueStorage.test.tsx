import AsyncStorage from "@react-native-async-storage/async-storage";
import { createNativeKeyValueStorage } from "./nativeKeyValueStorage";

it("reads stored values in the order of their keys, whatever order SQLite returns", async () => {
  const storage = createNativeKeyValueStorage();
  await storage.setItems([
    ["outbox/b", "2"],
    ["outbox/a", "1"],
    ["cache/a", "3"],
  ]);
  const keys = ["outbox/a", "absent", "outbox/b"];
  const rows = await AsyncStorage.multiGet(keys);
  jest.mocked(AsyncStorage.multiGet).mockResolvedValueOnce([...rows].reverse());

  expect(await storage.getItems(keys)).toEqual(["1", null, "2"]);
  await storage.removeItems(["outbox/a"]);
  expect(await storage.getKeys("outbox/")).toEqual(["outbox/b"]);
});

it("passes no empty batch to AsyncStorage", async () => {
  const storage = createNativeKeyValueStorage();
  jest.clearAllMocks();

  await Promise.all([storage.getItems([]), storage.setItems([]), storage.removeItems([])]);

  for (const method of [AsyncStorage.multiGet, AsyncStorage.multiSet, AsyncStorage.multiRemove]) {
    expect(method).not.toHaveBeenCalled();
  }
});
