import { execFile } from "node:child_process";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { PassThrough, Readable, Writable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { verifyBundle } from "@hazroom/audit-log/bundleVerifier";
import { listZipEntries } from "@hazroom/audit-log/zipEntries";
import { beforeAll, describe, expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createEvidenceFixture, runCliEntry, SEQUENCES } from "../../../test/audit/evidenceFixture";
import { createParkMutation, sendMutations } from "../../../test/fixtures";
import { postDrawing } from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";
import { readSnapshot } from "../../database/connection";
import { generateAuditKeyPair, nodeCrypto } from "../../infrastructure/auditCrypto";
import { writeEvidenceBundle } from "./evidenceBundle";

const server = useTestServer();

function writeBundle(studyId: string, output: Writable, fileStorage = server.context.fileStorage) {
  const { database, auditKeys } = server.context;
  return readSnapshot(database, (transaction) =>
    writeEvidenceBundle({ transaction, studyId, fileStorage, output, ...auditKeys }),
  );
}

async function createBundle(studyId: string) {
  const output = new PassThrough();
  const [bytes] = await Promise.all([buffer(output), writeBundle(studyId, output)]);
  const source = {
    byteCount: bytes.length,
    readBytes: async (offset: number, count: number) =>
      new Uint8Array(bytes.subarray(offset, offset + count)),
  };
  const trustedKeys = server.context.auditKeys.verifierKeys;
  const report = await verifyBundle(source, { trustedKeys }, nodeCrypto);
  return { bytes, report, entries: await listZipEntries(source) };
}

it("holds each file once, omits a redacted photo, and verifies", async () => {
  const { admin, studyId, drawing, photo, otherPhoto } = await createEvidenceFixture(server);
  await getBody(postDrawing(admin, studyId, { revision: "D" }));
  await getBody(admin.post(`/photos/${photo.id}/redact`, { reason: "Shows a badge" }));

  const { entries, report } = await createBundle(studyId);

  expect(entries.map(({ name }) => name)).toEqual([
    "manifest.json",
    "checkpoint.txt",
    "README.txt",
    "events.jsonl",
    `files/${drawing.sha256}.png`,
    `files/${otherPhoto.sha256}.jpg`,
  ]);
  expect(report).toMatchObject({ status: "valid", contents: { eventCount: SEQUENCES.last + 2 } });
});

it("is still written when a file is lost, and then fails verification at that photo", async () => {
  const { studyId, photo } = await createEvidenceFixture(server);
  await server.context.fileStorage.deleteFile(photo.storageKey);

  const { report } = await createBundle(studyId);

  expect(report.failures).toMatchObject([{ code: "file_missing", targetId: photo.id }]);
});

it("rejects when its output or a stored file fails", async () => {
  const { studyId } = await createEvidenceFixture(server);
  const fullDisk = new Writable({ write: (_, __, done) => done(new Error("disk is full")) });
  const openFile = async () => ({
    byteCount: 1,
    stream: new Readable({
      read() {
        this.destroy(new Error("connection reset"));
      },
    }),
  });
  const failingStorage = { ...server.context.fileStorage, openFile };

  await expect(writeBundle(studyId, fullDisk)).rejects.toThrow("disk is full");
  await expect(writeBundle(studyId, new PassThrough().resume(), failingStorage)).rejects.toThrow(
    "connection reset",
  );
});

describe("verifying offline", () => {
  const getPath = (name: string) => path.join(server.dataDirectory, "evidence", name);
  const getKey = () => server.context.auditKeys.signer.verifierKey.text;

  beforeAll(async () => {
    const { admin, studyId } = await createEvidenceFixture(server);
    const { checkpoint } = await getBody(admin.get(`/studies/${studyId}/audit-checkpoint`));
    await sendMutations(admin, studyId, [createParkMutation()]);
    const { bytes, entries } = await createBundle(studyId);
    await mkdir(getPath("unzipped/files"), { recursive: true });
    await writeFile(getPath("bundle.zip"), bytes);
    await writeFile(getPath("older.txt"), checkpoint.replaceAll("\n", "\r\n"));
    for (const { name, readChunks } of entries) {
      await readChunks((chunk) => writeFile(getPath(`unzipped/${name}`), chunk, { flag: "a" }));
    }
  });

  it.each([
    [
      0,
      /extends the given checkpoint\nResult +verified/,
      () => ["--key", getKey(), "--checkpoint", "older.txt"],
    ],
    [1, /signer_untrusted/, () => ["--key", generateAuditKeyPair().verifierKey]],
    [2, /fingerprint( [0-9a-f]{4}){8}\nResult +intact, signer not confirmed/, () => []],
    [3, /^error: expected a verifier key/, () => ["--key", ""]],
  ])("the command exits with %d", async (expectedExitCode, expectedOutput, getOptions) => {
    const environment = { INIT_CWD: getPath("") };

    const result = await runCliEntry(
      "verifyBundle.ts",
      ["bundle.zip", ...getOptions()],
      environment,
    );

    expect(result).toEqual({
      exitCode: expectedExitCode,
      output: expect.stringMatching(expectedOutput),
    });
  });

  it("the independent verifier in docs/audit-format.md agrees", async () => {
    const page = await readFile(
      new URL("../../../../../docs/audit-format.md", import.meta.url),
      "utf8",
    );
    await writeFile(getPath("verify.mjs"), /```js\n(.*?)```/s.exec(page)?.[1] ?? "");
    const runScript = () =>
      promisify(execFile)(process.execPath, ["../verify.mjs", getKey()], {
        cwd: getPath("unzipped"),
      });

    expect((await runScript()).stdout).toContain(
      `${SEQUENCES.last + 1} events and 3 files verified`,
    );

    const eventsPath = getPath("unzipped/events.jsonl");
    await writeFile(
      eventsPath,
      (await readFile(eventsPath, "utf8")).replace("accepted", "rejected"),
    );
    await expect(runScript()).rejects.toThrow("root hash");
  });
});
