import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import { OPERATOR_ACTOR } from "../../src/modules/access/actor";
import { writeStudy } from "../../src/modules/write-path/writeStudy";
import { createApiClient } from "../apiClient";
import { createParkMutation, createStudy, createStudyFixture, sendMutations } from "../fixtures";
import { buildTemporaryServer, spawnServer, type ServerProcess } from "../serverProcess";
import { createTestDeployment, startDeploymentServer } from "../startTestServer";
import { SAMPLE_SUGGESTIONS } from "../suggestions/importSamples";
import { MODEL, postDrawing, postFile } from "../suggestions/reviewFixtures";
import { terminateConnections, waitForLockWaiter } from "../temporaryDatabase";
import { verifyAllLogs } from "../verifyAllLogs";
import { waitUntil } from "../waitUntil";
import { createSwitchableFileStore, startSmtpRelay } from "./faults";
import { startWorkload } from "./workload";

const KILL_COUNT = Number(process.env.FAULT_KILL_COUNT ?? 3);
/** One in this many kills is followed by an outage of PostgreSQL, SMTP and the file store. */
const KILLS_PER_OUTAGE = 8;
const JOB_TIMEOUT_MS = 600_000;

let build: Awaited<ReturnType<typeof buildTemporaryServer>>;
beforeAll(async () => void (build = await buildTemporaryServer()));
afterAll(() => build.remove());

function startProcess(environment: Record<string, string>): ServerProcess {
  const serverProcess = spawnServer(build.entryPath, environment);
  onTestFinished(async () => void (await serverProcess.kill("SIGKILL")));
  return serverProcess;
}

/** `inspector` creates fixtures and reads results. It runs no jobs. */
async function createInspectedDeployment() {
  const deployment = await createTestDeployment();
  onTestFinished(deployment.remove);
  const fileStore = await createSwitchableFileStore(deployment.dataDirectory);
  const inspector = await startDeploymentServer(deployment, {
    environment: { JOB_CONCURRENCY: "0" },
  });
  onTestFinished(inspector.close);
  return { deployment, fileStore, inspector, ...(await createStudyFixture(inspector)) };
}

it("exits with status 1 and names a missing setting", async () => {
  const { code, errorOutput } = await startProcess({}).exit;

  expect(code).toBe(1);
  expect(errorOutput).toContain("DATABASE_URL is required");
  expect(errorOutput).not.toContain("    at ");
});

it("runs its workers from the build and, on SIGTERM, finishes the request in progress", async () => {
  const { deployment, inspector, admin, study } = await createInspectedDeployment();
  const serverProcess = startProcess(deployment.environment);
  const client = createApiClient(await serverProcess.waitUntilListening(), admin.token);
  const importPath = `/studies/${study.id}/suggestion-imports`;
  expect((await postDrawing(client, study.id)).status).toBe(201);
  expect(
    (await postFile(client, importPath, JSON.stringify(SAMPLE_SUGGESTIONS), MODEL)).status,
  ).toBe(201);
  let blockedRequest: ReturnType<typeof sendMutations> | undefined;

  await writeStudy(inspector.context, { studyId: study.id, actor: OPERATOR_ACTOR }, async () => {
    blockedRequest = sendMutations(client, study.id, [createParkMutation()]);
    await waitForLockWaiter(inspector.context.database);
    void serverProcess.kill("SIGTERM");
    await waitUntil(() =>
      client.get("/health").then(
        () => false,
        () => true,
      ),
    );
  });

  expect(await blockedRequest).toMatchObject([{ status: "applied" }]);
  expect(await serverProcess.exit).toMatchObject({ code: 0 });
});

it(
  "loses and duplicates nothing through kills and outages of PostgreSQL, SMTP and the file store",
  { timeout: JOB_TIMEOUT_MS + KILL_COUNT * 60_000 },
  async ({ annotate }) => {
    const { deployment, fileStore, inspector, admin, workspaceId, study } =
      await createInspectedDeployment();
    const { database } = inspector.context;
    const listEventIds = async () =>
      (await database.selectFrom("audit_events").select("id").execute()).map(({ id }) => id);
    const smtpRelay = await startSmtpRelay(deployment.inbox.smtpUrl);
    onTestFinished(smtpRelay.close);
    const environment = { ...deployment.environment, SMTP_URL: smtpRelay.smtpUrl };
    const processes = [startProcess(environment), startProcess(environment)];
    const serverUrls = await Promise.all(processes.map((child) => child.waitUntilListening()));
    const studyIds = [study.id, study.id, (await createStudy(admin, workspaceId)).id];
    const initialEventCount = (await listEventIds()).length;
    const workload = startWorkload({ token: admin.token, workspaceId, studyIds, serverUrls });
    const { result } = workload;

    async function waitForIncrease(getCount: () => number, increase: number): Promise<void> {
      const targetCount = getCount() + increase;
      await waitUntil(() => getCount() >= targetCount);
    }

    async function causeOutages(): Promise<void> {
      await terminateConnections(deployment.databaseUrl, async () => {
        await waitForIncrease(() => result.retryCount, 100);
        for (const url of serverUrls)
          expect((await createApiClient(url).get("/health")).status).toBe(503);
      });
      await waitForIncrease(() => result.acknowledgedIds.length, 10);
      smtpRelay.state.isAvailable = false;
      await fileStore.setAvailable(false);
      await Promise.all([
        waitForIncrease(() => smtpRelay.state.droppedCount, 1),
        waitForIncrease(() => result.unavailablePhotoCount, 3),
        workload.sendInvitation(),
        workload.requestExport(),
      ]);
      smtpRelay.state.isAvailable = true;
      await fileStore.setAvailable(true);
    }

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const index = killIndex % processes.length;
      await waitForIncrease(() => result.acknowledgedIds.length, 20);
      await workload.sendInvitation();
      // The port of a killed process can pass to another program.
      serverUrls[index] = serverUrls[1 - index]!;
      expect(await processes[index]!.kill("SIGKILL")).toMatchObject({ signal: "SIGKILL" });
      processes[index] = startProcess(environment);
      serverUrls[index] = await processes[index].waitUntilListening();
      if (killIndex % KILLS_PER_OUTAGE === 0) await causeOutages();
    }
    await terminateConnections(deployment.databaseUrl);
    await workload.sendInvitation();
    await workload.stop();

    const listExports = () => database.selectFrom("exports").select("state").execute();
    await waitUntil(
      async () => (await listExports()).every(({ state }) => state !== "requested"),
      JOB_TIMEOUT_MS,
    );
    await waitUntil(
      () => result.invitedEmails.every((email) => deployment.inbox.listMessages(email).length > 0),
      JOB_TIMEOUT_MS,
    );

    const eventIds = new Set(await listEventIds());
    expect(result.unexpectedResponses).toEqual([]);
    expect(result.acknowledgedIds.filter((id) => !eventIds.has(id))).toEqual([]);
    expect(eventIds.size - initialEventCount).toBe(result.expectedEventCount);
    expect((await listExports()).filter(({ state }) => state !== "ready")).toEqual([]);
    expect(await verifyAllLogs(inspector.context)).toEqual([]);
    for (const url of serverUrls)
      expect((await createApiClient(url).get("/health")).status).toBe(200);
    await annotate(
      `${KILL_COUNT} kills, ${result.expectedEventCount} events, ${result.retryCount} retries, ` +
        `${deployment.inbox.listMessages().length} mails for ${result.invitedEmails.length} invitations, ` +
        `${(await listExports()).length} exports`,
    );
  },
);
