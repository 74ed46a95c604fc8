import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { runInThisContext } from "node:vm";
import { close as closeSentry } from "@sentry/react-native";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { BackHandler, Dimensions, Linking } from "react-native";
import { createApiClient } from "../../apps/mobile/src/api/apiClient";
import { App } from "../../apps/mobile/src/App";
import * as dateFormats from "../../apps/mobile/src/i18n/formatDate";
import { startCrashReporting } from "../../apps/mobile/src/infrastructure/crashReporting";
import { createDependencies } from "../../apps/mobile/src/infrastructure/createDependencies";
import { createTestDependencies } from "../../apps/mobile/test/sync/testDependencies";
import { SAMPLE_ACCOUNTS, TEST_PASSWORD } from "../../dev/server/src/testLogins";
import { startSentryServer } from "../support/sentryServer";
import { VIEWPORTS } from "../support/viewports";
import { listScreens } from "./screenList";

// The preset has no native networking, so requests reach the real server through Node's.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));
jest.mock("react-native-webview", () => ({ WebView: jest.requireActual("react-native").View }));
jest.mock("expo-linking", () => ({ createURL: (linkPath: string) => `hazroom:/${linkPath}` }));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  lockAsync: jest.fn(async () => {}),
}));

// With a cold cache, Babel compiles lazily required modules during the first render.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 90_000 });

const { email, displayName } = SAMPLE_ACCOUNTS.amara;
const consoleError = jest.spyOn(console, "error");
let serverProcess: ChildProcess;
let sample: Awaited<ReturnType<typeof fetchSample>>;

async function fetchSample(apiUrl: string) {
  const apiClient = createApiClient(apiUrl);
  const { token, user } = await apiClient.post("/auth/login", { email, password: TEST_PASSWORD });
  apiClient.setToken(token);
  const [workspace] = (await apiClient.get("/me")).workspaces;
  const { studies } = await apiClient.get(`/workspaces/${workspace.id}/studies`);
  const study = studies.find(({ title }) => title.startsWith("Condensate"));
  return { apiUrl, apiClient, token, user, workspace, study };
}

/** Records the listeners that the app adds to a native event source. */
function captureListeners(source: typeof Linking | typeof BackHandler) {
  const listeners = new Set<(event?: unknown) => unknown>();
  jest.spyOn(source, "addEventListener").mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const linkListeners = captureListeners(Linking);
const backListeners = captureListeners(BackHandler);

function openLink(linkPath: string) {
  return act(async () =>
    linkListeners.forEach((listener) => listener({ url: `hazroom://${linkPath}` })),
  );
}

function pressHardwareBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function renderApp({
  viewport = VIEWPORTS.tablet,
  isSignedIn = true,
  initialUrl = null,
  ...overrides
} = {}) {
  const size = { ...viewport, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);

  const nativeDependencies = createDependencies({ apiUrl: sample.apiUrl });
  const dependencies = {
    ...nativeDependencies,
    ...createTestDependencies({ apiClient: nativeDependencies.apiClient, ...overrides }),
  };
  if (isSignedIn) {
    await dependencies.storage.setItems([
      ["auth", JSON.stringify({ user: sample.user, workspaceId: sample.workspace.id })],
      ["token", JSON.stringify({ userId: sample.user.id, token: sample.token })],
    ]);
  }
  render(<App dependencies={dependencies} />);
  if (isSignedIn) await screen.findByText(/Session 6 is open/);
}

beforeAll(async () => {
  serverProcess = fork(path.join(__dirname, "sampleServer.ts"), { execArgv: ["--import", "tsx"] });
  const [apiUrl] = await once(serverProcess, "message");
  sample = await fetchSample(apiUrl);
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, "exit");
});

beforeEach(() => {
  consoleError.mockClear().mockImplementation(() => {});
});

afterEach(() => {
  // A real server answers at any moment, so React's warning about updates outside `act` is expected.
  expect(consoleError.mock.calls.filter(([message]) => !String(message).includes("act("))).toEqual(
    [],
  );
});

it.each([
  ["tablet", OrientationLock.DEFAULT],
  ["phone", OrientationLock.PORTRAIT_UP],
])("renders every screen on a %s", async (sizeName, expectedLock) => {
  await renderApp({ viewport: VIEWPORTS[sizeName] });
  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);

  for (const { path: linkPath, text } of listScreens(sample.study.id)) {
    await openLink(linkPath);
    await screen.findAllByText(text);
  }
});

it("renders a report in the viewer", async () => {
  const { apiClient, study } = sample;
  const { id } = await apiClient.post(`/studies/${study.id}/exports`, { format: "pdf" });
  await waitFor(async () => expect((await apiClient.get(`/exports/${id}`)).state).toBe("ready"));
  await renderApp();

  await openLink(`studies/${study.id}/reports/${id}`);

  expect((await screen.findByLabelText("PDF report")).props.source.uri).toContain(id);
});

it("signs in with a password", async () => {
  await renderApp({ isSignedIn: false });

  fireEvent.changeText(await screen.findByLabelText(/email$/i), email);
  fireEvent.changeText(screen.getByLabelText("Password"), TEST_PASSWORD);
  await pressButton("Sign in");

  await screen.findByRole("heading", { name: "Studies" });
});

it.each(["cold", "warm"])("signs in with a magic link from a %s start", async (start) => {
  const listMessages = async () =>
    (await sample.apiClient.get("/dev/mail", { params: { to: address } })).messages;
  const address = `${start}-start@example.com`;
  await sample.apiClient.post("/auth/magic", { email: address });
  const [code] = await waitFor(async () =>
    /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/.exec((await listMessages())[0].text),
  );
  const linkPath = `magic-link?email=${encodeURIComponent(address)}&code=${code}`;

  await renderApp({
    isSignedIn: false,
    initialUrl: start === "cold" ? `hazroom://${linkPath}` : null,
  });
  if (start === "warm") {
    await screen.findByLabelText("Password");
    await openLink(linkPath);
  }
  await screen.findByText("Finish signing in");
  await pressButton("Sign in");

  fireEvent.changeText(await screen.findByLabelText("Full name"), "Noor Haddad");
  await pressButton("Continue");

  await screen.findByText("Set up your workspace");
});

it("closes a sheet, then a detail, then the study on each hardware back", async () => {
  await renderApp({ viewport: VIEWPORTS.phone });
  await pressButton(/Session 6 is open/);
  await pressButton("Add guest");
  await screen.findByRole("heading", { name: /guest/ });

  await pressHardwareBack();
  expect(screen.getByText("Session 6 register")).toBeOnTheScreen();

  await pressHardwareBack();
  expect(screen.queryByText("Session 6 register")).toBeNull();
  expect(screen.getByText("Session 5")).toBeOnTheScreen();

  await pressHardwareBack();
  expect(screen.getByRole("heading", { name: "Studies" })).toBeOnTheScreen();
});

it("reports a crash on a study screen to Sentry without any of the user's data", async () => {
  const { study, token } = sample;
  const secrets = [
    study.title,
    study.facility,
    study.nodes[0],
    displayName,
    email,
    token,
    "data:image/jpeg",
  ];
  const sentryServer = await startSentryServer();
  const { dsn, envelopes } = sentryServer;
  globalThis.fetch = runInThisContext("fetch");
  const reportError = startCrashReporting(dsn);
  await renderApp({ reportError });
  const formatDate = jest.spyOn(dateFormats, "formatDate").mockImplementation(() => {
    throw new RangeError(secrets.join("\n"), { cause: new Error(secrets.join()) });
  });

  await openLink(`studies/${study.id}/details`);

  await screen.findByText("Hazroom hit a problem");
  await waitFor(() => expect(envelopes.join()).toContain('"type":"RangeError"'));
  expect(envelopes.join()).toContain("StudyDetailsCard");
  expect(secrets.filter((secret) => envelopes.join().includes(secret))).toEqual([]);
  expect(envelopes.join()).not.toMatch(/northmere|okonkwo/i);

  formatDate.mockRestore();
  consoleError.mockClear();
  await pressButton("Try again");
  await screen.findByText("Study chair");
  await closeSentry();
  sentryServer.close();
});
