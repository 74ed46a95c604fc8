import { sql } from "kysely";
import { beforeAll, describe, expect, it } from "vitest";
import { createStudyFixture, sendMutations } from "../../../test/fixtures";
import { createClosedSessionMutations } from "../../../test/registerFixtures";
import { acceptSuggestion, addSuggestion } from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";
import { RECORD_TABLES } from "./recordTables";

const server = useTestServer();

describe("SQL from outside the write path", () => {
  beforeAll(async () => {
    const { admin, study } = await createStudyFixture(server);
    await sendMutations(admin, study.id, createClosedSessionMutations());
    await acceptSuggestion(admin, await addSuggestion(admin, study.id));
  });

  const loggedTables = [...new Set(Object.values(RECORD_TABLES).map(({ table }) => table))];

  it.each([
    "UPDATE audit_events SET payload = '{}'",
    "UPDATE suggestions SET state = 'pending'",
    "UPDATE sessions SET state = 'open'",
    "UPDATE attendances SET present = false",
    `INSERT INTO attendances SELECT (jsonb_populate_record(attendances, jsonb_build_object('id', gen_random_uuid()))).* FROM attendances`,
    ...["audit_events", "audit_logs", ...loggedTables].flatMap((table) => [
      `DELETE FROM ${table}`,
      `TRUNCATE ${table} CASCADE`,
    ]),
  ])("fails for %s", async (statement) => {
    await expect(sql.raw(statement).execute(server.context.database)).rejects.toThrow(
      "is not allowed",
    );
  });

  it("cannot switch a trigger off with session_replication_role", async () => {
    const { rows } = await sql`
      SELECT DISTINCT tgenabled FROM pg_trigger JOIN pg_class ON pg_class.oid = tgrelid
      WHERE NOT tgisinternal AND relnamespace = 'public'::regnamespace
    `.execute(server.context.database);

    expect(rows).toEqual([{ tgenabled: "A" }]);
  });
});

it.each(
  Object.entries(RECORD_TABLES).filter(([recordType]) => recordType !== "study_registration"),
)(
  "logs every column of a %s except email addresses and secrets, and knows its times",
  async (_recordType, { table, fields, timeFields }) => {
    const tables = await server.context.database.introspection.getTables();
    const columns = tables.find(({ name }) => name === table)?.columns ?? [];
    const names = columns.map(({ name }) => name);
    const timeColumns = columns.filter(({ dataType }) => dataType === "timestamptz");

    expect(timeColumns.map(({ name }) => name).sort()).toEqual([...timeFields].sort());
    expect(names.filter((name) => !["email", "secretHash"].includes(name)).sort()).toEqual(
      [...fields].sort(),
    );
  },
);
