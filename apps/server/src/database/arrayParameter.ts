import { sql, type RawBuilder } from "kysely";

/**
 * An array parameter whose length the planner cannot see. Given the length, PostgreSQL rates a plan
 * for one item above its cached plan for ten, and so plans a prepared statement on every call.
 */
export function createArrayParameter(
  values: readonly unknown[],
  itemType: "uuid" | "text",
): RawBuilder<unknown> {
  return sql`(SELECT ${values}::${sql.raw(itemType)}[])`;
}
