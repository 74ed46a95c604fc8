import { generateAuditKeyPair } from "@hazroom/server/infrastructure/auditCrypto";
import { expect, test } from "../support/fixtures";
import { getButton, getTextbox } from "../workshop/workshopActions";
import { getEventRow, getVisibleText } from "./auditActions";

test("verifies a bundle without an account, and uploads nothing", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const { checkpoint } = await chair.request("GET", `/studies/${study.id}/audit-checkpoint`);
  const { verifierKeys } = await api.request("GET", "/audit-keys");
  await api.uploadPhoto(chair, study.id, { caption: "Bypass valve has no lock" });
  const { id } = await chair.request("POST", `/studies/${study.id}/exports`, { format: "bundle" });
  const getExport = () => chair.request("GET", `/exports/${id}`);
  await expect.poll(getExport, { timeout: 60_000 }).toMatchObject({ state: "ready" });
  const bundle = Buffer.from(await (await fetch((await getExport()).downloadUrl)).arrayBuffer());
  const alteredBundle = Buffer.from(bundle);
  alteredBundle[bundle.length - 2_000] ^= 1;

  await page.goto("/app/");
  await getButton(page, /^Verify an evidence bundle/).click();
  const requests: string[] = [];
  page.on("request", (request) =>
    requests.push(`${request.method()} ${new URL(request.url()).pathname}`),
  );

  async function submitBundle(buffer: Buffer, key: string, expectedTitle: string) {
    const fileChooser = page.waitForEvent("filechooser");
    await getButton(page, /Choose a/).click();
    await (
      await fileChooser
    ).setFiles({ name: `${expectedTitle}.zip`, mimeType: "application/zip", buffer });
    await expect(getVisibleText(page, `${expectedTitle}.zip`)).toBeVisible();
    await getTextbox(page, "Verifier key").fill(key);
    await getTextbox(page, "Earlier checkpoint").fill(checkpoint);
    await getButton(page, "Verify bundle").click();
    await expect(page.getByRole("heading", { name: expectedTitle, exact: true })).toBeVisible();
  }
  const returnToForm = () => getButton(page, "Change file or key").click();

  await submitBundle(bundle, "", "Intact, signer not confirmed");
  await returnToForm();
  await submitBundle(bundle, generateAuditKeyPair().verifierKey, "Check failed");
  await returnToForm();
  await submitBundle(alteredBundle, verifierKeys[0], "Check failed at event #2");
  await expect(getVisibleText(page, "Photo 1 has a different file")).toBeVisible();
  await returnToForm();
  await submitBundle(bundle, verifierKeys[0], "Bundle verified");

  await expect(
    getVisibleText(page, "Nothing up to your earlier checkpoint has changed."),
  ).toBeVisible();
  await expect(getEventRow(page, "Bypass valve has no lock")).toContainText(
    "Amara Okonkwo uploaded a photo",
  );
  expect(requests.filter((request) => !request.startsWith("GET /app/"))).toEqual([]);
});
