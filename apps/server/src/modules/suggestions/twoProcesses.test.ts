import { afterAll, beforeAll, expect, it } from "vitest";
import { createApiClient } from "../../../test/apiClient";
import { addMember } from "../../../test/fixtures";
import { buildTemporaryServer, type ServerProcess, spawnServer } from "../../../test/serverProcess";
import { createGrid, writeXlsx } from "../../../test/suggestions/importSamples";
import {
  acceptSuggestion,
  createPdf,
  createReviewFixture,
  MODEL,
  postDrawing,
  postFile,
} from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";

// The test's own process runs one server. The production build runs in a second.
const server = useTestServer();
let build: Awaited<ReturnType<typeof buildTemporaryServer>>;
let secondProcess: ServerProcess;
let secondUrl: string;

beforeAll(async () => {
  build = await buildTemporaryServer();
  secondProcess = spawnServer(build.entryPath, server.environment);
  secondUrl = await secondProcess.waitUntilListening();
});

afterAll(async () => {
  await secondProcess?.kill("SIGTERM");
  await build?.remove();
});

it("gives 50 engineers on two processes one decision, recommendation and decision event", async () => {
  const { workspaceId, suggestion, listRecommendations, listNewActions } =
    await createReviewFixture(server);
  const clients = await Promise.all(
    Array.from({ length: 50 }, async (_, index) => {
      const { token } = await addMember(server, workspaceId, {
        displayName: `Engineer ${index}`,
        isEngineer: true,
      });
      return createApiClient(index % 2 === 0 ? secondUrl : server.url, token);
    }),
  );

  const responses = await Promise.all(
    clients.map((client) => acceptSuggestion(client, suggestion)),
  );

  const winners = responses.filter(({ status }) => status === 200);
  expect(winners).toHaveLength(1);
  const { suggestion: decided, recommendation } = winners[0]!.body;
  expect(
    responses
      .filter(({ status }) => status === 409)
      .map(({ body }) => body.error.details.decidedByName),
  ).toEqual(Array(49).fill(decided.decidedByName));
  expect(await listRecommendations()).toEqual([recommendation]);
  expect(await listNewActions()).toEqual(["suggestion.accepted", "recommendation.created"]);
});

it("finds its import and drawing workers in the production build", async () => {
  const { admin, study } = await createReviewFixture(server);
  const client = createApiClient(secondUrl, admin.token);

  const responses = await Promise.all([
    postFile(
      client,
      `/studies/${study.id}/suggestion-imports`,
      await writeXlsx(createGrid()),
      MODEL,
    ),
    postDrawing(client, study.id, { page: "2" }, createPdf("0 0 12 12", "", "")),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
});
