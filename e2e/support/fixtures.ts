import { SAMPLE_ACCOUNTS, TEST_PASSWORD } from "@hazroom/dev-server/testLogins";
import type { Study } from "@hazroom/domain/schemas/study";
import type { Workspace } from "@hazroom/domain/schemas/workspace";
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import { createTestApi, type TestApi, type TestUser } from "./api";
import { startDevServerProcess, type DevServerProcess } from "./devServerProcess";

type Workshop = { chair: TestUser; workspace: Workspace; study: Study };

type TestFixtures = {
  /** Uncaught and console errors of every page. A test that expects one removes it. */
  browserErrors: string[];
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  workshop: Workshop;
};

type WorkerFixtures = {
  server: DevServerProcess;
  api: TestApi;
  /** Shared by the worker's tests, which must not change it. */
  sample: Workshop & { engineer: TestUser; member: TestUser };
};

/** Chromium's own report of a failed request, which the app cannot suppress. */
const NETWORK_FAILURE = /^Failed to load resource|^WebSocket connection to /;

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on("weberror", (webError) =>
    errors.push(webError.error().stack || String(webError.error())),
  );
  context.on("console", (message) => {
    if (message.type() === "error" && !NETWORK_FAILURE.test(message.text()))
      errors.push(message.text());
  });
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startDevServerProcess();
      await use(server);
      await server.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  api: [({ server }, use) => use(createTestApi(server.url)), { scope: "worker" }],

  sample: [
    async ({ api }, use) => {
      await api.request("POST", "/dev/sample-workspace");
      const [chair, engineer, member] = await Promise.all(
        [SAMPLE_ACCOUNTS.amara, SAMPLE_ACCOUNTS.priya, SAMPLE_ACCOUNTS.hannah].map(({ email }) =>
          api.signInUser(email, TEST_PASSWORD),
        ),
      );
      const [workspace] = (await chair.request("GET", "/me")).workspaces;
      const { studies } = await chair.request("GET", `/workspaces/${workspace.id}/studies`);
      const study = studies.find(({ title }) => title === "Condensate stabiliser revamp");
      await use({ chair, engineer, member, workspace, study });
    },
    { scope: "worker", timeout: 120_000 },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  browserErrors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors, "errors in the browser console").toEqual([]);
  },

  context: async ({ context, browserErrors }, use) => {
    collectErrors(context, browserErrors);
    await use(context);
  },

  baseURL: ({ server }, use) => use(server.url),

  openDevice: async ({ browser, browserErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      // Inside a test, newContext inherits the project's options.
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, browserErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  workshop: async ({ api }, use) => {
    const chair = await api.createUser({ displayName: "Amara Okonkwo" });
    const workspace = await api.createWorkspace(chair, { plan: "professional" });
    await use({ chair, workspace, study: await api.createStudy(chair, workspace) });
  },
});

export { expect };
