import pg from "pg";
import { vi } from "vitest";

const BACKGROUND_STATEMENT = /graphile_worker|job_runner_heartbeats|pg_notify|socket_io|^listen/i;

/** Counts the SQL statements that this process sends during `action`, apart from background work. */
export async function countStatements(action: () => Promise<unknown>): Promise<number> {
  const querySpy = vi.spyOn(pg.Client.prototype, "query");
  try {
    await action();
    const queries = querySpy.mock.calls.map(([query]) => query as unknown as pg.QueryConfig);
    // Only the application's pool passes both of these properties for every statement.
    return queries.filter(({ text, values }) => values && !BACKGROUND_STATEMENT.test(text)).length;
  } finally {
    querySpy.mockRestore();
  }
}
