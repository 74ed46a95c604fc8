import { readdirSync, readFileSync } from "node:fs";
import { cp } from "node:fs/promises";
import { verifyBundle } from "@hazroom/audit-log/bundleVerifier";
import { parseVerifierKey } from "@hazroom/audit-log/keys";
import { nodeCrypto } from "@hazroom/server/infrastructure/auditCrypto";
import { insertToken } from "@hazroom/server/modules/auth/tokenRepository";
import { getBody } from "@hazroom/server/test/apiClient";
import { runProgram } from "@hazroom/server/test/deployment/adminCommand";
import { listEvents } from "@hazroom/server/test/fixtures";
import { createTestDeployment, startDeploymentServer } from "@hazroom/server/test/startTestServer";
import { verifyAllLogs } from "@hazroom/server/test/verifyAllLogs";
import { describe, expect, it, onTestFinished } from "vitest";
import { createTestDevice } from "../offline/testDevice";
import {
  FIXTURES_DIRECTORY,
  getFixturePaths,
  type DeviceImage,
  type FixtureManifest,
} from "./fixtureLayout";

// A released fixture never changes. When one of these tests fails, the code has broken stored data.
describe.each(readdirSync(FIXTURES_DIRECTORY).filter((name) => /^\d/.test(name)))(
  "data stored by release %s",
  (version) => {
    const paths = getFixturePaths(version);
    const manifest: FixtureManifest = JSON.parse(readFileSync(paths.manifest, "utf8"));
    const { verifierKey, userId, workspaceId, studyId, queuedIds } = manifest;

    async function restoreServer() {
      const deployment = await createTestDeployment();
      onTestFinished(deployment.remove);
      await runProgram("pg_restore", [
        "--single-transaction",
        "--no-owner",
        `--dbname=${deployment.databaseUrl}`,
        paths.dump,
      ]);
      await cp(paths.files, `${deployment.dataDirectory}/files`, { recursive: true });
      const server = await startDeploymentServer(deployment, {
        environment: { AUDIT_RETIRED_VERIFIER_KEYS: verifierKey, JOB_CONCURRENCY: "0" },
      });
      onTestFinished(server.close);
      return server;
    }

    async function restoreDevice(serverUrl: string) {
      const { storage, files }: DeviceImage = JSON.parse(readFileSync(paths.device, "utf8"));
      const device = await createTestDevice(serverUrl);
      onTestFinished(device.close);
      await device.storage.setItems(Object.entries(storage));
      for (const [path, base64] of Object.entries(files)) {
        await device.fileStore.writeFile(path, Buffer.from(base64, "base64"));
      }
      return device;
    }

    it("migrates, verifies, and receives the work queued on a device", async () => {
      const server = await restoreServer();
      expect(await verifyAllLogs(server.context)).toEqual([]);
      const storedEventCount = (await listEvents(server, studyId)).length;
      const device = await restoreDevice(server.url);
      const token = await insertToken(server.context.database, {
        userId,
        method: "code",
        now: new Date(),
      });
      const client = server.createClient(token);

      const app = await device.startApp();
      await app.signIn(
        { ...(await getBody(client.get("/me"))).user, ...client, token },
        workspaceId,
      );
      await app.openStudy(studyId);
      await app.drainOutbox();

      // A device that distrusted the log would have added a discrepancy event.
      const newEvents = (await listEvents(server, studyId)).slice(storedEventCount);
      expect(queuedIds).not.toEqual([]);
      expect(newEvents.map(({ id }) => id).sort()).toEqual([...queuedIds].sort());
      expect(device.reportedErrors).toEqual([]);
      expect(await verifyAllLogs(server.context)).toEqual([]);
    });

    it("verifies as an evidence bundle", async () => {
      const bundle = new Uint8Array(readFileSync(paths.bundle));
      const source = {
        byteCount: bundle.length,
        readBytes: async (offset: number, byteCount: number) =>
          bundle.slice(offset, offset + byteCount),
      };

      const report = await verifyBundle(
        source,
        { trustedKeys: [parseVerifierKey(verifierKey, nodeCrypto)] },
        nodeCrypto,
      );

      expect(report.status).toBe("valid");
    });
  },
);
