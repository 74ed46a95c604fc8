import { generateAuditKeyPair } from "@hazroom/server/infrastructure/auditCrypto";
import { createBackup } from "@hazroom/server/test/audit/backup";
import { fillField } from "../accounts/controls";
import { getEventRow, verifyRecord } from "../audit/auditActions";
import { pickFiles } from "../photos/photoActions";
import { signIn } from "../support/app";
import { expect } from "../support/fixtures";
import { createQuestionMutation } from "../workshop/workshopActions";
import { LONG_NAMES } from "./longNames";
import { addLongNameRecords } from "./longNameStudy";
import { test } from "./tour";

test("the trail, sign-off and verifier screens", async ({ page, api, tour, longNames }) => {
  const { chair, study, studyPath } = longNames;
  await addLongNameRecords(api, longNames);
  const { id } = await chair.request("POST", `/studies/${study.id}/exports`, { format: "bundle" });
  const getExport = () => chair.request("GET", `/exports/${id}`);
  await expect.poll(getExport, { timeout: 60_000 }).toMatchObject({ state: "ready" });
  await signIn(page, chair);

  await tour.checkScreen("readiness", `${studyPath}/readiness`, "Not signed off");
  await tour.press("Sign off");
  await tour.checkState("sign-off", "Recorded as still open");
  await tour.press(/^Sign off as/);
  await tour.checkState("readiness-signed", "No changes since");
  await tour.checkDialog("sign-off-record", /Up to event/);

  await tour.openPath(`${studyPath}/audit`);
  await verifyRecord(page, "Record verified");
  await tour.checkState("audit-trail");
  await tour.checkDialog("audit-fingerprints", /^Fingerprints/);
  await tour.checkDialog("audit-dates", /^Dates/);
  await tour.checkDialog("audit-people", /^Person/);
  await fillField(page, "Search events", "alternative");
  await getEventRow(page, "closed a recommendation").click();
  await tour.checkState("audit-event", "Closing note");

  const buffer = await (await page.request.get((await getExport()).downloadUrl)).body();
  await tour.checkScreen("verifier", "verify", "Choose a bundle");
  await pickFiles(page, "Choose a bundle", [
    { name: `${study.title}.zip`, mimeType: "application/zip", buffer },
  ]);
  await expect(page.getByText(`${study.title}.zip`)).toBeVisible();
  await tour.press("Verify bundle");
  await tour.checkState("verifier-result", "Intact, signer not confirmed");
});

test("the notices of a lost history and of a new key", async ({
  page,
  api,
  server,
  tour,
  longNames,
}) => {
  const { chair, study, studyPath } = longNames;
  const { verifierKeys } = await api.request("GET", "/audit-keys");
  const parkQuestion = () =>
    api.sendMutations(chair, study.id, [createQuestionMutation(LONG_NAMES.question)]);
  await signIn(page, chair);
  await tour.openPath(`${studyPath}/audit`);
  let restoreBackup: () => Promise<void>;
  await server.restart({}, async () => (restoreBackup = await createBackup(server.databaseUrl)));
  try {
    await parkQuestion();
    await verifyRecord(page, "Record verified");
  } finally {
    await server.restart({}, restoreBackup);
  }

  await page.reload();
  await tour.checkState("audit-discrepancy", "1 discrepancy on record");
  await tour.press("Review");
  await tour.checkState("audit-retained-copy", "Dismiss notice");
  await tour.press("Dismiss notice");
  await tour.checkDialog("audit-discrepancies", "Details");

  await server.restart({
    AUDIT_SIGNING_KEY: generateAuditKeyPair().signerKey,
    AUDIT_RETIRED_VERIFIER_KEYS: verifierKeys[0],
  });
  try {
    await parkQuestion();
    await page.goto(`/app/${studyPath}/parked`);
    await tour.checkState("audit-key-notice", "new signing key");
    await tour.checkDialog("audit-key", "Review");
  } finally {
    await server.restart();
  }
});
