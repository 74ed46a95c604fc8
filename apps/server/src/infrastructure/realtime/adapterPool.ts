import type pg from "pg";
import { createPool } from "../../database/connection";

/** One connection listens; the others publish. */
const POOL_SIZE = 4;

/**
 * Creates the pool of @socket.io/postgres-adapter, and calls `onListening` each time the adapter
 * has started to listen. The adapter reconnects after losing its listening client but never
 * releases that client, so a few lost connections would exhaust the pool.
 */
export function createAdapterPool(databaseUrl: string, onListening: () => void): pg.Pool {
  const pool = createPool(databaseUrl, { size: POOL_SIZE });
  const checkedOutClients = new WeakSet<pg.PoolClient>();
  const isListener = (client: pg.PoolClient): boolean =>
    checkedOutClients.has(client) && client.listenerCount("notification") > 0;

  pool.on("acquire", (client) => checkedOutClients.add(client));
  pool.on("release", (_error, client) => checkedOutClients.delete(client));
  pool.on("connect", (client) => {
    client.on("drain", () => {
      if (isListener(client)) setImmediate(onListening);
    });
    client.on("end", () => {
      if (isListener(client)) client.release(true);
    });
  });
  return pool;
}
