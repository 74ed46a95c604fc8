import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createApiKey } from "../../../test/fixtures";
import {
  acceptSuggestion,
  createImage,
  createReviewFixture,
} from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();
const PAGE_URL = new URL("../../../../../docs/integration.md", import.meta.url);

it("runs every command of docs/integration.md with the result that the page describes", async () => {
  const { admin, workspaceId, study, suggestion } = await createReviewFixture(server);
  await getBody(acceptSuggestion(admin, suggestion));
  await createImage().toFile(path.join(server.dataDirectory, "drawing.png"));
  const env = {
    PATH: process.env.PATH,
    HAZROOM_URL: server.url,
    HAZROOM_API_KEY: (await createApiKey(server, admin, workspaceId)).token,
    WORKSPACE_ID: workspaceId,
    STUDY_ID: study.id,
  } as unknown as NodeJS.ProcessEnv;

  const outputs: unknown[] = [];
  for (const [, script = ""] of (await readFile(PAGE_URL, "utf8")).matchAll(/```sh\n(.+?)```/gs)) {
    const { stdout } = await promisify(execFile)("sh", ["-euc", script], {
      cwd: server.dataDirectory,
      env,
    });
    outputs.push(JSON.parse(stdout));
  }

  expect(outputs).toMatchObject([
    { studies: [{ id: study.id }] },
    { reference: "KP-PID-1002", revision: "C", width: 60 },
    { suggestions: [{ number: 2, state: "pending", region: { x: 0.3 } }], duplicateCount: 0 },
    { suggestions: [{ number: 3, confidence: 0.91 }], ignoredColumns: ["Reviewer"] },
    { items: [{ id: suggestion.id, decidedByName: admin.displayName }] },
    304,
  ]);
});
