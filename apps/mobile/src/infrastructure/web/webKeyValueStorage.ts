import { type IDBPDatabase, openDB } from "idb";
import type { KeyValueStorage } from "../../domain/KeyValueStorage";

const DATABASE_NAME = "hazroom-storage";
const STORE_NAME = "entries";

type Schema = { [STORE_NAME]: { key: string; value: string } };

/** AsyncStorage's browser build uses localStorage, whose 5 MB do not hold one large study. */
export function createWebKeyValueStorage(): KeyValueStorage {
  let connection: Promise<IDBPDatabase<Schema>> | null = null;

  function openDatabase(): Promise<IDBPDatabase<Schema>> {
    connection ??= openDB<Schema>(DATABASE_NAME, 1, {
      upgrade: (database) => void database.createObjectStore(STORE_NAME),
      // Safari closes the connections of a tab that has been in the background.
      terminated: () => (connection = null),
    });
    return connection;
  }

  return {
    async getKeys(prefix) {
      const database = await openDatabase();
      return database.getAllKeys(STORE_NAME, IDBKeyRange.bound(prefix, `${prefix}\uffff`));
    },
    async getItems(keys) {
      const { store } = (await openDatabase()).transaction(STORE_NAME);
      return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
    },
    async setItems(entries) {
      const database = await openDatabase();
      const { store, done } = database.transaction(STORE_NAME, "readwrite", {
        durability: "strict",
      });
      await Promise.all([...entries.map(([key, value]) => store.put(value, key)), done]);
    },
    async removeItems(keys) {
      const { store, done } = (await openDatabase()).transaction(STORE_NAME, "readwrite");
      await Promise.all([...keys.map((key) => store.delete(key)), done]);
    },
  };
}
