import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import path from "node:path";
import { type ApiClient, getBody } from "../apiClient";
import { addMember, createParkMutation, createStudyFixture, sendMutations } from "../fixtures";
import { createJpeg, createPhotoForm } from "../photoFixtures";
import { createClosedSessionMutations } from "../registerFixtures";
import { createProcessEnvironment } from "../serverProcess";
import type { TestServer } from "../startTestServer";
import { acceptSuggestion, addSuggestion, postDrawing } from "../suggestions/reviewFixtures";
import { waitUntil } from "../waitUntil";

/** The sequences of the fixture's events. */
export const SEQUENCES = {
  scribeMarked: 4,
  questionParked: 6,
  drawingAdded: 7,
  suggestionAccepted: 9,
  recommendationDated: 11,
  photoUploaded: 12,
  last: 13,
};

export async function uploadPhoto(user: ApiClient, studyId: string) {
  return getBody(
    user.post(`/studies/${studyId}/photos`, createPhotoForm(await createJpeg(32, 24))),
  );
}

/** A study with a closed register, a question, a drawing, a decision, a due date and two photos. */
export async function createEvidenceFixture(server: TestServer) {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const studyId = study.id;
  const engineer = await addMember(server, workspaceId, {
    displayName: "Priya Raman",
    isEngineer: true,
  });
  const sessionId = randomUUID();
  await sendMutations(admin, studyId, [
    ...createClosedSessionMutations(sessionId),
    createParkMutation(),
  ]);
  const drawing = await getBody(postDrawing(admin, studyId));
  const pending = await addSuggestion(admin, studyId, { text: "Add a check valve on P-101B." });
  const { suggestion, recommendation } = await getBody(acceptSuggestion(engineer, pending));
  const data = {
    targetId: recommendation.id,
    changes: { dueDate: "2027-04-01" },
    expectedValues: { dueDate: null },
  };
  await sendMutations(admin, studyId, [{ type: "recommendation.update", data }]);
  const photo = await uploadPhoto(engineer, studyId);
  const otherPhoto = await uploadPhoto(admin, studyId);
  return {
    admin,
    engineer,
    workspaceId,
    studyId,
    sessionId,
    drawing,
    suggestion,
    photo,
    otherPhoto,
  };
}

export type EvidenceFixture = Awaited<ReturnType<typeof createEvidenceFixture>>;

/** Runs the server's verification job through the API, and returns its result. */
export async function runVerification(user: ApiClient, studyId: string) {
  const { id } = await getBody(user.post(`/studies/${studyId}/audit-verifications`));
  return waitUntil(async () => {
    const verification = await getBody(user.get(`/audit-verifications/${id}`));
    return verification.state !== "requested" && verification;
  });
}

/** Runs an entry point of `src/cli` as a process. */
export function runCliEntry(fileName: string, commandArguments: string[], environment = {}) {
  const entryPath = path.resolve(import.meta.dirname, "../../src/cli", fileName);
  return new Promise<{ exitCode: unknown; output: string }>((resolve) =>
    execFile(
      process.execPath,
      ["--import", "tsx", entryPath, ...commandArguments],
      { cwd: import.meta.dirname, env: createProcessEnvironment(environment) },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, output: stdout + stderr }),
    ),
  );
}
