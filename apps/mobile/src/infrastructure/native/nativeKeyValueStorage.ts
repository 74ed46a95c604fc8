import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "../../domain/KeyValueStorage";

export function createNativeKeyValueStorage(): KeyValueStorage {
  // AsyncStorage's batch calls reject an empty list.
  return {
    async getKeys(prefix) {
      return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    },
    async getItems(keys) {
      if (keys.length === 0) return [];
      const valueByKey = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => valueByKey.get(key) ?? null);
    },
    async setItems(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeItems(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
