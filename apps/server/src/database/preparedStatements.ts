import type { PostgresPool, PostgresPoolClient } from "kysely";
import type pg from "pg";
import { isStaleStatement } from "./errors";

/** Bounds each connection's memory. Further statements are planned on every call. */
const MAX_PREPARED_STATEMENTS = 200;
/** A statement is prepared once it has run this often, so that rare ones take up no slot. */
const PREPARE_THRESHOLD = 20;
const MAX_COUNTED_STATEMENTS = 2_000;

function createPreparingClient(client: pg.PoolClient): PostgresPoolClient {
  const nameByText = new Map<string, string>();
  const useCountByText = new Map<string, number>();
  let hasStaleStatement = false;

  function getStatementName(text: string): string | undefined {
    if (!nameByText.has(text) && nameByText.size < MAX_PREPARED_STATEMENTS) {
      if (useCountByText.size >= MAX_COUNTED_STATEMENTS) useCountByText.clear();
      const useCount = (useCountByText.get(text) ?? 0) + 1;
      useCountByText.set(text, useCount);
      if (useCount >= PREPARE_THRESHOLD) nameByText.set(text, `statement_${nameByText.size}`);
    }
    return nameByText.get(text);
  }

  async function runQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    // Text without parameters can hold several statements, which cannot be prepared.
    const name = values.length > 0 ? getStatementName(text) : undefined;
    try {
      return await client.query({ name, text, values });
    } catch (error) {
      hasStaleStatement ||= isStaleStatement(error);
      throw error;
    }
  }

  return {
    query: runQuery as unknown as PostgresPoolClient["query"],
    release: (isBroken?: boolean) => client.release(isBroken || hasStaleStatement),
  };
}

/**
 * Adapts `pool` for Kysely, which never names a statement and so has PostgreSQL parse and plan each
 * one again. For the write path, that costs more than executing it.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const preparingClients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const preparingClient = preparingClients.get(client) ?? createPreparingClient(client);
      preparingClients.set(client, preparingClient);
      return preparingClient;
    },
    end: () => pool.end(),
  };
}
