import { DomainError } from "@hazroom/domain/errors";
import pg from "pg";

const UNIQUE_VIOLATION = "23505";

/**
 * SQLSTATE classes for a lost connection (08), a rolled-back transaction (40), exhausted resources
 * (53) and operator intervention (57), and the codes for a standby and an idle transaction.
 */
const TRANSIENT_SQLSTATE = /^(08|40|53|57|25006|25P03)/;
const NETWORK_SYSCALLS = ["connect", "getaddrinfo"];
const NETWORK_ERROR_CODES = ["ECONNREFUSED", "ECONNRESET", "EPIPE", "ETIMEDOUT"];

/** pg, pg-pool and Kysely report these conditions with a message and no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client .* is not queryable|timeout exceeded when trying to connect|timeout expired|Postgres connection has been discarded)/;

/** A prepared `SELECT *` fails once a migration has added a column to its table. */
export function isStaleStatement(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === "RevalidateCachedQuery";
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}

/** Whether the same request can succeed later, with no change to the server. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  if (isStaleStatement(error)) return true;
  if (error instanceof pg.DatabaseError) {
    // A fatal error ends or refuses the session, whatever the statement was.
    return error.severity === "FATAL" || TRANSIENT_SQLSTATE.test(error.code ?? "");
  }
  return (
    NETWORK_SYSCALLS.includes(error.syscall ?? "") ||
    NETWORK_ERROR_CODES.includes(error.code ?? "") ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** Rethrows an outage as `unavailable`, which a child process can report, and the rest as it is. */
export function rethrowDatabaseError(error: Error): never {
  if (!isDatabaseUnavailable(error)) throw error;
  throw new DomainError("unavailable", "the database is unavailable");
}
