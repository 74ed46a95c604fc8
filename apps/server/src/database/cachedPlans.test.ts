import { sql } from "kysely";
import { expect, it, onTestFinished } from "vitest";
import { getBody } from "../../test/apiClient";
import { createParkMutation, createStudyFixture, sendMutations } from "../../test/fixtures";
import { useTestServer } from "../../test/testServer";

const server = useTestServer({ environment: { DATABASE_POOL_SIZE: "2", JOB_CONCURRENCY: "0" } });

it("reuses a cached plan for every statement of a write and of a sync", async () => {
  const { admin, study } = await createStudyFixture(server);
  // Prepared statements belong to a connection, so only one is left for the requests.
  const idleTransaction = await server.context.database.startTransaction().execute();
  onTestFinished(() => idleTransaction.rollback().execute());

  for (let sequence = 1; sequence <= 40; sequence += 1) {
    await sendMutations(admin, study.id, [createParkMutation()]);
    const query = `afterSequence=${sequence}&fromTreeSize=${sequence}`;
    await getBody(admin.get(`/studies/${study.id}/changes?${query}`));
  }

  const { rows } = await sql<{ statement: string; isCached: boolean }>`
    SELECT statement, generic_plans > 0 AS "isCached" FROM pg_prepared_statements
  `.execute(server.context.database);
  expect(rows.length).toBeGreaterThan(5);
  expect(rows.filter(({ isCached }) => !isCached)).toEqual([]);
});
