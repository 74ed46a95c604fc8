import { randomUUID } from "node:crypto";
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_UNZIPPED_BYTES,
  MAX_SUGGESTIONS_PER_REQUEST,
} from "@hazroom/domain/limits";
import { IMPORT_TEMPLATE_PATH } from "@hazroom/domain/suggestions/importTemplate";
import fc from "fast-check";
import { io } from "socket.io-client";
import { expect, it, onTestFinished } from "vitest";
import { type ApiClient, getBody } from "../../../test/apiClient";
import { countStatements } from "../../../test/countStatements";
import { addMember, createStudyFixture } from "../../../test/fixtures";
import { createCorruptions } from "../../../test/suggestions/corruptions";
import {
  createGrid,
  SAMPLE_SUGGESTIONS,
  writeCsv,
  writeRawXlsx,
  writeXlsx,
} from "../../../test/suggestions/importSamples";
import { MODEL, postFile } from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";
import { waitUntil } from "../../../test/waitUntil";
import { getLogHead } from "../write-path/logRepository";

const server = useTestServer();

async function createImportFixture() {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  return {
    admin,
    workspaceId,
    studyId: study.id,
    importFile: (content: string | Buffer, query = "", client: ApiClient = admin) =>
      postFile(client, `/studies/${study.id}/suggestion-imports${query}`, content, MODEL),
    countStored: async () => (await getLogHead(server.context.database, study.id)).treeSize - 1,
  };
}

function createLargeCsv(rowCount: number): string {
  const rows = Array.from({ length: rowCount }, (_, index) => `cause,FV-${index} sticks,D,B,0.5`);
  return ["kind,text,drawingRef,basis,confidence", ...rows].join("\n");
}

it("previews without storing, imports, and adds nothing from the same rows in any format", async () => {
  const { importFile, countStored } = await createImportFixture();

  const preview = await importFile(writeCsv(), "?dryRun=true");
  expect(preview).toMatchObject({ status: 200, body: { suggestions: SAMPLE_SUGGESTIONS } });
  expect(await countStored()).toBe(0);

  const result = await importFile(writeCsv(), "?dryRun=false");
  expect(result).toMatchObject({ status: 201, body: { suggestions: SAMPLE_SUGGESTIONS } });
  expect(result.body.suggestions[0]).toMatchObject({ ...MODEL, number: 1, state: "pending" });

  for (const content of [
    writeCsv(),
    JSON.stringify(SAMPLE_SUGGESTIONS),
    await writeXlsx(createGrid()),
  ]) {
    expect((await importFile(content)).body).toMatchObject({ suggestions: [], duplicateCount: 3 });
  }
  expect(await countStored()).toBe(3);
});

it("reports every faulty cell by row and column, and stores no row", async () => {
  const { importFile, countStored } = await createImportFixture();

  const { status, body } = await importFile(
    writeCsv().replace("0.82", "82").replace("FV-112 is marked FC.", ""),
  );

  expect([status, body.error.code]).toEqual([422, "invalid_import"]);
  expect(body.error.details.issues).toMatchObject([
    { row: 2, column: "confidence", message: expect.stringContaining("write 82%") },
    { row: 3, column: "basis", message: "basis is required and is empty" },
  ]);
  expect(await countStored()).toBe(0);
});

it("names the file's row for a drawingId that is not in the study", async () => {
  const { importFile } = await createImportFixture();
  const { body } = await importFile(
    `Title\nkind,text,drawingRef,basis,confidence,drawingId\n\ncause,A,B,C,1,${randomUUID()}`,
  );
  expect(body.error.details.issues).toMatchObject([{ row: 4, column: "drawingId" }]);
});

it("imports the template once a row is added to it", async () => {
  const { importFile } = await createImportFixture();
  const template = (await server.anonymous.get(IMPORT_TEMPLATE_PATH)).body.toString();

  const { body } = await importFile(`${template}cause,Text,Node,Deviation,Ref,Basis,50%,0 0 1 1`);

  expect(body).toMatchObject({
    ignoredColumns: [],
    suggestions: [{ text: "Text", basis: "Basis", confidence: 0.5, region: { width: 1 } }],
  });
});

it("refuses a member who is no facilitator before parsing the file", async () => {
  const { workspaceId, importFile } = await createImportFixture();
  expect((await importFile("not a table", "", await addMember(server, workspaceId))).status).toBe(
    403,
  );
});

it("refuses one row more than the limit", async () => {
  const { importFile } = await createImportFixture();
  const { body } = await importFile(createLargeCsv(MAX_SUGGESTIONS_PER_REQUEST + 1));
  expect(body.error.details.issues).toMatchObject([{ code: "too_many_rows" }]);
});

it("stores the largest file from a child process, which tells connected devices", async () => {
  const { admin, studyId, importFile, countStored } = await createImportFixture();
  const socket = io(server.url, { transports: ["websocket"], auth: { token: admin.token } });
  onTestFinished(() => void socket.close());
  const sequences: number[] = [];
  socket.on(
    "study.changed",
    (event) => event.studyId === studyId && sequences.push(event.sequence),
  );
  await waitUntil(() => socket.connected);

  const statementCount = await countStatements(() =>
    getBody(importFile(createLargeCsv(MAX_SUGGESTIONS_PER_REQUEST))),
  );

  expect(statementCount).toBeLessThan(10);
  expect(await countStored()).toBe(MAX_SUGGESTIONS_PER_REQUEST);
  await waitUntil(() => sequences.includes(MAX_SUGGESTIONS_PER_REQUEST + 1));
  // The next write verifies the head that the child signed.
  expect((await getBody(importFile(writeCsv()))).suggestions[0].number).toBe(
    MAX_SUGGESTIONS_PER_REQUEST + 1,
  );
});

it("refuses an oversized file, and a zip bomb whether or not it declares its size", async () => {
  const { importFile, countStored } = await createImportFixture();
  const zipBomb = await writeRawXlsx(Buffer.alloc(MAX_IMPORT_UNZIPPED_BYTES, " "));
  const understatedZipBomb = Buffer.from(zipBomb);
  const uncompressedSizeOffset = zipBomb.lastIndexOf("PK\x01\x02") + 24;
  understatedZipBomb.writeUInt32LE(1_000, uncompressedSizeOffset);

  expect((await importFile(Buffer.alloc(MAX_IMPORT_BYTES + 1, "a"))).status).toBe(413);
  expect((await importFile(zipBomb)).status).toBe(413);
  expect((await importFile(understatedZipBomb)).body.error.message).toContain("too many bytes");
  expect(await countStored()).toBe(0);
});

it("refuses a tiny workbook whose one cell spans a grid of 17 billion", async () => {
  const { importFile } = await createImportFixture();
  const workbook = await writeRawXlsx('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>');
  expect((await importFile(workbook)).body.error.code).toBe("payload_too_large");
});

it("refuses a workbook of very many values before it is parsed", async () => {
  const { importFile } = await createImportFixture();
  const workbook = await writeRawXlsx('<row r="1"><c r="A1"><v>1</v></c></row>'.repeat(600_000));

  expect((await importFile(workbook)).body.error.message).toContain("MAX_FILE_VALUES");
});

it("stores all of a corrupted file's rows or none, and never fails with a 5xx", async () => {
  const { importFile, countStored } = await createImportFixture();
  const samples = [writeCsv(), JSON.stringify(SAMPLE_SUGGESTIONS)];
  const corruptions = fc.oneof(...samples.map((text) => createCorruptions(Buffer.from(text))));
  const statuses = new Set<number>();
  let expectedCount = 0;

  for (const bytes of fc.sample(corruptions, { seed: 61_511, numRuns: 100 })) {
    const { status, body } = await importFile(bytes);
    statuses.add(status);
    expectedCount += body.suggestions?.length ?? 0;
    expect(await countStored()).toBe(expectedCount);
  }
  expect(statuses).toEqual(new Set([201, 422]));
});
