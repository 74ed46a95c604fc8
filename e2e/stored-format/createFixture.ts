import { cp, mkdir, rm, writeFile } from "node:fs/promises";
import { getBody } from "@hazroom/server/test/apiClient";
import {
  createAccessFixture,
  type AccessFixture,
} from "@hazroom/server/test/contract/accessFixture";
import { MUTATION_CASES, MUTATIONS_OPERATION } from "@hazroom/server/test/contract/mutationCases";
import { callOperation } from "@hazroom/server/test/contract/operations";
import { ROUTE_CASES } from "@hazroom/server/test/contract/routeCases";
import { runProgram } from "@hazroom/server/test/deployment/adminCommand";
import { downloadExport } from "@hazroom/server/test/exports/exportClient";
import { startTestServer } from "@hazroom/server/test/startTestServer";
import project from "../../package.json" with { type: "json" };
import { createMarkInput, createParkInput, createSessionInput } from "../offline/mutationInputs";
import { createTestDevice } from "../offline/testDevice";
import { getFixturePaths, type DeviceImage, type FixtureManifest } from "./fixtureLayout";

// Writes the fixture of the version in package.json. Run it once for each release.

/** Calls every writing route and mutation, so that the logs hold every type of record. */
async function writeEveryRecordType(fixture: AccessFixture): Promise<void> {
  for (const [, { createRequest }] of MUTATION_CASES) {
    await getBody(
      callOperation(fixture.founder, MUTATIONS_OPERATION, await createRequest!(fixture)),
    );
  }
  for (const [name, { allowed, altersFixture, createRequest }] of Object.entries(ROUTE_CASES)) {
    const isLoggedWrite = /^(POST|PATCH|DELETE) .*\{id\}/.test(name) && allowed.length > 0;
    if (!isLoggedWrite || altersFixture || name.endsWith("/exports")) continue;
    await getBody(callOperation(fixture.founder, name, await createRequest!(fixture)));
  }
}

/** Syncs a device, takes it offline, and queues work on it. */
async function createDeviceImage({ server, founder, workspaceId, studyId }: AccessFixture) {
  const device = await createTestDevice(server.url);
  try {
    const app = await device.startApp();
    await app.signIn(founder, workspaceId);
    await app.openStudy(studyId);
    await app.storeStudy(studyId);
    device.disconnect();

    const session = createSessionInput();
    const mark = createMarkInput(session.data.sessionId, { userId: founder.id }, "chair");
    await app.enqueue(
      studyId,
      session,
      mark,
      createParkInput("Is the bypass of XV-104 locked closed?"),
    );
    await app.capturePhoto((await getBody(founder.get(`/studies/${studyId}/changes`))).study);

    const image: DeviceImage = {
      storage: Object.fromEntries(device.storage.valueByKey),
      files: Object.fromEntries(
        [...device.fileStore.bytesByPath].map(([path, bytes]) => [
          path,
          Buffer.from(bytes).toString("base64"),
        ]),
      ),
    };
    return { image, queuedIds: app.listItems().map(({ id }) => id) };
  } finally {
    device.close();
  }
}

function writeJson(path: string, value: DeviceImage | FixtureManifest): Promise<void> {
  return writeFile(path, `${JSON.stringify(value, null, 2)}\n`);
}

const paths = getFixturePaths(project.version);
const server = await startTestServer();
try {
  const fixture = await createAccessFixture(server);
  const { founder, workspaceId, studyId } = fixture;
  await writeEveryRecordType(fixture);
  const bundle = await downloadExport(founder, studyId, { format: "bundle" });
  const { image, queuedIds } = await createDeviceImage(fixture);
  await server.waitForJobs();

  const verifierKey = server.context.auditKeys.signer.verifierKey.text;
  await rm(paths.directory, { recursive: true, force: true });
  await mkdir(paths.directory, { recursive: true });
  await runProgram("pg_dump", ["--format=custom", `--file=${paths.dump}`, server.databaseUrl]);
  await cp(`${server.dataDirectory}/files`, paths.files, { recursive: true });
  await writeFile(paths.bundle, bundle);
  await writeJson(paths.device, image);
  await writeJson(paths.manifest, {
    verifierKey,
    userId: founder.id,
    workspaceId,
    studyId,
    queuedIds,
  });
  console.log(`Wrote ${paths.directory}`);
} finally {
  await server.close();
}
// The stopped app's caches hold timers.
process.exit(0);
