import { hash, randomUUID } from "node:crypto";
import { signHead } from "../../src/modules/write-path/headSignature";
import { getLogHead } from "../../src/modules/write-path/logRepository";
import { getBody } from "../apiClient";
import { addMember, createApiKey, createParkMutation } from "../fixtures";
import { createJpeg, createPhotoForm, TAKEN_AT } from "../photoFixtures";
import { SAMPLE_SUGGESTIONS } from "../suggestions/importSamples";
import { addSuggestion, MODEL, rejectSuggestion } from "../suggestions/reviewFixtures";
import {
  FACILITATORS,
  MEMBERS,
  ROLES,
  USERS,
  type AccessFixture,
  type Role,
} from "./accessFixture";
import type { OperationRequest } from "./operations";

export type RouteCase = {
  allowed: readonly Role[];
  /** The refusal of a member who is not allowed. Defaults to `forbidden`. */
  refusal?: string;
  /** The outcome for every caller, where a token plays no part. */
  uniformOutcome?: string;
  /** A success changes the fixture for later calls, as signing out does. */
  altersFixture?: boolean;
  /** Returns a valid request, with a new target where a success would use the target up. */
  createRequest?: (fixture: AccessFixture) => OperationRequest | Promise<OperationRequest>;
};

type Id = { id: string };

const ADMINS = ["admin"] as const;
const CHAIRS = ["chair", "admin"] as const;
const IMPORTERS = [...FACILITATORS, "apiKey"] as const;
const ENGINEERS_ONLY = { allowed: ["engineer"], refusal: "engineer_required" } as const;
const PASSWORD = "correct horse battery";
const reason = "Agreed in session 2";

const createEmail = (): string => `${randomUUID()}@example.com`;
const selectStudy = ({ studyId }: AccessFixture): Id => ({ id: studyId });
const selectWorkspace = ({ workspaceId }: AccessFixture): Id => ({ id: workspaceId });
const createInvitationBody = () => ({ email: createEmail(), role: "member", isEngineer: false });

async function createTarget({ founder }: AccessFixture, path: string, body: unknown): Promise<Id> {
  return { id: (await getBody(founder.post(path, body))).id };
}

function createInvitation(fixture: AccessFixture, fields = {}): Promise<Id> {
  return createTarget(fixture, `/workspaces/${fixture.workspaceId}/invitations`, {
    ...createInvitationBody(),
    ...fields,
  });
}

function createSuggestion({ founder, studyId }: AccessFixture): Promise<Id> {
  return addSuggestion(founder, studyId, { text: randomUUID() });
}

const PUBLIC = { allowed: ROLES };
const STUDY_READ = { allowed: MEMBERS, createRequest: selectStudy };
const WORKSPACE_READ = { allowed: MEMBERS, createRequest: selectWorkspace };
const ADMIN_READ = { allowed: ADMINS, createRequest: selectWorkspace };
const FORGED_EXPORT_LINK: RouteCase = {
  allowed: [],
  uniformOutcome: "forbidden",
  createRequest: async (fixture) => ({
    ...(await createExport(fixture)),
    query: {
      membershipId: fixture.callers.admin.membershipId,
      expiresAt: Date.now() + 60_000,
      signature: "0".repeat(64),
    },
  }),
};

/** Who may call each route. A route that the server registers and this table lacks fails a test. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  "OPTIONS *": {
    allowed: ROLES,
    createRequest: () => ({
      id: "me",
      headers: { origin: "https://panel.example.com", "access-control-request-method": "GET" },
    }),
  },
  "GET /": PUBLIC,
  "GET /app": PUBLIC,
  "GET /app/*": PUBLIC,
  "GET /health": PUBLIC,
  "GET /openapi.json": PUBLIC,
  "GET /audit-keys": PUBLIC,
  "GET /suggestion-template.csv": PUBLIC,

  "POST /auth/magic": { allowed: ROLES, createRequest: () => ({ body: { email: createEmail() } }) },
  "POST /auth/magic/verify": {
    allowed: [],
    uniformOutcome: "invalid_code",
    createRequest: () => ({ body: { email: createEmail(), code: "ABCD-EFGH" } }),
  },
  "POST /auth/login": {
    allowed: [],
    uniformOutcome: "invalid_credentials",
    createRequest: () => ({ body: { email: createEmail(), password: PASSWORD } }),
  },
  "POST /auth/logout": { allowed: USERS, altersFixture: true },
  "GET /me": { allowed: USERS },
  "PATCH /me": { allowed: USERS, createRequest: () => ({ body: { displayName: "Mei Tanaka" } }) },
  "PUT /me/password": { allowed: USERS, createRequest: () => ({ body: { password: PASSWORD } }) },
  "DELETE /me": { allowed: USERS, altersFixture: true },

  "POST /workspaces": {
    allowed: USERS,
    createRequest: () => ({ body: { name: "Harbour site", isEngineer: false } }),
  },
  "GET /workspaces/{id}/entitlement": WORKSPACE_READ,
  "GET /workspaces/{id}/members": WORKSPACE_READ,
  "GET /workspaces/{id}/questions": WORKSPACE_READ,
  "GET /workspaces/{id}/recommendations": WORKSPACE_READ,
  "GET /workspaces/{id}/api-keys": ADMIN_READ,
  "GET /workspaces/{id}/invitations": ADMIN_READ,
  "GET /workspaces/{id}/audit-events": ADMIN_READ,
  "GET /workspaces/{id}/audit-summary": ADMIN_READ,
  "GET /workspaces/{id}/audit-checkpoint": ADMIN_READ,
  "PATCH /memberships/{id}": {
    allowed: ADMINS,
    createRequest: async ({ server, workspaceId }) => ({
      id: (await addMember(server, workspaceId)).membershipId,
      body: { isEngineer: true },
    }),
  },
  "POST /workspaces/{id}/invitations": {
    allowed: ADMINS,
    createRequest: ({ workspaceId }) => ({ id: workspaceId, body: createInvitationBody() }),
  },
  "POST /invitations/{id}/accept": {
    allowed: [],
    refusal: "not_found",
    createRequest: createInvitation,
  },
  "DELETE /invitations/{id}": { allowed: ADMINS, createRequest: createInvitation },
  "POST /workspaces/{id}/api-keys": {
    allowed: ADMINS,
    createRequest: ({ workspaceId }) => ({ id: workspaceId, body: { name: "Site model" } }),
  },
  "DELETE /api-keys/{id}": {
    allowed: ADMINS,
    createRequest: async ({ server, founder, workspaceId }) => ({
      id: (await createApiKey(server, founder, workspaceId)).id,
    }),
  },

  "GET /workspaces/{id}/studies": { ...WORKSPACE_READ, allowed: [...MEMBERS, "apiKey"] },
  "POST /workspaces/{id}/studies": {
    allowed: MEMBERS,
    createRequest: ({ workspaceId }) => ({ id: workspaceId, body: { title: "Amine unit" } }),
  },
  "GET /studies/{id}/changes": STUDY_READ,
  "POST /studies/{id}/archive": {
    allowed: CHAIRS,
    createRequest: selectStudy,
    altersFixture: true,
  },
  "POST /studies/{id}/restore": { allowed: CHAIRS, createRequest: selectStudy },
  "POST /studies/{id}/mutations": {
    allowed: MEMBERS,
    createRequest: ({ studyId }) => ({ id: studyId, body: { mutations: [createParkMutation()] } }),
  },
  "POST /studies/{id}/sign-offs": {
    allowed: CHAIRS,
    async createRequest({ server, studyId }) {
      const { treeSize } = await getLogHead(server.context.database, studyId);
      return { id: studyId, body: { statement: "A true record", signedSequence: treeSize } };
    },
  },

  "GET /studies/{id}/accepted-items": { ...STUDY_READ, allowed: [...MEMBERS, "apiKey"] },
  "POST /studies/{id}/suggestions": {
    allowed: IMPORTERS,
    createRequest: ({ studyId }) => ({
      id: studyId,
      body: { ...MODEL, suggestions: [{ ...SAMPLE_SUGGESTIONS[0], text: randomUUID() }] },
    }),
  },
  "POST /studies/{id}/suggestion-imports": {
    allowed: IMPORTERS,
    createRequest: ({ studyId }) => ({
      id: studyId,
      form: { ...MODEL, file: Buffer.from(JSON.stringify(SAMPLE_SUGGESTIONS)) },
    }),
  },
  "POST /suggestions/{id}/decide": {
    ...ENGINEERS_ONLY,
    createRequest: async (fixture) => ({
      id: (await createSuggestion(fixture)).id,
      body: { id: randomUUID(), decision: "accept" },
    }),
  },
  "POST /suggestions/{id}/supersede": {
    ...ENGINEERS_ONLY,
    async createRequest(fixture) {
      const { id } = await createSuggestion(fixture);
      await getBody(rejectSuggestion(fixture.founder, { id }));
      return { id, body: { reason } };
    },
  },
  "POST /studies/{id}/drawings": {
    allowed: IMPORTERS,
    createRequest: async ({ studyId }) => ({
      id: studyId,
      form: { reference: randomUUID(), revision: "A", file: await createJpeg(16, 16) },
    }),
  },
  "GET /drawings/{id}/file": { allowed: MEMBERS, createRequest: ({ drawingId: id }) => ({ id }) },

  "POST /studies/{id}/photos": {
    allowed: MEMBERS,
    async createRequest({ studyId }) {
      const file = await createJpeg(16, 16);
      return { id: studyId, form: { takenAt: TAKEN_AT, sha256: hash("sha256", file), file } };
    },
  },
  "GET /photos/{id}/file": { allowed: MEMBERS, createRequest: ({ photoId: id }) => ({ id }) },
  "GET /photos/{id}/thumbnail": { allowed: MEMBERS, createRequest: ({ photoId: id }) => ({ id }) },
  "POST /photos/{id}/redact": {
    allowed: ADMINS,
    createRequest: async (fixture) => ({ ...(await createPhoto(fixture)), body: { reason } }),
  },

  "GET /studies/{id}/audit-events": STUDY_READ,
  "GET /studies/{id}/audit-summary": STUDY_READ,
  "GET /studies/{id}/audit-checkpoint": STUDY_READ,
  "POST /studies/{id}/audit-verifications": {
    allowed: MEMBERS,
    createRequest: ({ studyId }) => ({ id: studyId, body: {} }),
  },
  "GET /audit-verifications/{id}": {
    allowed: MEMBERS,
    createRequest: (fixture) =>
      createTarget(fixture, `/studies/${fixture.studyId}/audit-verifications`, {}),
  },
  "POST /studies/{id}/audit-discrepancies": {
    allowed: MEMBERS,
    async createRequest({ server: { context }, studyId }) {
      const head = await getLogHead(context.database, studyId);
      const { checkpoint } = signHead({ ...head, treeSize: head.treeSize * 2 }, context.auditKeys);
      return { id: studyId, body: { checkpoint } };
    },
  },

  "GET /studies/{id}/exports": STUDY_READ,
  "POST /studies/{id}/exports": {
    allowed: MEMBERS,
    createRequest: ({ studyId }) => ({ id: studyId, body: {} }),
  },
  "GET /exports/{id}": { allowed: MEMBERS, createRequest: createExport },
  "GET /exports/{id}/file": FORGED_EXPORT_LINK,
  "GET /exports/{id}/viewer": FORGED_EXPORT_LINK,
  "GET /pdf-viewer/main.js": PUBLIC,
  "GET /pdf-viewer/pdf.js": PUBLIC,
  "GET /pdf-viewer/pdf.worker.js": PUBLIC,
  "GET /pdf-viewer/pdf_viewer.js": PUBLIC,
  "GET /pdf-viewer/pdf_viewer.css": PUBLIC,
};

function createExport(fixture: AccessFixture): Promise<Id> {
  return createTarget(fixture, `/studies/${fixture.studyId}/exports`, {});
}

export async function createPhoto(fixture: AccessFixture): Promise<Id> {
  return createTarget(
    fixture,
    `/studies/${fixture.studyId}/photos`,
    createPhotoForm(await createJpeg(16, 16)),
  );
}
