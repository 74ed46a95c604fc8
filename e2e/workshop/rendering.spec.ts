import { expectImageWidth, getTile, openPhotos, takePhoto } from "../photos/photoActions";
import { signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";
import {
  createQuestionMutation,
  createSessionMutations,
  getButton,
  getListRow,
  getRegion,
  openStudyTab,
} from "./workshopActions";

const DAY_MS = 86_400_000;
const MAX_START_SCRIPT_BYTES = 3_800_000;

test("a mark animates its switch and the ring without changing them in each frame", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const { mutations } = createSessionMutations([{ guestName: "Ruth Adeyemi" }], "2027-01-04");
  await api.sendMutations(chair, study.id, mutations);
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openStudyTab(page, chair, study, "Sessions");
  const absentSwitch = page.getByRole("switch", { checked: false }).first();
  const activity = await absentSwitch.evaluateHandle((control) => {
    const counts = { mutationCount: 0, durations: [] };
    const observer = new MutationObserver((records) => {
      counts.mutationCount += records.length;
      for (const { target } of records) {
        // The ring's entrance animation may still be running.
        for (const animation of (target as Element).getAnimations().slice(-1)) {
          animation.onfinish = () => counts.durations.push(animation.effect.getTiming().duration);
        }
      }
    });
    observer.observe(control.firstElementChild, { subtree: true, attributeFilter: ["style"] });
    observer.observe(document, { subtree: true, attributeFilter: ["stroke-dasharray"] });
    return counts;
  });

  await absentSwitch.click();

  await expect
    .poll(() => activity.jsonValue())
    .toEqual({ mutationCount: 2, durations: [140, 720] });
});

test("a new photo leaves the other tiles' images loaded", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  for (const caption of ["Flange", "Gauge", "Valve"]) {
    await api.uploadPhoto(chair, study.id, { caption });
  }
  await openPhotos(page, chair, study.title);
  // The last tile of the first row, which moves to the second.
  const image = getTile(page, "Flange").locator("img");
  const imageUrl = await image.getAttribute("src");

  await takePhoto(page, "Pump");

  await expect(getTile(page, "Pump")).toContainText("Uploaded");
  await expect(image).toHaveAttribute("src", imageUrl);
});

test("study cards shrink to their content when the grid narrows to one column", async ({
  page,
  api,
  workshop: { chair, workspace },
}) => {
  for (const title of ["Unit 1", "Unit 2", "Unit 3"])
    await api.createStudy(chair, workspace, { title });
  await signIn(page, chair);
  const cards = getButton(page, /^Unit \d/);
  await expect(cards).toHaveCount(3);
  const { height: wideCardHeight } = await cards.first().boundingBox();

  await page.setViewportSize(VIEWPORTS.phone);

  await expect(async () => {
    const tops = await cards.evaluateAll((elements) =>
      elements
        .map((element) => element.getBoundingClientRect().top)
        .sort((first, second) => first - second),
    );
    expect(tops[1] - tops[0]).toBeGreaterThan(0);
    expect(tops[1] - tops[0]).toBeLessThan(wideCardHeight);
    expect(tops[2] - tops[1]).toBe(tops[1] - tops[0]);
  }).toPass();
});

test("a photo opens without zoom while the zoom script cannot be downloaded", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  const photo = await api.uploadPhoto(chair, study.id, { caption: "Gauge" });
  await page.route("**/ZoomableContent-*.js", (route) => route.abort());
  await openPhotos(page, chair, study.title);
  const viewer = page.getByRole("dialog", { name: "Photo viewer" });

  await getTile(page, "Gauge").click();
  await expectImageWidth(viewer.getByRole("img", { name: "Photo 1, Gauge" }), photo.width);
  await expect(getButton(page, "Zoom in")).toHaveCount(0);

  await page.unrouteAll({ behavior: "wait" });
  await page.keyboard.press("Escape");
  await getTile(page, "Gauge").click();
  await expect(getButton(page, "Zoom in")).toBeVisible();
});

test("“Today” becomes “Yesterday” on a screen that stays open", async ({
  page,
  api,
  workshop: { chair, study },
}) => {
  await api.sendMutations(chair, study.id, [createQuestionMutation("Is the drain open?")]);
  const [{ raisedAt }] = (await api.getStudy(chair, study.id)).questions;
  await page.clock.install({ time: `${raisedAt.slice(0, 10)}T12:00Z` });
  await openStudyTab(page, chair, study, "Parked");
  const row = getListRow(page, "Parked questions", "drain");
  await expect(row).toContainText("Today");

  await page.clock.fastForward(DAY_MS);

  await expect(row).toContainText("Yesterday");
  await expect(getRegion(page, "Details")).toContainText("yesterday at");
});

test("the app starts with one script, within its size budget", async ({ page }) => {
  await page.goto("/app/");
  await expect(getButton(page, "Sign in")).toBeVisible();

  const scriptByteCounts = await page.evaluate(() =>
    (performance.getEntriesByType("resource") as PerformanceResourceTiming[])
      .filter(({ name }) => name.endsWith(".js"))
      .map(({ decodedBodySize }) => decodedBodySize),
  );

  expect(scriptByteCounts).toHaveLength(1);
  expect(scriptByteCounts[0]).toBeGreaterThan(0);
  expect(scriptByteCounts[0]).toBeLessThan(MAX_START_SCRIPT_BYTES);
});
