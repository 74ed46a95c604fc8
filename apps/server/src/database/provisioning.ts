import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";
import { ConfigurationError } from "../configurationError";

const CONNECTION_TIMEOUT_MS = 5_000;
const MAINTENANCE_DATABASE = "postgres";
/** Where Debian's and Homebrew's servers put their Unix socket. */
const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];

const INVALID_AUTHORIZATION = "28000";
const INVALID_PASSWORD = "28P01";
const UNKNOWN_DATABASE = "3D000";
const INSUFFICIENT_PRIVILEGE = "42501";
const DUPLICATE_DATABASE_CODES = ["42P04", "23505"];

/** Returns the address of a database on the local server. libpq's `PG*` variables apply. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const { PGHOST, PGPORT = "5432", PGUSER } = process.env;
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? "localhost";
  const user = PGUSER ?? userInfo().username;
  return `postgresql://${encodeURIComponent(user)}@${encodeURIComponent(host)}:${PGPORT}/${databaseName}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  // `URL` rejects the valid libpq form that has a user and no host.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function describeFix(code: string | undefined, client: pg.Client): string {
  switch (code) {
    case INVALID_AUTHORIZATION:
      return `create the role: sudo -u postgres createuser --createdb "${client.user}"`;
    case INVALID_PASSWORD:
      return "correct the user and password in DATABASE_URL";
    case UNKNOWN_DATABASE:
      return `create it: createdb --template=template0 --encoding=UTF8 "${client.database}"`;
    case INSUFFICIENT_PRIVILEGE:
      return `sudo -u postgres psql -c 'ALTER ROLE "${client.user}" CREATEDB'`;
    default:
      return (
        "start PostgreSQL (sudo service postgresql start, or brew services start postgresql), " +
        "or set DATABASE_URL=postgresql://user:password@host:5432/database"
      );
  }
}

/** Names the address without its password, the cause and the fix. */
function createConnectionError(error: unknown, client: pg.Client): ConfigurationError {
  const { code, message } = error as NodeJS.ErrnoException;
  const lines = [
    `Cannot use PostgreSQL at ${client.host}:${client.port} (role "${client.user}", database "${client.database}").`,
    `Cause: ${message || code}`,
    `Fix: ${describeFix(code, client)}`,
  ];
  return new ConfigurationError(lines.join("\n"), { cause: error });
}

async function runStatement<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
): Promise<Row[]> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } catch (error) {
    throw createConnectionError(error, client);
  } finally {
    await client.end();
  }
}

function createClient(connectionString: string): pg.Client {
  try {
    return new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  } catch (error) {
    const expectedForm = "postgresql://user:password@host:5432/database";
    throw new ConfigurationError(
      `Cannot read DATABASE_URL: ${(error as Error).message}. Expected ${expectedForm}`,
    );
  }
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(createClient(databaseUrl).database ?? "");
}

function getSqlState(error: unknown): string {
  return ((error as Error).cause as pg.DatabaseError | undefined)?.code ?? "";
}

/** Throws a `ConfigurationError` within seconds unless the database can hold records safely. */
export async function checkDatabase(databaseUrl: string): Promise<void> {
  const [row] = await runStatement<{ encoding: string; dateStyle: string }>(
    databaseUrl,
    `SELECT current_setting('server_encoding') AS encoding,
            current_setting('DateStyle') AS "dateStyle"`,
  );
  if (row?.encoding !== "UTF8" || !row.dateStyle.startsWith("ISO")) {
    throw new ConfigurationError(
      `The database has encoding ${row?.encoding} and DateStyle ${row?.dateStyle}; expected UTF8 and ISO.`,
    );
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    return await checkDatabase(databaseUrl);
  } catch (error) {
    if (getSqlState(error) !== UNKNOWN_DATABASE) throw error;
  }
  try {
    await runStatement(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } catch (error) {
    if (!DUPLICATE_DATABASE_CODES.includes(getSqlState(error))) throw error;
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  const statement = `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)}`;
  try {
    await runStatement(maintenanceUrl, `${statement} WITH (FORCE)`);
  } catch (error) {
    // FORCE may not end an autovacuum worker, whereas a plain DROP stops it.
    if (getSqlState(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    await runStatement(maintenanceUrl, statement);
  }
}
