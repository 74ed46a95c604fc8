import { setImmediate } from "node:timers/promises";
import { type RawBuilder, sql } from "kysely";
import type { Transaction } from "../../database/connection";

/** A batch is processed without yielding, so this bounds the delay to other requests. */
const BATCH_ROW_COUNT = 250;

/**
 * Yields the rows of `query` in batches. Unlike keyset paging, a cursor assumes nothing about the
 * rows, so it cannot skip one that was inserted with a duplicate or negative key.
 */
export async function* streamRows<Row>(
  transaction: Transaction,
  query: RawBuilder<Row>,
): AsyncGenerator<Row[]> {
  const cursor = sql.id(crypto.randomUUID());
  await sql`DECLARE ${cursor} NO SCROLL CURSOR FOR ${query}`.execute(transaction);
  const fetchBatch = sql<Row>`FETCH ${sql.lit(BATCH_ROW_COUNT)} FROM ${cursor}`;
  let { rows } = await fetchBatch.execute(transaction);
  while (rows.length === BATCH_ROW_COUNT) {
    // PostgreSQL reads the next batch while the caller, which may never resume, processes this one.
    const nextBatch = fetchBatch.execute(transaction);
    nextBatch.catch(() => undefined);
    await setImmediate();
    yield rows;
    ({ rows } = await nextBatch);
  }
  yield rows;
}
