import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { findNearDuplicate } from "@hazroom/domain/suggestions/nearDuplicates";
import Papa from "papaparse";
import { expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createStudyFixture, listEvents } from "../../../test/fixtures";
import { MODEL, postFile, postSuggestions } from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();
const worksheet = await readFile(
  path.join(process.env.REFERENCE_DATA_DIRECTORY ?? "", "model-output/mcfc_run_01.csv"),
  "utf8",
);

it("refuses a model's worksheet that has no basis, drawing reference or confidence", async () => {
  const { admin, study } = await createStudyFixture(server);

  const { status, body } = await postFile(
    admin,
    `/studies/${study.id}/suggestion-imports`,
    worksheet,
    MODEL,
  );

  expect(status).toBe(422);
  expect(body.error.details.issues).toMatchObject(
    ["kind", "text", "drawingRef", "basis", "confidence"].map((column) => ({
      row: 1,
      column,
      message: `required column ${column} is missing`,
    })),
  );
  expect(await listEvents(server, study.id)).toHaveLength(1);
});

it("pairs each cause and recommendation with its restatement, and with no other row's", async () => {
  const { admin, study } = await createStudyFixture(server);
  type Row = { causes: string; recommendations: string };
  const rows = Papa.parse<Row>(worksheet, { header: true, skipEmptyLines: true }).data;
  // All share one node and deviation here, so only their texts can tell them apart.
  const items = rows.flatMap(({ causes, recommendations }) => [
    { kind: "cause", text: causes },
    ...recommendations.split("; ").map((text) => ({ kind: "recommendation", text })),
  ]);
  const restatements = items.map(({ kind, text }) => ({
    kind,
    text: `${text
      .replace(/^Add /, "Install ")
      .replace(/\b(the|an?) /g, "")
      .replace(/(?<=[A-Z])-(?=\d)/g, "")}.`,
  }));
  const suggestions: Suggestion[] = (
    await getBody(postSuggestions(admin, study.id, [...items, ...restatements]))
  ).suggestions;
  const originals = suggestions.slice(0, items.length);

  expect(originals.filter((original) => findNearDuplicate(original, originals))).toEqual([]);
  expect(originals.map((original) => findNearDuplicate(original, suggestions)?.text)).toEqual(
    restatements.map(({ text }) => text),
  );
});
