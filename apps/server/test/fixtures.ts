import { randomUUID } from "node:crypto";
import type { AuditEvent } from "@hazroom/audit-log/event";
import type { ErrorBody } from "@hazroom/domain/errors";
import type { CreateStudyRequest, Study } from "@hazroom/domain/schemas/study";
import type { MembershipRole, Plan } from "@hazroom/domain/schemas/workspace";
import { OPERATOR_ACTOR } from "../src/modules/access/actor";
import { insertUser } from "../src/modules/accounts/repository";
import { insertToken } from "../src/modules/auth/tokenRepository";
import { setSubscription } from "../src/modules/entitlements/service";
import { grantMembership } from "../src/modules/memberships/service";
import { writeWorkspace } from "../src/modules/write-path/writeWorkspace";
import { getBody, type ApiClient } from "./apiClient";
import type { TestServer } from "./startTestServer";

export type TestUser = ApiClient & {
  id: string;
  email: string;
  displayName: string;
  token: string;
};
export type TestMember = TestUser & { membershipId: string };

type FixtureServer = Pick<TestServer, "context" | "createClient">;
type UserOptions = { displayName?: string; email?: string };

export async function createUser(
  server: FixtureServer,
  options: UserOptions = {},
): Promise<TestUser> {
  const { displayName = "Amara Okonkwo", email = `${randomUUID()}@example.com` } = options;
  const { database, now } = server.context;
  const { id } = await insertUser(database, { email, displayName });
  const token = await insertToken(database, { userId: id, method: "code", now: now() });
  return { ...server.createClient(token), id, email, displayName, token };
}

export async function createWorkspace(
  server: FixtureServer,
  admin: ApiClient,
  { plan = "team", isEngineer = true }: { plan?: Plan; isEngineer?: boolean } = {},
): Promise<string> {
  const { id } = await getBody(admin.post("/workspaces", { name: "Kestrel Point", isEngineer }));
  if (plan !== "basic") {
    await setSubscription(server.context, id, { plan, subscriptionStatus: "active" });
  }
  return id;
}

/** Adds a new user without an invitation, so it works on every plan. */
export async function addMember(
  server: FixtureServer,
  workspaceId: string,
  options: UserOptions & { isEngineer?: boolean; role?: MembershipRole } = {},
): Promise<TestMember> {
  const { displayName = "Tomas Lindqvist", email, isEngineer = false, role = "member" } = options;
  const user = await createUser(server, { displayName, email });
  const membership = await writeWorkspace(
    server.context,
    { workspaceId, actor: OPERATOR_ACTOR },
    (write) => grantMembership(write, { workspaceId, userId: user.id, role, isEngineer }),
  );
  return { ...user, membershipId: membership.id };
}

export function createStudy(
  user: ApiClient,
  workspaceId: string,
  fields: Partial<CreateStudyRequest> = {},
): Promise<Study> {
  return getBody(
    user.post(`/workspaces/${workspaceId}/studies`, { title: "Feed system HAZOP", ...fields }),
  );
}

/** An admin who is an engineer, with a workspace on the Team plan and one empty study. */
export async function createStudyFixture(server: FixtureServer) {
  const admin = await createUser(server);
  const workspaceId = await createWorkspace(server, admin);
  return { admin, workspaceId, study: await createStudy(admin, workspaceId) };
}

export async function createApiKey(
  server: FixtureServer,
  admin: ApiClient,
  workspaceId: string,
): Promise<ApiClient & { id: string; token: string }> {
  const { id, secret } = await getBody(
    admin.post(`/workspaces/${workspaceId}/api-keys`, { name: "Site model" }),
  );
  return { ...server.createClient(secret), id, token: secret };
}

export type TestMutation = { type: string; data: unknown; id?: string; occurredAt?: string };

export function completeMutation(mutation: TestMutation): Required<TestMutation> {
  return { id: randomUUID(), occurredAt: new Date().toISOString(), ...mutation };
}

export function createParkMutation(fields: Record<string, unknown> = {}) {
  const data = {
    questionId: randomUUID() as string,
    text: "What is the set pressure of PSV-101?",
    raisedBy: null,
    raisedByName: "Priya Nair",
    ...fields,
  };
  return { ...completeMutation({ type: "question.park", data }), data };
}

export async function sendMutations(
  user: ApiClient,
  studyId: string,
  mutations: readonly TestMutation[],
): Promise<{ id: string; status: string; error?: ErrorBody }[]> {
  const body = { mutations: mutations.map(completeMutation) };
  return (await getBody(user.post(`/studies/${studyId}/mutations`, body))).results;
}

export async function listEvents(
  server: Pick<TestServer, "context">,
  logId: string,
): Promise<AuditEvent[]> {
  const rows = await server.context.database
    .selectFrom("audit_events")
    .select(["envelope", "payload"])
    .where("logId", "=", logId)
    .orderBy("sequence")
    .execute();
  return rows.map((row) => ({ ...JSON.parse(row.envelope), payload: JSON.parse(row.payload) }));
}
