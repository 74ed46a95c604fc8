import { expect, test } from "../support/fixtures";
import {
  acceptOpenCard,
  decideByApi,
  getButton,
  getCard,
  getRow,
  getRows,
  listRowLabels,
  openSuggestions,
  openTool,
  showHistory,
} from "./reviewActions";

const DRUM = "Feed drum V-100";
const PUMPS = "Feed pumps P-101A/B";

test.use({ viewport: { width: 1180, height: 1300 } });

test("the queue is ordered by node and number, can be filtered, and has one confidence colour", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await api.addSuggestions(chair, study.id, [
    { text: "Lag the line.", confidence: 1 },
    { text: "P-101B trips.", confidence: 0.005, node: PUMPS, kind: "cause" },
    { text: "Fit a sight glass.", confidence: 0.285, node: DRUM, deviation: "Less level" },
    { text: "Add a spare seal.", confidence: 0.995, node: PUMPS },
    { text: "LV-104 sticks.", confidence: 0, node: DRUM, kind: "cause" },
  ]);
  await openSuggestions(page, chair, study);
  await expect.poll(() => listRowLabels(page)).toEqual(["S-3", "S-5", "S-2", "S-4", "S-1"]);
  await expect(getCard(page)).toContainText(`Node: ${DRUM}Deviation: Less level`);

  for (const [index, percentage] of [29, 0, 1, 100, 100].entries()) {
    if (index > 0) await getButton(page, "Next suggestion").click();
    await expect(getCard(page)).toContainText(`${index + 1} of 5`);
    for (const scope of [getCard(page), getRows(page)]) {
      const label = scope.getByText(`model confidence ${percentage}%`, { exact: true }).first();
      await expect(label).toHaveCSS("color", "rgb(87, 83, 78)");
    }
  }
  await getButton(page, "Accept").click();
  await expect(page.getByRole("dialog")).toContainText(
    "Node: Not stated by the modelDeviation: Not stated by the model",
  );
  await getButton(page, "Cancel").click();

  await page.getByRole("searchbox").fill("p101b trips");
  await expect.poll(() => listRowLabels(page)).toEqual(["S-2"]);
  await page.getByRole("searchbox").clear();
  await getButton(page, "Kind: All kinds").click();
  await page.getByRole("radio", { name: "Cause" }).click();
  await expect.poll(() => listRowLabels(page)).toEqual(["S-5", "S-2"]);
  await getButton(page, "Node: All nodes").click();
  await page.getByRole("radio", { name: DRUM }).click();
  await expect.poll(() => listRowLabels(page)).toEqual(["S-5"]);
});

test("live updates move neither the open card, its buttons nor any row", async ({
  page,
  api,
  workshop: { chair, workspace, study },
}) => {
  const engineer = await api.addMember(chair, workspace, {
    displayName: "Priya Raman",
    isEngineer: true,
  });
  const [first] = await api.addSuggestions(chair, study.id, [
    { text: "First.", node: PUMPS },
    { text: "Second.", node: PUMPS },
  ]);
  await openSuggestions(page, chair, study);
  await getRow(page, "S-2").click({ trial: true });
  const getPositions = () =>
    Promise.all([getRow(page, "S-2").boundingBox(), getButton(page, "Accept").boundingBox()]);
  const expectedPositions = await getPositions();

  await decideByApi(engineer, first, "Out of scope");
  await api.addSuggestions(chair, study.id, [{ text: "Sorts first.", node: DRUM }]);

  await expect.poll(() => listRowLabels(page)).toEqual(["S-1", "S-2", "S-3"]);
  await expect(getCard(page)).toContainText("First.Already decided by Priya Raman");
  expect(await getPositions()).toEqual(expectedPositions);

  await getButton(page, "Next").click();
  await expect.poll(() => listRowLabels(page)).toEqual(["S-3", "S-2"]);
  await expect(getCard(page)).toContainText("Second.");
});

test("a rejection takes three taps, is pointed out on a near-duplicate, and can be raised again", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await api.addSuggestions(chair, study.id, [
    { text: "Add a check valve on the P-101B discharge." },
    { text: "Install a check valve at the discharge of P-101B.", confidence: 0.9 },
    { text: "Add a check valve on the P-101A discharge." },
  ]);
  await openSuggestions(page, chair, study);

  await getButton(page, "Reject").click();
  await expect(page.getByRole("dialog").getByRole("radio", { checked: false })).toHaveText([
    "Misread drawing",
    "Not credible",
    "Already covered",
    "Duplicate",
    "Out of scope",
  ]);
  await page.getByRole("radio", { name: "Misread drawing" }).click();
  await getButton(page, "Reject as Amara Okonkwo").click();

  await expect(getCard(page)).toContainText(
    /Nearly the same as S-1\. Rejected by Amara Okonkwo .+“Misread drawing”/,
  );
  await acceptOpenCard(page);
  await expect(getCard(page)).toContainText("P-101A discharge");
  await expect(getCard(page)).not.toContainText(/Nearly the same|of 2 accepted/);

  await openTool(page, "Model track record");
  await expect(
    page.getByRole("img", { name: "model confidence 80–100%: 1 of 2 accepted" }),
  ).toBeVisible();
  await getButton(page, "Close").click();

  await showHistory(page);
  await getButton(page, "Raise again").click();
  await page.getByRole("textbox", { name: "Reason (required)" }).fill("The walkdown found none.");
  await getButton(page, "Raise again").click();
  await expect(getCard(page)).toContainText("Raised again from S-1. “The walkdown found none.”");
  await expect(getButton(page, "Accept")).toBeVisible();

  await getButton(page, "Open S-1").click();
  await expect(getCard(page)).toContainText("Raised again as S-4.");
  await expect(getCard(page)).toContainText("Rejected by Amara Okonkwo");
  await expect(getButton(page, "Raise again")).toHaveCount(0);
});
