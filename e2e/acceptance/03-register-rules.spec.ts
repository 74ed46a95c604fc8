import { expect, test } from "../support/fixtures";
import {
  chooseRole,
  closeSession,
  getAttendee,
  getButton,
  getRegion,
  openStudyTab,
} from "../workshop/workshopActions";

test("Acceptance check 3: Register rules", async ({ page, api, workshop }) => {
  const { chair, workspace, study } = workshop;
  await api.addMember(chair, workspace, { displayName: "Tomas Lindqvist" });
  await openStudyTab(page, chair, study, "Sessions");
  await getButton(page, "Start session").click();

  await getButton(page, "Close session").click();
  await expect(getRegion(page, "Details").getByRole("alert")).toContainText(
    "This session has no chair",
  );

  await chooseRole(page, "Amara Okonkwo", "Chair");
  await chooseRole(page, "Tomas Lindqvist", "Scribe");
  await expect(page.getByRole("switch", { checked: true })).toHaveCount(2);
  await closeSession(page);

  await expect(getAttendee(page, "Amara Okonkwo")).toContainText("Chair");
  await expect(getAttendee(page, "Tomas Lindqvist")).toContainText("Scribe");
  await expect(page.getByRole("switch").or(page.getByRole("radio"))).toHaveCount(0);
  await expect(getButton(page, /^(Close session|Add guest)$/)).toHaveCount(0);
  await expect
    .poll(async () => (await api.getStudy(chair, study.id)).sessions)
    .toMatchObject([{ number: 1, state: "closed", endedAt: expect.any(String) }]);
});
