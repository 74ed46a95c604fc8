import { cp } from "node:fs/promises";
import path from "node:path";
import { parseEnv } from "node:util";
import { openCheckpoint, parseCheckpoint } from "@hazroom/audit-log/checkpoint";
import { verifyConsistencyProof } from "@hazroom/audit-log/proof";
import { expect, it, onTestFinished } from "vitest";
import { nodeCrypto } from "../../src/infrastructure/auditCrypto";
import { insertToken } from "../../src/modules/auth/tokenRepository";
import { getBody } from "../apiClient";
import { createApiKey, createParkMutation, createStudyFixture, sendMutations } from "../fixtures";
import { createJpeg, createPhotoForm } from "../photoFixtures";
import { createClosedSessionMutations } from "../registerFixtures";
import { createTestDeployment, startDeploymentServer } from "../startTestServer";
import { acceptSuggestion, addSuggestion } from "../suggestions/reviewFixtures";
import { useTestServer } from "../testServer";
import { verifyAllLogs } from "../verifyAllLogs";
import { runAdminCommand, runProgram } from "./adminCommand";

const server = useTestServer();

it("restores a backup that verifies, has no usable credentials and admits what it lost", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const [studyPath, workspacePath] = [`/studies/${study.id}`, `/workspaces/${workspaceId}`];
  const apiKey = await createApiKey(server, admin, workspaceId);
  const photoBytes = await createJpeg();
  const photo = await getBody(admin.post(`${studyPath}/photos`, createPhotoForm(photoBytes)));
  await sendMutations(admin, study.id, createClosedSessionMutations());
  await getBody(acceptSuggestion(admin, await addSuggestion(admin, study.id)));
  await getBody(
    admin.post(`${workspacePath}/invitations`, {
      email: "guest@example.com",
      role: "admin",
      isEngineer: true,
    }),
  );

  const target = await createTestDeployment();
  onTestFinished(target.remove);
  const dumpPath = path.join(target.dataDirectory, "hazroom.dump");
  await runProgram("pg_dump", ["--format=custom", `--file=${dumpPath}`, server.databaseUrl]);
  await cp(server.dataDirectory, target.dataDirectory, { recursive: true });
  await sendMutations(admin, study.id, [createParkMutation()]);
  const { checkpoint } = await getBody(admin.get(`${studyPath}/changes`));

  const environment = {
    ...target.environment,
    AUDIT_SIGNING_KEY: server.context.settings.auditSigningKey,
  };
  await runProgram("pg_restore", [
    "--single-transaction",
    "--no-owner",
    `--dbname=${target.databaseUrl}`,
    dumpPath,
  ]);
  expect(await runAdminCommand(environment, "revoke-tokens", "--passwords")).toContain(
    "1 API key(s)",
  );
  const restored = await startDeploymentServer(target, { environment });
  onTestFinished(restored.close);

  expect(await verifyAllLogs(restored.context)).toEqual([]);
  for (const { token } of [admin, apiKey]) {
    expect((await restored.createClient(token).get(`${workspacePath}/studies`)).status).toBe(401);
  }
  const client = restored.createClient(
    await insertToken(restored.context.database, {
      userId: admin.id,
      method: "code",
      now: new Date(),
    }),
  );
  expect((await client.get(`${workspacePath}/invitations`)).body.invitations).toEqual([]);
  expect(photoBytes.equals((await client.get(`/photos/${photo.id}/file`)).body)).toBe(true);
  expect((await client.post(`${studyPath}/audit-discrepancies`, { checkpoint })).status).toBe(201);
});

it("refuses to start with a DATA_DIRECTORY that it cannot write to", async () => {
  const environment = { DATA_DIRECTORY: import.meta.filename };

  await expect(startDeploymentServer(server.deployment, { environment })).rejects.toThrow(
    "Cannot write to DATA_DIRECTORY",
  );
});

it("starts with a new key only when the old one is retired, and then extends the same logs", async () => {
  const { admin, study } = await createStudyFixture(server);
  const oldVerifierKey = server.context.auditKeys.signer.verifierKey.text;
  const oldCheckpoint = parseCheckpoint(
    (await admin.get(`/studies/${study.id}/changes`)).body.checkpoint,
  );
  const newKey = parseEnv(await runAdminCommand({}, "generate-key")) as Record<string, string>;

  await expect(startDeploymentServer(server.deployment, { environment: newKey })).rejects.toThrow(
    "AUDIT_RETIRED_VERIFIER_KEYS",
  );
  const rotated = await startDeploymentServer(server.deployment, {
    environment: { ...newKey, AUDIT_RETIRED_VERIFIER_KEYS: oldVerifierKey },
  });
  onTestFinished(rotated.close);
  const client = rotated.createClient(admin.token);
  await sendMutations(client, study.id, [createParkMutation()]);

  const { verifierKey } = rotated.context.auditKeys.signer;
  const { checkpoint, consistencyProof } = await getBody(
    client.get(`/studies/${study.id}/changes?fromTreeSize=1`),
  );
  const newCheckpoint = openCheckpoint(checkpoint, oldCheckpoint.origin, [verifierKey], nodeCrypto);
  expect(verifyConsistencyProof(oldCheckpoint, newCheckpoint, consistencyProof, nodeCrypto)).toBe(
    true,
  );
  expect((await client.get("/audit-keys")).body.verifierKeys).toEqual([
    verifierKey.text,
    oldVerifierKey,
  ]);
  expect(await verifyAllLogs(rotated.context)).toEqual([]);
});
