import { expect, test } from "../support/fixtures";
import { getButton, openStudyTab } from "../workshop/workshopActions";

test("the worksheet note says who manages a missing address, and opens a configured one", async ({
  page,
  server,
  workshop: { chair, study },
}) => {
  const worksheetUrl = `${server.url}/health?panel=worksheet`;
  await openStudyTab(page, chair, study, "Sessions");
  await getButton(page, "Open worksheet on web").click();
  await expect(page.getByRole("dialog")).toContainText("Whoever runs your Hazroom server");
  await expect(getButton(page, "Open web panel")).toHaveCount(0);

  // The server is shared with other tests, so its setting is replaced in the response.
  const account = await chair.request("GET", "/me");
  await page.route("**/me", (route) => route.fulfill({ json: { ...account, worksheetUrl } }));
  await page.reload();
  await getButton(page, "Open worksheet on web").click();
  await getButton(page, "Open web panel").click();

  await expect(page).toHaveURL(worksheetUrl);
});
