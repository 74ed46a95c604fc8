import { readFile } from "node:fs/promises";
import { expect, test } from "../support/fixtures";
import {
  acceptOpenCard,
  addDrawing,
  chooseFile,
  getButton,
  getCard,
  getRows,
  openSuggestions,
  openTool,
  readSampleDrawing,
  showHistory,
} from "./reviewActions";

test("the empty tab leads from the template through errors and a preview to an import", async ({
  page,
  context,
  api,
  workshop: { chair, study },
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openSuggestions(page, chair, study);
  await expect(page.getByText("AI is optional.")).toBeVisible();
  await expect(getButton(page, "Manage API keys")).toBeVisible();

  const download = page.waitForEvent("download");
  await getButton(page, "Download template").click();
  const template = await readFile(await (await download).path(), "utf8");
  await getButton(page, "Copy prompt").click();
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toContain(template.trim());
  expect(await readClipboard()).toContain(study.nodes.join("\n"));

  const csv = `${template}cause,FV-112 sticks.,,,KP-1 rev A,Marked FC.,82%\nsafeguard,PSV-204 lifts.,,,KP-1 rev A,Drawn.,0.4`;
  await getButton(page, "Import suggestions").click();
  await getButton(page, "Preview").click();
  await expect(page.getByText("Choose a file.")).toBeVisible();
  await chooseFile(page, "run.csv", csv.replace("82%", "82").replace("Drawn.", ""));
  await page.getByRole("textbox", { name: "Model name" }).fill("Drawing Reader");
  await page.getByRole("textbox", { name: "Model version" }).fill("2.4.1");
  await getButton(page, "Preview").click();
  await expect(page.getByRole("listitem")).toHaveText([
    /^Row 2, confidence.+Write 82%/,
    /^Row 3, basis/,
  ]);

  await chooseFile(page, "run.csv", csv);
  await getButton(page, "Preview").click();
  await expect(page.getByRole("dialog", { name: "Check before importing" })).toContainText(
    "model confidence 82%",
  );
  expect((await api.getStudy(chair, study.id)).suggestions).toEqual([]);
  await getButton(page, "Import 2 suggestions").click();
  await expect(getRows(page)).toHaveCount(2);

  await openTool(page, "Import suggestions");
  await chooseFile(page, "run.csv", csv);
  await getButton(page, "Drawing Reader v2.4.1").click();
  await getButton(page, "Preview").click();
  await expect(page.getByRole("dialog", { name: "Nothing new in this file" })).toBeVisible();
});

test("a card shows the revision that the model read, and the decision records it", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const region = { x: 0.3, y: 0.52, width: 0.29, height: 0.23 };
  await api.addSuggestions(chair, study.id, [{ text: "Decided without a drawing." }, { region }]);
  await openSuggestions(page, chair, study);
  await expect(getCard(page)).toContainText("No matching drawing in this study");
  await acceptOpenCard(page);

  await openTool(page, "Drawings");
  await getButton(page, "Add drawing").click();
  await chooseFile(page, "sheet.png", Buffer.from(await readSampleDrawing()));
  await page.getByRole("textbox", { name: "Drawing number" }).fill("KP-PID-1002");
  await page.getByRole("textbox", { name: "Revision" }).fill("C");
  await getButton(page, "Add drawing").click();
  await getButton(page, "Close").click();
  await addDrawing(chair, study.id, "D");

  const image = page.getByRole("img", { name: "Drawing KP-PID-1002 rev C" });
  const getImageWidth = async () => (await image.boundingBox()).width;
  await expect(getCard(page)).toContainText("Rev D of this drawing has been added.");
  await expect(page.getByRole("img", { name: "Read by the model" })).toBeInViewport({
    ratio: 0.99,
  });

  await getButton(page, "Enlarge").click();
  await expect(page.getByRole("dialog").getByRole("img", { name: /^Drawing/ })).toHaveJSProperty(
    "naturalWidth",
    3_000,
  );
  const initialWidth = await getImageWidth();
  await getButton(page, "Zoom in").click();
  await expect.poll(getImageWidth).toBeGreaterThan(initialWidth * 1.5);
  await getButton(page, "Close").click();

  await acceptOpenCard(page);
  await showHistory(page);
  await expect(getCard(page)).toContainText("No drawing was shown for this decision");
  const { suggestions, drawings } = await api.getStudy(chair, study.id);
  expect(suggestions.map(({ displayedDrawingId }) => displayedDrawingId).filter(Boolean)).toEqual([
    drawings.find(({ revision }) => revision === "C").id,
  ]);
});
