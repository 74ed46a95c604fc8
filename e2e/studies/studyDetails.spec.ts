import { openStudy, signIn } from "../support/app";
import { expect, test } from "../support/fixtures";
import { chooseStudyMenuItem } from "./studyActions";

test("editing details saves the changed fields and keeps another person's edit", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, workspace, study } = workshop;
  const member = await api.addMember(chair, workspace, { displayName: "Priya Raman" });
  await signIn(page, chair);
  await openStudy(page, study.title);
  await chooseStudyMenuItem(page, "Study details");
  await page.getByRole("button", { name: "Edit details" }).click();
  await page.getByRole("textbox", { name: "Nodes" }).fill("Absorber\nStripper");
  await page.getByRole("textbox", { name: "Scope" }).fill("Normal operation only");
  await page.getByRole("button", { name: /^Study chair/ }).click();
  await page.getByRole("radio", { name: "Priya Raman" }).click();

  await api.sendMutations(chair, study.id, [
    {
      type: "study.update",
      data: {
        targetId: study.id,
        changes: { facility: "Harrow Quay" },
        expectedValues: { facility: study.facility },
      },
    },
  ]);
  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(page.getByRole("region", { name: "Coverage" })).toContainText("Stripper");
  await expect
    .poll(async () => (await api.getStudy(chair, study.id)).study)
    .toMatchObject({
      facility: "Harrow Quay",
      nodes: ["Absorber", "Stripper"],
      scope: "Normal operation only",
      chairId: member.id,
    });
});

test("archiving lists open work, offers an export and can be undone @phone", async ({
  page,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const getStatus = async () => (await api.getStudy(chair, study.id)).study.status;
  await api.addSuggestions(chair, study.id);
  await signIn(page, chair);
  await openStudy(page, study.title);
  await chooseStudyMenuItem(page, "Archive study");
  await expect(page.getByRole("button", { name: "1 undecided suggestion" })).toBeVisible();

  await page.getByRole("button", { name: "Export a report first" }).click();
  await expect(page).toHaveURL(/\/reports$/);
  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Archive study" }).click();

  await expect(
    page.getByRole("status").filter({ hasText: "archived and read-only" }),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Start session" })).toHaveCount(0);
  expect(await getStatus()).toBe("archived");

  await page.getByRole("button", { name: "Restore" }).click();
  await page.getByRole("button", { name: "Restore study" }).click();
  await expect(page.getByRole("button", { name: "Start session" })).toBeVisible();
  expect(await getStatus()).toBe("active");
});

test("a member without a role is told who may edit and archive", async ({ page, sample }) => {
  await signIn(page, sample.member);
  await openStudy(page, sample.study.title);
  await page.getByRole("button", { name: "Study menu" }).click();
  await expect(page.getByRole("menuitem")).toHaveText([
    "Study details",
    "Readiness and sign-off",
    "Reports and exports",
  ]);

  await page.getByRole("menuitem", { name: "Study details" }).click();

  await expect(
    page.getByText("An admin, the study chair or a scribe can edit these details."),
  ).toBeVisible();
  await expect(page.getByText("An admin or the study chair can archive")).toBeVisible();
  await expect(page.getByRole("button", { name: "Edit details" })).toHaveCount(0);
});
