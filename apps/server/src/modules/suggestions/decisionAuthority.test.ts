import { randomUUID } from "node:crypto";
import { getAttendanceId } from "@hazroom/domain/register";
import { MUTATION_SCHEMA_BY_TYPE } from "@hazroom/domain/schemas/mutation";
import { sql } from "kysely";
import { expect, it } from "vitest";
import { type ApiClient, getBody } from "../../../test/apiClient";
import {
  addMember,
  completeMutation,
  createApiKey,
  createStudyFixture,
  sendMutations,
} from "../../../test/fixtures";
import { SAMPLE_SUGGESTIONS } from "../../../test/suggestions/importSamples";
import {
  acceptSuggestion,
  addSuggestion,
  createReviewFixture,
  MODEL,
  postFile,
  raiseAgain,
  rejectSuggestion,
} from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";
import { waitUntil } from "../../../test/waitUntil";

type Operation = { requestBody?: { content: Record<string, { schema: { properties?: object } }> } };

const server = useTestServer();
const UNACCEPTED_TEXT = "Bypass the trip";
const FORGED_DECISION = { state: "accepted", decidedByName: "Nobody", rejectReason: "Changed" };
/** These end the caller's access, so they are called last. */
const FINAL_PATHS = ["/auth/logout", "/me"];

async function createAuthorityFixture() {
  const fixture = await createReviewFixture(server);
  const { admin, workspaceId, study } = fixture;
  const [chair, scribe, formerEngineer] = await Promise.all(
    [false, false, true].map((isEngineer) => addMember(server, workspaceId, { isEngineer })),
  );
  await getBody(admin.patch(`/memberships/${formerEngineer!.membershipId}`, { active: false }));
  const sessionId = randomUUID();
  const results = await sendMutations(admin, study.id, [
    { type: "session.start", data: { sessionId, date: "2027-03-11" } },
    ...Object.entries({ chair: chair!.id, scribe: scribe!.id }).map(([role, userId]) => {
      const attendanceId = getAttendanceId(sessionId, { userId });
      const data = { attendanceId, sessionId, userId, present: true, role, expectedValues: null };
      return { type: "attendance.mark", data };
    }),
  ]);
  expect(results.map(({ status }) => status)).toEqual(Array(3).fill("applied"));

  const roles: [name: string, client: ApiClient, expectedCode: string][] = [
    ["anonymous", server.anonymous, "unauthenticated"],
    ["API key", await createApiKey(server, admin, workspaceId), "forbidden"],
    ["member", await addMember(server, workspaceId), "engineer_required"],
    ["scribe", scribe!, "engineer_required"],
    ["chair", chair!, "engineer_required"],
    ["admin", await addMember(server, workspaceId, { role: "admin" }), "engineer_required"],
    ["deactivated engineer", formerEngineer!, "not_found"],
    ["another workspace's engineer", (await createStudyFixture(server)).admin, "not_found"],
  ];
  return { ...fixture, roles };
}

function pickKeys(source: object, template: object): object {
  return Object.fromEntries(Object.entries(source).filter(([key]) => key in template));
}

/** Returns every field by which some request might decide, change or link the suggestion. */
function createAttemptFields(suggestionId: string): object {
  const links = { supersedesId: suggestionId, sourceSuggestionId: suggestionId };
  const item = { ...SAMPLE_SUGGESTIONS[0], ...FORGED_DECISION, ...links, id: suggestionId };
  const suggestions = [{ ...item, text: `${UNACCEPTED_TEXT} ${randomUUID()}` }];
  return {
    ...MODEL,
    ...FORGED_DECISION,
    ...links,
    decision: "reject",
    reason: "Changed",
    suggestions,
  };
}

/** Aims every type of mutation at the suggestion. */
function createMutationAttempts(targetId: string): object {
  const attempts = [
    FORGED_DECISION,
    { text: "Changed" },
    { sourceSuggestionId: targetId },
    { sourceQuestionId: targetId },
  ];
  const mutations = Object.entries(MUTATION_SCHEMA_BY_TYPE).flatMap(([type, { properties }]) =>
    attempts.map((changes) => {
      const newIds = { recommendationId: randomUUID(), commentId: randomUUID() };
      const fields = {
        ...newIds,
        targetId,
        changes,
        expectedValues: {},
        text: "Own",
        reason: "Own",
      };
      const data = pickKeys(fields, properties.data.properties);
      return completeMutation({ type, data: "changes" in data ? data : { ...data, ...changes } });
    }),
  );
  return { mutations };
}

/** Calls every published route that can write, with and without unknown fields. */
async function callEveryRoute(
  client: ApiClient,
  ownerIds: Record<string, string>,
  suggestionIds: string[],
  restoreStudy: () => Promise<unknown>,
): Promise<number[]> {
  const paths: Record<string, Record<string, Operation>> = (
    await getBody(server.anonymous.get("/openapi.json"))
  ).paths;
  const operations = Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })),
    )
    .filter(({ method }) => method !== "get")
    .sort((first, second) => FINAL_PATHS.indexOf(first.path) - FINAL_PATHS.indexOf(second.path));

  const statuses: number[] = [];
  for (const { path, method, requestBody } of operations) {
    const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const ownerId = ownerIds[path.split("/")[1] ?? ""];
    const targetIds = /suggestion|mutations/.test(path) ? suggestionIds : suggestionIds.slice(0, 1);
    const requests = targetIds.flatMap((suggestionId) => {
      const url = path.replace("{id}", ownerId ?? suggestionId);
      if (path.endsWith("/mutations"))
        return client.post(url, createMutationAttempts(suggestionId));
      const fields = createAttemptFields(suggestionId);
      if (mediaType === "multipart/form-data")
        return postFile(client, url, JSON.stringify(fields), MODEL);
      const bodies = [fields, pickKeys(fields, content?.schema.properties ?? {})];
      return bodies.map((body) => client.request(method.toUpperCase(), url, body));
    });
    statuses.push(...(await Promise.all(requests)).map(({ status }) => status));
    if (path.endsWith("/archive")) await restoreStudy();
  }
  return statuses;
}

it("lets no role but an engineer decide or raise again", async () => {
  const { roles, suggestion, listNewActions } = await createAuthorityFixture();
  const expectedActions = await listNewActions();

  for (const [name, client, expectedCode] of roles) {
    for (const sendRequest of [acceptSuggestion, rejectSuggestion, raiseAgain]) {
      expect((await sendRequest(client, suggestion)).body.error.code, name).toBe(expectedCode);
    }
  }
  expect(await listNewActions()).toEqual(expectedActions);
});

it("has no route by which any role decides, alters a decision or publishes unaccepted text", async () => {
  const fixture = await createAuthorityFixture();
  const { admin, engineer, workspaceId, study, roles } = fixture;
  const { suggestion: accepted } = await getBody(acceptSuggestion(admin, fixture.suggestion));
  const pending = await addSuggestion(admin, study.id, { text: `${UNACCEPTED_TEXT} today.` });
  const { suggestion: rejected } = await getBody(
    rejectSuggestion(admin, await addSuggestion(admin, study.id, { text: UNACCEPTED_TEXT })),
  );
  const ids = { workspaces: workspaceId, studies: study.id };
  const restoreStudy = () => admin.post(`/studies/${study.id}/restore`);

  const statuses = await callEveryRoute(engineer, ids, [accepted.id, rejected.id], restoreStudy);
  statuses.push((await acceptSuggestion(engineer, rejected)).status);
  for (const [, client] of roles) {
    statuses.push(
      ...(await callEveryRoute(client, ids, [pending.id, accepted.id, rejected.id], restoreStudy)),
    );
  }

  expect(statuses).toEqual(expect.arrayContaining([200, 201, 400, 401, 403, 404, 409]));
  expect(statuses.filter((status) => status >= 500)).toEqual([]);
  const suggestions = await fixture.listSuggestions();
  expect(suggestions).toEqual(expect.arrayContaining([accepted, pending, rejected]));
  expect(
    suggestions.filter(({ state, decidedByName }) => state !== "pending" || decidedByName),
  ).toHaveLength(2);
  expect(await fixture.listFeedIds()).toEqual([accepted.id]);
  const recommendations = await fixture.listRecommendations();
  expect(recommendations.flatMap(({ sourceSuggestionId }) => sourceSuggestionId ?? [])).toEqual([
    accepted.id,
  ]);
  expect(JSON.stringify(recommendations)).not.toMatch(
    new RegExp(`${UNACCEPTED_TEXT}|${pending.id}|${rejected.id}`),
  );
});

it("refuses an engineer whose flag is removed while their decision waits for the lock", async () => {
  const { admin, engineer, study, suggestion } = await createReviewFixture(server);
  const { database } = server.context;
  const waitingQuery = sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  const { response } = await database.transaction().execute(async (transaction) => {
    await sql`SELECT FROM audit_logs WHERE id = ${study.id} FOR UPDATE`.execute(transaction);
    const response = acceptSuggestion(engineer, suggestion);
    await waitUntil(async () => (await waitingQuery.execute(database)).rows.length > 0);
    await getBody(admin.patch(`/memberships/${engineer.membershipId}`, { isEngineer: false }));
    return { response };
  });

  expect((await response).body.error.code).toBe("engineer_required");
});
