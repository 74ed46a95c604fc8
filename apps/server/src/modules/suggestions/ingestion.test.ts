import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { addMember, createApiKey, createStudyFixture, listEvents } from "../../../test/fixtures";
import {
  createReviewFixture,
  MODEL,
  postSuggestions,
  rejectSuggestion,
} from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

it("numbers an API key's suggestions in order and logs each under the key", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const apiKey = await createApiKey(server, admin, workspaceId);
  const region = { x: 0.25, y: 0.5, width: 0.3, height: 0.4 };

  const { status, body } = await postSuggestions(apiKey, study.id, [
    { text: " First ", confidence: 0, region },
    { text: "Second", node: undefined, deviation: null },
  ]);

  expect(status).toBe(201);
  expect(body).toMatchObject({
    duplicateCount: 0,
    suggestions: [
      { ...MODEL, number: 1, text: "First", confidence: 0, region, state: "pending" },
      { ...MODEL, number: 2, text: "Second", node: null, deviation: null, region: null },
    ],
  });
  expect((await listEvents(server, study.id)).slice(1)).toMatchObject(
    body.suggestions.map((record: object) => ({
      action: "suggestion.received",
      actorId: apiKey.id,
      payload: { actorType: "api_key", record },
    })),
  );
});

it.each([
  { basis: undefined },
  { basis: " " },
  { drawingRef: undefined },
  { confidence: undefined },
  { confidence: null },
  { confidence: "0.8" },
  { confidence: 82 },
  { kind: "hazard" },
  { text: "a\0b" },
  { drawingId: randomUUID() },
  { region: { x: 0.8, y: 0, width: 0.5, height: 1 } },
])("refuses the whole batch for %o, naming the item and field", async (fields) => {
  const { admin, study } = await createStudyFixture(server);

  const { status, body } = await postSuggestions(admin, study.id, [{ text: "Valid" }, fields]);

  expect(status).toBe(400);
  expect(body.error.details.issues[0].path).toBe(`suggestions.1.${Object.keys(fields)[0]}`);
  expect(await listEvents(server, study.id)).toHaveLength(1);
});

it("skips an exact repeat, also of a decided suggestion or within the batch", async () => {
  const { admin, study, suggestion } = await createReviewFixture(server);
  await rejectSuggestion(admin, suggestion);

  const { body } = await postSuggestions(admin, study.id, [{}, { text: "New" }, { text: "New" }]);

  expect(body).toMatchObject({ duplicateCount: 2, suggestions: [{ number: 2, text: "New" }] });
});

it("keeps an item that differs in any one field, or in the model", async () => {
  const { admin, study } = await createReviewFixture(server);
  const items = [
    { kind: "safeguard" },
    { node: null },
    { deviation: "No flow" },
    { drawingRef: "KP-PID-1002 rev D" },
    { basis: "Another basis." },
    { confidence: 0.821 },
    { region: { x: 0, y: 0, width: 0.5, height: 0.5 } },
  ];

  const responses = [
    await postSuggestions(admin, study.id, items),
    await postSuggestions(admin, study.id, items, { ...MODEL, modelVersion: "2.5.0" }),
    await postSuggestions(admin, study.id, items),
  ];

  expect(responses.map(({ body }) => body.duplicateCount)).toEqual([0, 0, items.length]);
});

it("stores a batch once when it is sent five times at once", async () => {
  const { admin, study, listSuggestions } = await createReviewFixture(server);
  const items = Array.from({ length: 150 }, (_, index) => ({ text: `Item ${index}` }));

  await Promise.all(Array.from({ length: 5 }, () => postSuggestions(admin, study.id, items)));

  expect(await listSuggestions()).toHaveLength(151);
});

it("refuses a member who is no facilitator, another workspace's key and an archived study", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const other = await createStudyFixture(server);
  const engineer = await addMember(server, workspaceId, { isEngineer: true });
  const otherKey = await createApiKey(server, other.admin, other.workspaceId);
  await admin.post(`/studies/${study.id}/archive`);

  const responses = await Promise.all(
    [engineer, otherKey, admin].map((client) => postSuggestions(client, study.id, [{}])),
  );

  expect(responses.map(({ body }) => body.error.code)).toEqual([
    "forbidden",
    "not_found",
    "study_archived",
  ]);
});
