import { userInfo } from "node:os";
import { Kysely, PostgresDialect, type Transaction as KyselyTransaction } from "kysely";
import pg from "pg";
import { withPreparedStatements } from "./preparedStatements";
import type { Tables } from "./tables";

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

/** Bounds both a connection attempt and the wait for a free connection of the pool. */
const CONNECTION_TIMEOUT_MS = 30_000;
const KEEPALIVE_DELAY_MS = 15_000;

const SESSION_SETTINGS = [
  // PostgreSQL otherwise keeps the locks of a host that vanished for over two hours.
  "tcp_keepalives_idle=15",
  "tcp_keepalives_interval=5",
  "tcp_keepalives_count=3",
  // A plan that is cached while its table is small must still use the index once it has grown.
  "random_page_cost=1.1",
  "jit=off",
  "TimeZone=UTC",
];

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) ([\d:]{8})(?:\.(\d{1,3})\d*)?\+00$/;

// pg takes its default role from $USER, which services and containers often lack. libpq asks the
// operating system.
pg.defaults.user ??= process.env.PGUSER ?? userInfo().username;

/** Makes each column's value equal to the JSON value that its audit event holds. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, (text) => text);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, (text) => {
    // Rearranging a UTC time is several times faster than going through `Date`.
    const [, date, time, fraction = ""] = UTC_TIMESTAMP.exec(text) ?? [];
    return date
      ? `${date}T${time}.${fraction.padEnd(3, "0")}Z`
      : parseTimestamp(text).toISOString();
  });
  return parsers;
}

type PoolOptions = {
  size?: number;
  types?: pg.CustomTypesConfig;
  /** Called when a connection is lost. The pool replaces it, and a query on it fails by itself. */
  onConnectionError?: (error: Error) => void;
};

export function createPool(databaseUrl: string, options: PoolOptions = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: options.size,
    application_name: "hazroom",
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    types: options.types,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
  });
  // An `error` event without a listener ends the process. The pool repeats its idle clients' errors.
  pool.on("connect", (client) => client.on("error", (error) => options.onConnectionError?.(error)));
  pool.on("error", () => undefined);
  return pool;
}

export function createDatabase(databaseUrl: string, options?: PoolOptions): Database {
  const pool = createPool(databaseUrl, { ...options, types: createTypeParsers() });
  return new Kysely({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });
}

/** Runs `read` against one consistent snapshot of the database. */
export function readSnapshot<Result>(
  database: Database,
  read: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only")
    .execute(read);
}
