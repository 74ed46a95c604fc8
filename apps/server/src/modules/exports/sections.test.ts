import { randomUUID } from "node:crypto";
import { beforeAll, expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { applyMutations } from "../../../test/contract/accessFixture";
import { downloadExport, readPdf } from "../../../test/exports/exportClient";
import { addMember, createStudyFixture } from "../../../test/fixtures";
import {
  createClosedSessionMutations,
  createMarkMutation,
  createStartMutation,
} from "../../../test/registerFixtures";
import {
  acceptSuggestion,
  postSuggestions,
  rejectSuggestion,
} from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";

const ARABIC_NAME = "داود";

const server = useTestServer();

let cover: string;
let report: string;

beforeAll(async () => {
  server.setTime(new Date("2026-03-05T12:00:00Z"));
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const [canceledId, targetId] = [randomUUID(), randomUUID()];
  await applyMutations(admin, study.id, [
    ...createClosedSessionMutations(),
    createStartMutation(canceledId),
    createMarkMutation(canceledId, { guestName: "Sam Lee", company: null }, "chair"),
    { type: "session.cancel", data: { sessionId: canceledId, reason: "Started twice" } },
    {
      type: "recommendation.add",
      occurredAt: "2026-03-02T09:00:00Z",
      data: {
        recommendationId: targetId,
        text: "Fit a lock",
        ownerName: "Calder Pumps",
        dueDate: "2026-03-01",
      },
    },
    {
      type: "comment.add",
      occurredAt: "2026-03-03T09:00:00Z",
      data: { commentId: randomUUID(), targetId, text: "Ordered" },
    },
    {
      type: "recommendation.update",
      occurredAt: "2026-03-04T09:00:00Z",
      data: {
        targetId,
        changes: { dueDate: "2026-03-04" },
        expectedValues: { dueDate: "2026-03-01" },
        reason: "Vendor delay",
      },
    },
  ]);
  const causes = ["Accepted", "Rejected", "Pending"].map((text) => ({ kind: "cause", text }));
  const { suggestions } = await getBody(postSuggestions(admin, study.id, causes));
  await getBody(acceptSuggestion(admin, suggestions[0]));
  const { suggestion } = await getBody(rejectSuggestion(admin, suggestions[1]));
  await getBody(
    admin.post(`/studies/${study.id}/sign-offs`, {
      statement: "A true record",
      signedSequence: suggestion.lastSequence,
    }),
  );
  await applyMutations(admin, study.id, [
    {
      type: "comment.add",
      data: { commentId: randomUUID(), targetId: canceledId, text: ARABIC_NAME },
    },
  ]);
  await getBody(admin.patch("/me", { displayName: "Amara Renamed" }));

  const requester = await addMember(server, workspaceId);
  const pdf = await readPdf(await downloadExport(requester, study.id, { timeZone: "Asia/Tokyo" }));
  [cover, report] = [pdf.pages[0].text, pdf.text].map((text) => text.replace(/\s+/g, " "));
});

it.each([
  "Feed system HAZOP",
  "Requested by Tomas Lindqvist",
  "Requested 5 Mar 2026, 21:00 (Asia/Tokyo)",
  "Signed off by Amara Okonkwo, 5 Mar 2026, 21:00 · 1 change since",
  "follows IEC 61882 and IEC 61511 methodology",
])("states %j on the cover", (expectedText) => {
  expect(cover).toContain(expectedText);
});

it("counts neither a canceled session nor an unaccepted suggestion in the summary", () => {
  expect(report).toContain(
    "1 Sessions held 1 Recommendations 0 Open questions 0 LOPA referrals 1 Accepted AI items",
  );
  expect(report).toMatch(/by status.+by owner Calder Pumps.* 1 late · 0 of 1 closed/);
});

it("lists a canceled session, and leaves its register out of the attendance matrix", () => {
  expect(report).toContain("Canceled: Started twice");
  expect(report).toContain("Name 1 Jonas Weber S Priya Nair C");
  expect(report).not.toContain("Sam Lee");
});

it("prints a recommendation's history in order, with its reasons and first due date", () => {
  expect(report).toMatch(
    /Raised by the team.+noted: Ordered.+changed the due date from.+Reason: Vendor delay/,
  );
  expect(report).toContain("First due 1 Mar 2026");
});

it("prints a sign-off's statement and the items that were open", () => {
  expect(report).toMatch(/A true record No scope.+AI suggestions not reviewed: 1.+Late: R-1/);
});

it("prints the letters of an Arabic name", () => {
  expect(report.normalize("NFKC")).toContain(ARABIC_NAME);
});

it("uses no later name, and claims no compliance", () => {
  expect(report).not.toMatch(/renamed|complian|certif|clause/i);
});
