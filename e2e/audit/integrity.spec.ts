import { readFile } from "node:fs/promises";
import path from "node:path";
import { createAuditKeys, generateAuditKeyPair } from "@hazroom/server/infrastructure/auditCrypto";
import { createBackup, withDatabase } from "@hazroom/server/test/audit/backup";
import {
  deleteStudy,
  planRewrite,
  replaceInEvents,
  runAsOwner,
} from "@hazroom/server/test/audit/tampering";
import type { Page } from "@playwright/test";
import { openStudy, openTab, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { getButton, submitDialog } from "../workshop/workshopActions";
import {
  createQuestion,
  getEventRow,
  getVisibleText,
  openAuditTrail,
  verifyRecord,
} from "./auditActions";

const QUESTION = "Is V-100 rated for full vacuum?";
const FORGED_QUESTION = "Is V-100 painted?";

/** Reviews and dismisses the notice of a retained copy. */
async function reviewCopy(page: Page, noticeText: string, expectedDifference: RegExp) {
  const notice = page.getByRole("alert").filter({ hasText: noticeText });
  await expect(notice).toBeVisible({ timeout: 60_000 });
  await getButton(notice, "Review").click();
  await expect(page.getByRole("dialog")).toContainText(expectedDifference);
  await submitDialog(page, "Dismiss notice");
  await expect(notice).toHaveCount(0);
}

async function expectReportAndFurtherWork(page: Page) {
  await expect(
    getEventRow(page, "reported that signed history was lost or replaced"),
  ).toBeVisible();
  await getButton(page, "Back").click();
  await openTab(page, "Sessions");
  await getButton(page, "Start session").first().click();
  await getButton(page, "Audit trail").click();
  await expect(getEventRow(page, "Amara Okonkwo started a session")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Not checked yet" })).toBeVisible();
  await verifyRecord(page, "Record verified");
  await expect(getVisibleText(page, "1 discrepancy on record")).toBeVisible();
}

/** Changes the question's text in its row and throughout the log. */
function forgeQuestion(databaseUrl: string, studyId: string, signerKey?: string) {
  return withDatabase(databaseUrl, async (database) => {
    const signer = signerKey ? createAuditKeys(signerKey).signer : undefined;
    const editEvents = replaceInEvents(QUESTION, FORGED_QUESTION);
    await database
      .updateTable("questions")
      .set({ text: FORGED_QUESTION })
      .where("studyId", "=", studyId)
      .execute();
    await runAsOwner(database, ...(await planRewrite(database, studyId, { editEvents, signer })));
  });
}

test("detects a restored older backup, reports it and carries on", async ({
  page,
  api,
  server,
  workshop: { chair, study },
}) => {
  test.slow();
  await openAuditTrail(page, chair, study);
  let restoreBackup: () => Promise<void>;
  await server.restart({}, async () => (restoreBackup = await createBackup(server.databaseUrl)));
  try {
    await api.sendMutations(chair, study.id, [createQuestion(QUESTION)]);
    await verifyRecord(page, "Record verified");
  } finally {
    await server.restart({}, restoreBackup);
  }

  await reviewCopy(page, "history differs", /Q-1.*Not on the server.*rated for full vacuum/);
  await expectReportAndFurtherWork(page);
});

test("detects a history rewritten with the key, reports it and carries on", async ({
  page,
  api,
  server,
  workshop: { chair, study },
}) => {
  await api.sendMutations(chair, study.id, [createQuestion(QUESTION)]);
  await openAuditTrail(page, chair, study);
  await verifyRecord(page, "Record verified");
  const keyFile = await readFile(path.join(server.dataDirectory, "audit-key.json"), "utf8");

  await forgeQuestion(server.databaseUrl, study.id, JSON.parse(keyFile).signerKey);
  await api.sendMutations(chair, study.id, [createQuestion("Is the drain open?")]);

  await reviewCopy(page, "history differs", /Q-1.*Differs on the server.*full vacuum.*painted/);
  await expectReportAndFurtherWork(page);
});

test("fails Verify, and the event's own check, for a log rewritten without the key", async ({
  page,
  api,
  server,
  workshop: { chair, study },
}) => {
  await api.sendMutations(chair, study.id, [createQuestion(QUESTION)]);
  await signIn(page, chair);
  await openStudy(page, study.title);
  await openTab(page, "Parked");
  await expect(getVisibleText(page, QUESTION).first()).toBeVisible();
  await forgeQuestion(server.databaseUrl, study.id);
  await getButton(page, "Audit trail").click();

  await verifyRecord(page, "Check failed at event #2");
  await getEventRow(page, FORGED_QUESTION).click();

  await expect(getVisibleText(page, "The events are not the ones that were signed.")).toBeVisible();
  await expect(getVisibleText(page, "Q-1 differs from what event #2 recorded.")).toBeVisible();
  await expect(getVisibleText(page, "Does not match the signed record")).toBeVisible();
});

test("keeps a copy of a study that was deleted from the server", async ({
  page,
  api,
  server,
  workshop: { chair, study },
}) => {
  await api.sendMutations(chair, study.id, [createQuestion(QUESTION)]);
  await openAuditTrail(page, chair, study);
  await verifyRecord(page, "Record verified");

  await withDatabase(server.databaseUrl, (database) => deleteStudy(database, study.id));
  await page.goto("/app/");

  await reviewCopy(page, "A study has disappeared", /Q-1.*Not on the server.*full vacuum/);
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, /^Copy kept on this device/).click();
  await expect(page.getByRole("dialog")).toContainText(QUESTION);
});

test("asks about a rotated key, and raises no alarm", async ({
  page,
  api,
  server,
  workshop: { chair, study },
}) => {
  test.slow();
  const { verifierKeys } = await api.request("GET", "/audit-keys");
  const { signerKey, fingerprint } = generateAuditKeyPair();
  await openAuditTrail(page, chair, study);
  await verifyRecord(page, "Record verified");

  await server.restart({
    AUDIT_SIGNING_KEY: signerKey,
    AUDIT_RETIRED_VERIFIER_KEYS: verifierKeys[0],
  });
  try {
    await api.sendMutations(chair, study.id, [createQuestion(QUESTION)]);
    await verifyRecord(page, "Signing key not confirmed");
    await getButton(page, "Review").click();
    await expect(page.getByRole("dialog")).toContainText(fingerprint);
    await submitDialog(page, "Trust this key");
    await expect(getButton(page, "Review")).toHaveCount(0);

    await verifyRecord(page, "Record verified");
    expect((await api.getStudy(chair, study.id)).discrepancies).toEqual([]);
  } finally {
    await server.restart();
  }
});
