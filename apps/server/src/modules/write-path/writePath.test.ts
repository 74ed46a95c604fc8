import { randomBytes } from "node:crypto";
import { openCheckpoint } from "@hazroom/audit-log/checkpoint";
import { describe, expect, it } from "vitest";
import {
  addMember,
  createParkMutation,
  createStudy,
  createStudyFixture,
  listEvents,
  sendMutations,
} from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";
import { waitForLockWaiter } from "../../../test/temporaryDatabase";
import type { LogHead } from "../../database/tables";
import {
  createAuditKeys,
  generateAuditKeyPair,
  nodeCrypto,
} from "../../infrastructure/auditCrypto";
import { OPERATOR_ACTOR } from "../access/actor";
import { verifyStoredLog } from "../audit/verifyStoredLog";
import { signHead } from "./headSignature";
import { getLogHead, lockStudyHead } from "./logRepository";
import { writeStudy } from "./writeStudy";

const server = useTestServer();

describe("appending", () => {
  it("numbers 30 concurrent writes without gaps and signs the resulting tree", async () => {
    const { admin, study } = await createStudyFixture(server);

    await Promise.all(
      Array.from({ length: 30 }, () => sendMutations(admin, study.id, [createParkMutation()])),
    );

    const { questions, checkpoint } = (await admin.get(`/studies/${study.id}/changes`)).body;
    expect(questions).toMatchObject(
      Array.from({ length: 30 }, (_, index) => ({ number: index + 1, lastSequence: index + 2 })),
    );
    const { verifierKeys } = server.context.auditKeys;
    expect(
      openCheckpoint(checkpoint, `hazroom/study/${study.id}`, verifierKeys, nodeCrypto),
    ).toMatchObject({ treeSize: 31 });
    expect(await verifyStoredLog(server.context, { kind: "study", id: study.id })).toMatchObject({
      eventCount: 31,
      failures: [],
    });
  });

  it("keeps event times from decreasing when the clock jumps back", async () => {
    const { admin, study } = await createStudyFixture(server);
    server.setTime(new Date(Date.now() - 3_600_000));

    await sendMutations(admin, study.id, [createParkMutation()]);

    const [creation, parking] = await listEvents(server, study.id);
    expect(parking?.at).toBe(creation?.at);
  });

  it("gives each event of a large batch its own salt, and stores its text unchanged", async () => {
    const { admin, study } = await createStudyFixture(server);
    const text = 'Line\nbreak\r\u2028, "quote", \\n, {NULL} and 🔒';
    const mutations = Array.from({ length: 300 }, () => createParkMutation({ text }));

    await sendMutations(admin, study.id, mutations);

    const payloads = (await listEvents(server, study.id)).slice(1).map(({ payload }) => payload);
    const salts = payloads.map(({ salt }) => salt).filter((salt) => /^[0-9a-f]{32}$/.test(salt));
    expect(new Set(salts).size).toBe(300);
    expect(new Set(payloads.map(({ record }) => record.text))).toEqual(new Set([text]));
    expect(await verifyStoredLog(server.context, { kind: "study", id: study.id })).toEqual({
      eventCount: 301,
      failures: [],
    });
  });

  it("stores nothing when a later statement of a write fails", async () => {
    const { admin, study } = await createStudyFixture(server);

    const failingWrite = writeStudy(
      server.context,
      { studyId: study.id, actor: OPERATOR_ACTOR },
      (write) => {
        for (let index = 0; index <= 300; index += 1) {
          const record = { ...study, title: index < 300 ? `Title ${index}` : "NUL \0" };
          write.append({ recordType: "study", action: "study.updated", record, previous: study });
        }
      },
    );

    await expect(failingWrite).rejects.toThrow("unsupported Unicode escape sequence");
    expect((await admin.get(`/studies/${study.id}/changes`)).body).toMatchObject({
      sequence: 1,
      study,
    });
    expect(await sendMutations(admin, study.id, [createParkMutation()])).toMatchObject([
      { status: "applied" },
    ]);
  });

  it("shows a write that waited for the lock what the previous writer committed", async () => {
    const { admin, study } = await createStudyFixture(server);
    let waitingRequest: ReturnType<typeof sendMutations> | undefined;

    await writeStudy(
      server.context,
      { studyId: study.id, actor: OPERATOR_ACTOR },
      async (write) => {
        waitingRequest = sendMutations(admin, study.id, [createParkMutation()]);
        await waitForLockWaiter(server.context.database);
        const record = { ...study, status: "archived" as const };
        write.append({ recordType: "study", action: "study.archived", record, previous: study });
      },
    );

    expect(await waitingRequest).toMatchObject([{ error: { code: "study_archived" } }]);
  });

  it("recognises a replay whose original commits while it waits for the lock", async () => {
    const { admin, study } = await createStudyFixture(server);
    const mutation = createParkMutation();
    const { database } = server.context;

    const requests = await database.transaction().execute(async (transaction) => {
      await lockStudyHead(transaction, study.id, null, []);
      const blockedRequests = [1, 2].map(() => sendMutations(admin, study.id, [mutation]));
      await waitForLockWaiter(database, 2);
      return blockedRequests;
    });

    const statuses = (await Promise.all(requests)).flat().map(({ status }) => status);
    expect(statuses.sort()).toEqual(["applied", "duplicate"]);
  });

  it("serves other studies while more writes wait for one study than the pool has connections", async () => {
    const { admin, workspaceId, study } = await createStudyFixture(server);
    const otherStudy = await createStudy(admin, workspaceId);
    const target = { studyId: study.id, actor: OPERATOR_ACTOR };
    let waitingWrites: Promise<unknown>[] = [];

    const results = await writeStudy(server.context, target, () => {
      waitingWrites = Array.from({ length: 20 }, () =>
        writeStudy(server.context, target, () => null),
      );
      return sendMutations(admin, otherStudy.id, [createParkMutation()]);
    });

    await Promise.all(waitingWrites);
    expect(results).toMatchObject([{ status: "applied" }]);
  });

  it("refuses a member who was deactivated after the request was authorised", async () => {
    const { admin, workspaceId, study } = await createStudyFixture(server);
    const { id, membershipId, displayName: name } = await addMember(server, workspaceId);
    const actor = {
      type: "user",
      id,
      name,
      workspaceId,
      membershipId,
      role: "member",
      isEngineer: false,
    } as const;
    await admin.patch(`/memberships/${membershipId}`, { active: false });

    const write = writeStudy(server.context, { studyId: study.id, actor }, () => "written");

    await expect(write).rejects.toMatchObject({ code: "not_found" });
  });
});

describe("a head that does not verify", () => {
  const otherKeys = createAuditKeys(generateAuditKeyPair().signerKey);

  it.each<[string, (head: LogHead) => Partial<LogHead>]>([
    ["other subtree hashes", () => ({ subtreeHashes: randomBytes(32) })],
    ["no subtree hashes", () => ({ subtreeHashes: Buffer.alloc(0) })],
    ["a smaller size", () => ({ treeSize: 1 })],
    [
      "the values of a new log",
      () => ({ treeSize: 0, checkpoint: "", subtreeHashes: Buffer.alloc(0) }),
    ],
    [
      "an edited checkpoint",
      (head) => ({ treeSize: 4, checkpoint: head.checkpoint.replace("\n2\n", "\n4\n") }),
    ],
    ["another key's signature", (head) => ({ checkpoint: signHead(head, otherKeys).checkpoint })],
    [
      "another log's origin",
      (head) => ({
        checkpoint: signHead({ ...head, studyId: null }, server.context.auditKeys).checkpoint,
      }),
    ],
  ])("refuses writes and serves reads when it has %s", async (_description, alterHead) => {
    const { admin, study } = await createStudyFixture(server);
    await sendMutations(admin, study.id, [createParkMutation()]);
    const { database } = server.context;
    const changes = alterHead(await getLogHead(database, study.id));
    await database.updateTable("audit_logs").set(changes).where("id", "=", study.id).execute();

    const write = await admin.post(`/studies/${study.id}/mutations`, {
      mutations: [createParkMutation()],
    });

    expect([write.status, write.body.error.code]).toEqual([503, "audit_log_corrupt"]);
    expect((await admin.get(`/studies/${study.id}/changes`)).status).toBe(200);
    expect(await listEvents(server, study.id)).toHaveLength(2);
  });
});
