import { chromium } from "@playwright/test";
import { expect, it, onTestFinished, vi } from "vitest";
import { createTestApi } from "./support/api";
import { openStudy, signIn } from "./support/app";
import { getChromiumLaunchOptions } from "./support/chromium";
import { startDevServerProcess } from "./support/devServerProcess";
import { startSentryServer } from "./support/sentryServer";
import { buildWebApp } from "./support/webBuild";

it("starts a browser build that has a Sentry DSN, and reports an error without user data", async () => {
  const sentryServer = await startSentryServer();
  onTestFinished(sentryServer.close);
  vi.stubEnv("EXPO_PUBLIC_SENTRY_DSN", sentryServer.dsn);
  vi.stubEnv("HAZROOM_WEB_BUILD", buildWebApp("web-with-dsn", sentryServer.dsn));
  const server = await startDevServerProcess();
  onTestFinished(server.close);
  const browser = await chromium.launch(getChromiumLaunchOptions());
  onTestFinished(() => browser.close());
  const api = createTestApi(server.url);
  const user = await api.createUser();
  const study = await api.createStudy(user, await api.createWorkspace(user));
  const secrets = [study.id, study.title, user.displayName, user.email, user.token];
  const page = await browser.newPage();
  await signIn(page, user, server.url);
  await openStudy(page, study.title);

  await page.evaluate((message) => reportError(new RangeError(message)), secrets.join("\n"));

  await expect
    .poll(() => sentryServer.envelopes.join(), { timeout: 30_000 })
    .toContain('"type":"RangeError"');
  expect(secrets.filter((secret) => sentryServer.envelopes.join().includes(secret))).toEqual([]);
});
