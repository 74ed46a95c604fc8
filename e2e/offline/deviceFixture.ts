import { createStudyFixture, listEvents, type TestUser } from "@hazroom/server/test/fixtures";
import type { TestServer } from "@hazroom/server/test/testServer";
import { expect, onTestFinished } from "vitest";
import { createTestDevice } from "./testDevice";

/** A study, and its admin signed in on a device that shows it. A reported error fails the test. */
export async function createDeviceFixture(server: TestServer) {
  const { admin, workspaceId, study } = await createStudyFixture(server);

  async function addDevice(user: TestUser) {
    const device = await createTestDevice(server.url);
    onTestFinished(() => {
      device.close();
      expect(device.reportedErrors).toEqual([]);
    });
    const app = await device.startApp();
    await app.signIn(user, workspaceId);
    const closeStudy = await app.openStudy(study.id);
    await app.storeStudy(study.id);

    async function restartApp() {
      device.killApp();
      const restartedApp = await device.startApp();
      await restartedApp.openStudy(study.id);
      return restartedApp;
    }
    return { device, app, closeStudy, restartApp };
  }

  /** The records of the study's events of one action, oldest first. */
  async function listLoggedRecords(action: string) {
    const events = await listEvents(server, study.id);
    return events.filter((event) => event.action === action).map(({ payload }) => payload.record);
  }

  return {
    admin,
    workspaceId,
    study,
    ...(await addDevice(admin)),
    addDevice,
    listLoggedRecords,
    listParkedTexts: async () =>
      (await listLoggedRecords("question.parked")).map(({ text }) => text),
  };
}
