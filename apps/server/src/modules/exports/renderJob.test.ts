import { expect, it, vi } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createSwitchableFileStore } from "../../../test/deployment/faults";
import { createStudyFixture } from "../../../test/fixtures";
import { useTestServer } from "../../../test/testServer";
import { runWorkerTask } from "../../infrastructure/workerTask";
import { RENDER_EXPORT_JOB } from "./renderJob";

vi.mock("../../infrastructure/workerTask", { spy: true });

const server = useTestServer({ environment: { JOB_CONCURRENCY: "0" } });
const FAILED_EXPORT = { state: "failed", errorCode: "render_failed", downloadUrl: null };

/** Requests an export. The result runs one attempt of its job, and returns the export. */
async function requestExport() {
  const { admin, study } = await createStudyFixture(server);
  const { id } = await getBody(admin.post(`/studies/${study.id}/exports`, { format: "bundle" }));
  return async (attemptCount: number, signal = new AbortController().signal) => {
    const run = { attemptCount, isLastAttempt: false, signal };
    await RENDER_EXPORT_JOB.run(server.context, { studyId: study.id, exportId: id }, run);
    return getBody(admin.get(`/exports/${id}`));
  };
}

it("outlasts many kills, a shutdown and an outage of the file store", async () => {
  const runAttempt = await requestExport();
  const fileStore = await createSwitchableFileStore(server.dataDirectory);

  await expect(runAttempt(20, AbortSignal.abort())).rejects.toThrow("aborted");
  await fileStore.setAvailable(false);
  await expect(runAttempt(21)).rejects.toMatchObject({ code: "unavailable" });
  await fileStore.setAvailable(true);

  expect(await runAttempt(22)).toMatchObject({ state: "ready" });
});

it("fails when its fourth attempt has an error that is no outage", async () => {
  const runAttempt = await requestExport();
  vi.mocked(runWorkerTask).mockRejectedValueOnce(new TypeError("unexpected"));

  expect(await runAttempt(4)).toMatchObject(FAILED_EXPORT);
});

it("fails when interruptions do not end", async () => {
  const runAttempt = await requestExport();

  expect(await runAttempt(23)).toMatchObject(FAILED_EXPORT);
});
