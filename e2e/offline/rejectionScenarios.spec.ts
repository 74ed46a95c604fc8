import { expect, type Page } from "@playwright/test";
import { takePhoto } from "../photos/photoActions";
import type { TestUser } from "../support/api";
import { openStudy, openTab, signIn } from "../support/app";
import {
  chooseRole,
  getAttendee,
  getButton,
  getTextbox,
  openStudyTab,
  parkQuestion,
  submitDialog,
} from "../workshop/workshopActions";
import { dropRequest, MUTATIONS_URL, restrictTo } from "./faultProxy";
import { createMarkInput, createSessionInput } from "./mutationInputs";
import { getBanner, test } from "./proxyFixture";
import { CHAIR_NAME, getQuestionRow, listLoggedTexts } from "./scenarioActions";

async function switchUser(page: Page, user: TestUser, expectedNotice: string) {
  await page.goto("/app/settings");
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText(expectedNotice);
  await submitDialog(page, "Sign out");
  await signIn(page, user);
}

test("Scenario 9: the token expires with a full outbox", async ({
  page,
  context,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  await openStudyTab(page, chair, study, "Parked");
  await context.setOffline(true);
  await parkQuestion(page, "Before the token expired", CHAIR_NAME);
  await openTab(page, "Photos");
  await takePhoto(page, "Corroded bolts");
  await expect(getBanner(page)).toContainText("2 waiting");
  await chair.request("PUT", "/me/password", {
    password: chair.password,
    currentPassword: chair.password,
  });

  await context.setOffline(false);
  await expect(page.getByText("Sign in again to sync 2 items")).toBeVisible();
  expect(await listLoggedTexts(api, workshop)).toEqual([]);
  await page.getByLabel("Password", { exact: true }).fill(chair.password);
  await getButton(page, "Sign in").click();

  await expect.poll(() => listLoggedTexts(api, workshop)).toHaveLength(2);
});

test("Scenario 10: another user signs in on the tablet", async ({
  page,
  api,
  faultProxy,
  workshop,
}) => {
  const { chair, workspace, study } = workshop;
  const member = await api.addMember(chair, workspace, { displayName: "Tomas Lindqvist" });
  await openStudyTab(page, chair, study, "Parked");
  faultProxy.intercept(restrictTo(MUTATIONS_URL, dropRequest));
  await parkQuestion(page, "By the chair", CHAIR_NAME);

  await switchUser(page, member, "1 item hasn’t synced");
  faultProxy.intercept();
  await openStudy(page, study.title);
  await openTab(page, "Parked");
  await parkQuestion(page, "By the member", CHAIR_NAME);
  await expect(getQuestionRow(page, "By the member")).toContainText("Q-1");
  await expect(page.getByText("By the chair")).toHaveCount(0);
  await switchUser(page, chair, "Studies are removed");

  await expect
    .poll(async () =>
      (await api.listEvents(chair, study.id)).slice(1).map(({ actorId }) => actorId),
    )
    .toEqual([member.id, chair.id]);
});

test("Scenario 11: the study is archived meanwhile", async ({ page, context, api, workshop }) => {
  const { chair, study } = workshop;
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await openStudyTab(page, chair, study, "Parked");
  await context.setOffline(true);
  await parkQuestion(page, "Worth keeping", CHAIR_NAME);
  await parkQuestion(page, "Parked by mistake", CHAIR_NAME);
  await chair.request("POST", `/studies/${study.id}/archive`);
  await context.setOffline(false);

  await expect(getBanner(page)).toContainText("2 failed");
  await getBanner(page).click();
  const mistake = page.getByRole("group").filter({ hasText: "Parked by mistake" });
  await expect(mistake).toContainText("The study was archived before this arrived");
  await getButton(mistake, "Copy text").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain("Parked by mistake");
  await getButton(mistake, "Discard").click();
  await submitDialog(page, "Discard");
  await chair.request("POST", `/studies/${study.id}/restore`);
  await getButton(page, "Retry").click();

  await expect(page.getByText("Everything is synced")).toBeVisible();
  expect(await listLoggedTexts(api, workshop)).toEqual(["Worth keeping"]);
});

test("Scenario 13: two devices mark one person differently", async ({
  page,
  context,
  api,
  workshop,
}) => {
  const { chair, study } = workshop;
  const start = createSessionInput();
  await api.sendMutations(chair, study.id, [start]);
  await openStudyTab(page, chair, study, "Sessions");
  await expect(getAttendee(page, CHAIR_NAME)).toBeVisible();
  await context.setOffline(true);
  await chooseRole(page, CHAIR_NAME, "Chair");
  await api.sendMutations(chair, study.id, [
    createMarkInput(start.data.sessionId, { userId: chair.id }, "observer"),
  ]);
  await context.setOffline(false);

  await expect(getBanner(page)).toContainText("Which should stand?");
  await getBanner(page).click();
  await expect(page.getByRole("group", { name: `Attendance: ${CHAIR_NAME}` })).toContainText(
    /Theirs.*Present as observer.*Yours.*Present as chair/,
  );
  await getButton(page, "Use mine").click();

  await expect(page.getByText("Everything is synced")).toBeVisible();
  expect((await api.getStudy(chair, study.id)).attendances).toMatchObject([{ role: "chair" }]);
});

test("Scenario 16: storage is full", async ({ page, api, workshop }) => {
  await openStudyTab(page, workshop.chair, workshop.study, "Parked");
  const originalPut = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
    };
    return put;
  });
  await getButton(page, "Park a question").click();
  await getTextbox(page, "Question").fill("Typed on a full device");
  await page.getByRole("radio", { name: CHAIR_NAME }).click();
  await getButton(page, "Save question").click();

  await expect(page.getByRole("dialog")).toContainText("This device has no space left");
  await expect(getTextbox(page, "Question")).toHaveValue("Typed on a full device");
  await originalPut.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  await submitDialog(page, "Save question");
  await expect.poll(() => listLoggedTexts(api, workshop)).toEqual(["Typed on a full device"]);
});
