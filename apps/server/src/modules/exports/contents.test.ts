import { randomUUID } from "node:crypto";
import { text as readText } from "node:stream/consumers";
import {
  getCheckpointFingerprint,
  getLogOrigin,
  openCheckpoint,
} from "@hazroom/audit-log/checkpoint";
import { loadSampleWorkspace } from "@hazroom/dev-server/sample/loadSampleWorkspace";
import { SAMPLE_ACCOUNTS, TEST_PASSWORD } from "@hazroom/dev-server/testLogins";
import { getAttendanceId } from "@hazroom/domain/register";
import readWorkbook from "read-excel-file/node";
import { beforeAll, describe, expect, it } from "vitest";
import yauzl from "yauzl";
import { getBody } from "../../../test/apiClient";
import { downloadExport, readPdf } from "../../../test/exports/exportClient";
import { createParkMutation, createStudyFixture, sendMutations } from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";
import { nodeCrypto } from "../../infrastructure/auditCrypto";
import { PAGE } from "./pdf/theme";

const server = useTestServer();

const GUEST_NAMES = ["Zoë Müller-Łukasz", "Дмитрий Соколов", "Ελένη Παπαδάκη", "王小明"];
const FORMULA = '=HYPERLINK("http://127.0.0.1/","<b>x</b>")';
const LONG_TEXT = Array.from({ length: 440 }, (_, index) => `word${index}`).join("\n");
const UNBROKEN_TEXT = "W".repeat(900);

let snapshot, pdf, workbookBytes, sheets;

function removeWhitespace(text: string) {
  return text.replace(/\s/g, "");
}

async function readSheets(content: Buffer) {
  const entries = (await readWorkbook(content)).map(({ sheet, data: [header, ...rows] }) => [
    sheet,
    rows.map((row) => Object.fromEntries(header.map((title, index) => [title, row[index]]))),
  ]);
  return Object.fromEntries(entries);
}

beforeAll(async () => {
  await loadSampleWorkspace(server.context);
  const { token } = await getBody(
    server.anonymous.post("/auth/login", {
      email: SAMPLE_ACCOUNTS.amara.email,
      password: TEST_PASSWORD,
    }),
  );
  const chair = server.createClient(token);
  const [workspace] = (await getBody(chair.get("/me"))).workspaces;
  const { studies } = await getBody(chair.get(`/workspaces/${workspace.id}/studies`));
  const { id: studyId, openSession } = studies.find((study) => study.openSession);
  const fetchSnapshot = () => getBody(chair.get(`/studies/${studyId}/changes?afterSequence=0`));

  const results = await sendMutations(chair, studyId, [
    ...GUEST_NAMES.map((guestName) => ({
      type: "attendance.mark",
      data: {
        attendanceId: getAttendanceId(openSession.id, { guestName }),
        sessionId: openSession.id,
        guestName,
        present: true,
        role: null,
        expectedValues: null,
      },
    })),
    createParkMutation({ text: FORMULA }),
    createParkMutation({ text: UNBROKEN_TEXT }),
    { type: "recommendation.add", data: { recommendationId: randomUUID(), text: LONG_TEXT } },
    {
      type: "photo.update",
      data: {
        targetId: (await fetchSnapshot()).photos[0].id,
        changes: { withdrawReason: "Wrong unit" },
        expectedValues: { withdrawReason: null },
      },
    },
  ]);
  expect(results.filter(({ status }) => status !== "applied")).toEqual([]);
  snapshot = await fetchSnapshot();
  pdf = await readPdf(await downloadExport(chair, studyId, { timeZone: "Asia/Kolkata" }));
  workbookBytes = await downloadExport(chair, studyId, {
    format: "xlsx",
    timeZone: "Asia/Kolkata",
  });
  sheets = await readSheets(workbookBytes);
});

describe("the PDF report", () => {
  const isPrinted = (text: string, pages = pdf.pages) =>
    pages.some((page) => removeWhitespace(page.text).includes(removeWhitespace(text)));

  it("holds every record except the withdrawn photo, and no pending suggestion", () => {
    const [withdrawnPhoto] = snapshot.photos.filter((photo) => photo.withdrawReason);
    const expectedTexts = [
      snapshot.study.facility,
      snapshot.study.scope,
      ...snapshot.study.nodes,
      ...snapshot.sessions.map(({ number }) => `Session ${number}`),
      ...snapshot.attendances.flatMap((row) => [row.displayName, row.discipline]),
      ...snapshot.drawings.map(({ sha256 }) => sha256),
      ...snapshot.questions.flatMap((row) => [`Q-${row.number}`, row.text, row.answer]),
      ...snapshot.recommendations.flatMap((row) => [
        `R-${row.number}`,
        row.text,
        row.closedNote,
        row.lopaReference,
      ]),
      ...snapshot.comments.map(({ text }) => text),
      ...snapshot.suggestions
        .filter(({ state }) => state !== "pending")
        .flatMap((row) => [row.text, row.basis, row.rejectReason]),
      ...snapshot.photos.filter((photo) => photo !== withdrawnPhoto).map(({ caption }) => caption),
    ].filter((text) => text && text !== LONG_TEXT && text !== UNBROKEN_TEXT);
    const excludedTexts = [
      withdrawnPhoto.caption,
      ...snapshot.suggestions.filter(({ state }) => state === "pending").map(({ text }) => text),
    ];

    expect(expectedTexts.filter((text) => !isPrinted(text))).toEqual([]);
    expect(excludedTexts.map((text) => isPrinted(text))).toEqual(Array(6).fill(false));
    expect(pdf.pages.reduce((sum, page) => sum + page.imageCount, 0)).toBe(
      snapshot.photos.length - 1 + snapshot.drawings.length,
    );
  });

  it("lists rejected suggestions only in the appendix", () => {
    const appendix = pdf.bookmarks.at(-1);
    const rejectedTexts = snapshot.suggestions
      .filter(({ state }) => state === "rejected")
      .map(({ text }) => text);

    expect(appendix.title).toBe("Appendix: rejected AI suggestions");
    expect(
      rejectedTexts.map((text) => isPrinted(text, pdf.pages.slice(0, appendix.pageIndex))),
    ).toEqual(Array(4).fill(false));
  });

  it("renders technical symbols and names in several scripts", () => {
    for (const text of ["H₂S ≥ 10 ppm", "6″", "85 °C", ...GUEST_NAMES])
      expect(isPrinted(text), text).toBe(true);
  });

  it("continues a long text on further pages under a repeated table header", () => {
    const pages = pdf.pages.filter((page) => /word\d+/.test(page.text));

    expect(pages.length).toBeGreaterThan(2);
    expect(pdf.text.match(/word\d+/g)).toEqual(LONG_TEXT.split("\n"));
    for (const page of pages) expect(page.text).toContain("Recommendation and history");
  });

  it("keeps every text, even one without spaces, inside the margins", () => {
    const items = pdf.pages.flatMap((page) => page.items);

    expect(
      items
        .filter(({ text }) => /^W+$/.test(text))
        .map(({ text }) => text)
        .join(""),
    ).toBe(UNBROKEN_TEXT);
    expect(items.filter(({ x, width }) => x + width > PAGE.width - PAGE.margin + 1)).toEqual([]);
  });

  it("has a bookmark and a contents entry at each section's page", () => {
    expect(pdf.bookmarks).toHaveLength(12);
    for (const { title, pageIndex } of pdf.bookmarks) {
      expect(pdf.pages[pageIndex].text).toContain(title);
      expect(pdf.pages[1].text).toContain(`${title} ${pageIndex + 1} `);
    }
  });

  it("prints a checkpoint that verifies, and its fingerprint, the title and the number on every page", () => {
    const origin = getLogOrigin("study", snapshot.study.id);
    const [, treeSize, rootHash, signature] = pdf.text.match(
      `${origin} (\\d+) (\\S+) (— \\S+ \\S+)`,
    );
    const checkpoint = openCheckpoint(
      `${origin}\n${treeSize}\n${rootHash}\n\n${signature}\n`,
      origin,
      server.context.auditKeys.verifierKeys,
      nodeCrypto,
    );

    expect(checkpoint.treeSize).toBe(snapshot.sequence + 1);
    for (const [index, { text }] of pdf.pages.entries()) {
      expect(removeWhitespace(text)).toContain(removeWhitespace(snapshot.study.title));
      expect(text).toContain(getCheckpointFingerprint(checkpoint));
      expect(text).toContain(`Page ${index + 1} of ${pdf.pages.length}`);
    }
  });
});

describe("the workbook", () => {
  it("has one row per recommendation, question, attendance and decision", () => {
    const listValues = (rows, key) => rows.map((row) => row[key]).sort();
    const decidedSuggestions = snapshot.suggestions.filter(({ state }) => state !== "pending");

    expect(listValues(sheets.Recommendations, "Recommendation")).toEqual(
      listValues(snapshot.recommendations, "text"),
    );
    expect(listValues(sheets.Questions, "Question")).toEqual(
      listValues(snapshot.questions, "text"),
    );
    expect(listValues(sheets.Attendance, "Name")).toEqual(
      listValues(snapshot.attendances, "displayName"),
    );
    expect(listValues(sheets.Decisions, "AI suggestion")).toEqual(
      listValues(decidedSuggestions, "text"),
    );
  });

  it("has date cells, with times in the requester's zone and due dates unshifted", () => {
    const recommendation = snapshot.recommendations.find(({ number }) => number === 1);
    const [row] = sheets.Recommendations;

    expect(row["Due date"]).toEqual(new Date(recommendation.dueDate));
    expect(Math.round((row.Created - Date.parse(recommendation.createdAt)) / 60_000)).toBe(330);
  });

  it("has a filter and a frozen header on every sheet, and no formula", async () => {
    const archive = await yauzl.fromBufferPromise(workbookBytes);
    const sheetSources = [];
    for await (const entry of archive.eachEntry()) {
      if (/worksheets\/sheet\d+\.xml$/.test(entry.fileName))
        sheetSources.push(await readText(await archive.openReadStreamPromise(entry)));
    }

    expect(sheetSources).toHaveLength(5);
    for (const source of sheetSources) {
      expect(source).toContain("<autoFilter");
      expect(source).toContain('state="frozen"');
      expect(source).not.toMatch(/<f[ >]/);
    }
  });
});

it.each([
  ["Pacific/Pago_Pago", false],
  ["Pacific/Kiritimati", true],
])("judges lateness in the requester's zone, %s", async (timeZone, isLate) => {
  server.setTime(new Date("2027-03-05T12:00:00Z"));
  const { admin, study } = await createStudyFixture(server);
  await sendMutations(admin, study.id, [
    {
      type: "recommendation.add",
      data: { recommendationId: randomUUID(), text: "Fit a lock", dueDate: "2027-03-05" },
    },
  ]);

  const report = await readPdf(await downloadExport(admin, study.id, { timeZone }));
  const workbook = await readSheets(
    await downloadExport(admin, study.id, { format: "xlsx", timeZone }),
  );

  expect(report.text).toContain(`Times in ${timeZone}`);
  expect(report.text.includes("1 day late")).toBe(isLate);
  expect(workbook.Recommendations[0].Late).toBe(isLate ? "Yes" : "No");
});
