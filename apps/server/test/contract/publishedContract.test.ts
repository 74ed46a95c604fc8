import { hash, randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { createParkMutation, createStudyFixture, sendMutations } from "../fixtures";
import { createStartMutation } from "../registerFixtures";
import { postSuggestions } from "../suggestions/reviewFixtures";
import { useTestServer } from "../testServer";
import { applyMutations, createAccessFixture, type AccessFixture } from "./accessFixture";
import { callOperation, getOutcome } from "./operations";
import { ROUTE_CASES } from "./routeCases";

// Other people's clients depend on these values, so none is imported from the implementation.

const RECORD_FIELDS = {
  user: "id displayName email",
  workspace: "id name plan studyLimit subscriptionStatus billingCustomerId",
  membership: "id workspaceId userId role isEngineer active displayName email company discipline",
  study: `id workspaceId title facility nodes status createdBy createdByName createdAt scope chairId
    lastSequence`,
  export: "id studyId state fileKey requestedAt format downloadUrl errorCode",
  event: "id workspaceId studyId actorId action targetId at payload sequence",
  verification: "id state isValid eventCount failures",
};

/** Each also has `id`, `studyId` and `lastSequence`. */
const COLLECTION_FIELDS = {
  sessions: `date startedAt endedAt state number startedBy startedByName closedBy closedByName nodes
    cancelReason`,
  attendances: `sessionId userId guestName present role markedBy markedByName markedAt displayName
    company discipline note`,
  questions: `sessionId text node raisedBy raisedByName raisedAt state answer answeredBy
    answeredByName answeredAt number createdBy createdByName`,
  suggestions: `kind text drawingRef basis confidence state decidedBy decidedByName decidedAt
    rejectReason number node deviation modelName modelVersion drawingId region displayedDrawingId
    supersedesId`,
  drawings: "reference revision title sha256 width height",
  recommendations: `text ownerId ownerName dueDate status sourceSuggestionId closedNote updatedAt
    number node createdBy createdByName originalDueDate outcome sourceQuestionId isLopaReferral
    lopaReference photoIds`,
  photos: `storageKey caption node takenBy takenByName takenAt uploadState number equipmentTag sha256
    width height byteCount captureSource isCaptureTimeKnown withdrawReason redactReason`,
  comments: "targetId text createdBy createdByName createdAt",
  signOffs: "statement signedSequence openItems signedBy signedByName signedAt",
  discrepancies: "checkpoint reportedBy reportedByName reportedAt",
};

const splitFields = (fields: string): string[] => fields.match(/\S+/g) ?? [];
const nestFields = (path: string, fields: string): string => fields.replace(/\S+/g, `${path}.$&`);

const RESULTS: [operation: string, status: number, ...fields: string[]][] = [
  ["GET /health", 200, "service status"],
  ["GET /audit-keys", 200, "verifierKeys.0"],
  ["POST /auth/magic", 202],
  [
    "GET /me",
    200,
    "invitations worksheetUrl",
    nestFields("user", RECORD_FIELDS.user),
    nestFields("workspaces.0", RECORD_FIELDS.workspace),
    nestFields("memberships.0", RECORD_FIELDS.membership),
  ],
  ["PATCH /me", 200, RECORD_FIELDS.user],
  ["PUT /me/password", 204],
  ["POST /workspaces", 201, RECORD_FIELDS.workspace],
  [
    "GET /workspaces/{id}/entitlement",
    200,
    "plan effectivePlan subscriptionStatus studyLimit studyCount",
    "canExport canInvite graceEndsAt manageUrl",
  ],
  ["GET /workspaces/{id}/members", 200, nestFields("members.0", RECORD_FIELDS.membership)],
  ["PATCH /memberships/{id}", 200, RECORD_FIELDS.membership],
  ["POST /workspaces/{id}/invitations", 201, "id email role isEngineer"],
  ["GET /workspaces/{id}/invitations", 200, "invitations.0.email"],
  ["DELETE /invitations/{id}", 204],
  ["POST /workspaces/{id}/api-keys", 201, "id name secret"],
  ["GET /workspaces/{id}/api-keys", 200, "apiKeys.0.name"],
  ["DELETE /api-keys/{id}", 204],
  ["POST /workspaces/{id}/studies", 201, RECORD_FIELDS.study],
  [
    "GET /workspaces/{id}/studies",
    200,
    nestFields("studies.0", `${RECORD_FIELDS.study} sequence openDueDates openQuestionCount`),
  ],
  ["POST /studies/{id}/archive", 200, RECORD_FIELDS.study],
  ["POST /studies/{id}/restore", 200, RECORD_FIELDS.study],
  ["POST /studies/{id}/mutations", 200, "results.0.id results.0.status sequence"],
  ["POST /studies/{id}/sign-offs", 201, COLLECTION_FIELDS.signOffs],
  [
    "GET /workspaces/{id}/recommendations",
    200,
    nestFields("recommendations.0", COLLECTION_FIELDS.recommendations),
  ],
  ["POST /studies/{id}/suggestions", 201, "suggestions.0.number duplicateCount"],
  ["POST /studies/{id}/suggestion-imports", 201, "suggestions duplicateCount"],
  ["POST /suggestions/{id}/decide", 200, "suggestion.decidedByName recommendation"],
  ["POST /suggestions/{id}/supersede", 201, COLLECTION_FIELDS.suggestions],
  ["GET /studies/{id}/accepted-items", 200, "items"],
  ["POST /studies/{id}/drawings", 201, COLLECTION_FIELDS.drawings],
  ["GET /drawings/{id}/file", 200],
  ["POST /studies/{id}/photos", 201, COLLECTION_FIELDS.photos],
  ["GET /photos/{id}/file", 200],
  ["GET /photos/{id}/thumbnail", 200],
  ["POST /photos/{id}/redact", 200, COLLECTION_FIELDS.photos],
  ["GET /studies/{id}/audit-events", 200, "hasMore", nestFields("events.0", RECORD_FIELDS.event)],
  ["GET /workspaces/{id}/audit-events", 200, "hasMore events.0.sequence"],
  ["GET /studies/{id}/audit-checkpoint", 200, "checkpoint consistencyProof"],
  ["POST /studies/{id}/audit-verifications", 201, RECORD_FIELDS.verification],
  ["GET /audit-verifications/{id}", 200, RECORD_FIELDS.verification],
  ["POST /studies/{id}/audit-discrepancies", 201, COLLECTION_FIELDS.discrepancies],
  ["POST /studies/{id}/exports", 202, RECORD_FIELDS.export],
  ["GET /exports/{id}", 200, RECORD_FIELDS.export],
  ["GET /studies/{id}/exports", 200, nestFields("exports.0", RECORD_FIELDS.export)],
  [
    "GET /studies/{id}/changes",
    200,
    "sequence hasMore checkpoint consistencyProof",
    nestFields("study", RECORD_FIELDS.study),
    ...Object.entries(COLLECTION_FIELDS).map(([collection, fields]) =>
      nestFields(`${collection}.0`, `id studyId lastSequence ${fields}`),
    ),
  ],
];

const server = useTestServer({ environment: { JOB_CONCURRENCY: "0" } });
let fixture: AccessFixture;

beforeAll(async () => {
  fixture = await createAccessFixture(server);
  const data = { commentId: randomUUID(), targetId: fixture.sessionId, text: "Fire drill at 11" };
  await applyMutations(fixture.founder, fixture.studyId, [{ type: "comment.add", data }]);
});

async function sendValidRequest(operation: string, bodyFields?: object) {
  const request = (await ROUTE_CASES[operation]!.createRequest?.(fixture)) ?? {};
  const body = bodyFields ? { ...(request.body as object), ...bodyFields } : request.body;
  return callOperation(fixture.founder, operation, { ...request, body });
}

it("answers each route with its published status and fields", async () => {
  for (const [operation, expectedStatus, ...fields] of RESULTS) {
    const { status, body } = await sendValidRequest(operation);

    expect.soft(status, operation).toBe(expectedStatus);
    for (const path of fields.flatMap(splitFields))
      expect.soft(body, operation).toHaveProperty(path);
  }
});

describe("optional input", () => {
  it.each([
    ["PUT /me/password", "currentPassword"],
    ["POST /workspaces", "id"],
    ["POST /workspaces/{id}/studies", "id facility nodes scope"],
    ["PATCH /memberships/{id}", "role active company discipline"],
    ["POST /suggestions/{id}/decide", "reason displayedDrawingId"],
    ["POST /studies/{id}/exports", "id format timeZone"],
  ])("of %s may be null: %s", async (operation, fields) => {
    const nullFields = Object.fromEntries(splitFields(fields).map((field) => [field, null]));

    expect(getOutcome(await sendValidRequest(operation, nullFields))).toBe("allowed");
  });

  it("of a suggestion may be null, and its confidence may not", async () => {
    const { founder, studyId } = fixture;
    const nullFields = { node: null, deviation: null, drawingId: null, region: null };

    const accepted = await postSuggestions(founder, studyId, [{ text: "Lag it", ...nullFields }]);
    const refused = await postSuggestions(founder, studyId, [{ confidence: null }]);

    expect(accepted.body.suggestions).toMatchObject([nullFields]);
    expect(refused.body.error.details.issues).toMatchObject([{ path: "suggestions.0.confidence" }]);
  });

  it.each([{}, { "content-type": "application/json" }])(
    "may be left out with the whole body, with headers %j",
    async (headers) => {
      const postNoBody = (path: string) =>
        fixture.founder.post(`/studies/${fixture.studyId}/${path}`, undefined, headers);

      expect(await postNoBody("exports")).toMatchObject({ status: 202, body: { format: "pdf" } });
      expect(await postNoBody("audit-verifications")).toMatchObject({ status: 201 });
      expect(await postNoBody("restore")).toMatchObject({ status: 200 });
    },
  );
});

it.each([
  ["POST /workspaces/{id}/studies", "title", 120],
  ["POST /workspaces/{id}/studies", "facility", 200],
  ["POST /workspaces/{id}/studies", "scope", 4_000],
  ["PATCH /me", "displayName", 200],
  ["PATCH /memberships/{id}", "company", 200],
  ["POST /suggestions/{id}/supersede", "reason", 1_000],
])("%s limits %s to %i code points after trimming", async (operation, field, limit) => {
  const sendText = async (length: number) =>
    getOutcome(await sendValidRequest(operation, { [field]: ` ${"𠀀".repeat(length)} ` }));

  expect([await sendText(limit), await sendText(limit + 1)]).toEqual([
    "allowed",
    "validation_failed",
  ]);
});

it.each([
  [1_000, "allowed"],
  [1_001, "validation_failed"],
])("answers a study of %i nodes with %s", async (nodeCount, expectedOutcome) => {
  const nodes = Array.from({ length: nodeCount }, (_, index) => `Node ${index}`);

  const response = await sendValidRequest("POST /workspaces/{id}/studies", { nodes });

  expect(getOutcome(response)).toBe(expectedOutcome);
});

it("derives a member's attendanceId as any RFC 9562 implementation does", async () => {
  const { founder, studyId } = fixture;
  const sessionId = randomUUID();
  const namespace = Buffer.from(sessionId.replaceAll("-", ""), "hex");
  const bytes = hash("sha1", Buffer.concat([namespace, Buffer.from(founder.id)]), "buffer");
  bytes[6] = (bytes[6]! & 0x0f) | 0x50;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  const attendanceId = bytes
    .toString("hex", 0, 16)
    .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
  const mark = { attendanceId, sessionId, userId: founder.id, present: true, role: "observer" };

  const results = await sendMutations(founder, studyId, [
    createStartMutation(sessionId),
    { type: "attendance.mark", data: { ...mark, guestName: null, expectedValues: null } },
    {
      type: "session.close",
      data: { sessionId, expectedRegister: [{ attendanceId, role: "observer" }], nodes: null },
    },
  ]);

  expect(results).toMatchObject([
    { status: "applied" },
    { status: "applied" },
    {
      status: "rejected",
      error: {
        code: "register_invalid",
        details: { violations: ["chair_missing", "scribe_missing"] },
      },
    },
  ]);
});

it.each([
  ["the handshake", (token: string) => ({ auth: { token } })],
  ["a header", (token: string) => ({ extraHeaders: { authorization: `Bearer ${token}` } })],
])("notifies a default socket.io client with its token in %s", async (_source, createOptions) => {
  const { admin, study } = await createStudyFixture(server);
  const socket = io(server.url, { ...createOptions(admin.token), forceNew: true });
  onTestFinished(() => void socket.close());
  await new Promise<void>((resolve, reject) =>
    socket.on("connect", resolve).on("connect_error", reject),
  );
  const notification = new Promise((resolve) =>
    socket.on("study.changed", (event) => event.sequence > 1 && resolve(event)),
  );

  await sendMutations(admin, study.id, [createParkMutation()]);

  expect(await notification).toEqual({ studyId: study.id, sequence: 2 });
});
