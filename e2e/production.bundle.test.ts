import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { SAMPLE_ACCOUNTS, TEST_PASSWORD } from "@hazroom/dev-server/testLogins";
import { buildTemporaryServer } from "@hazroom/server/test/serverProcess";
import { expect, it, onTestFinished } from "vitest";
import { PROJECT_DIRECTORY } from "./support/webBuild";

/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_OPTIONS =
  process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

const DEV_TEXTS = [
  TEST_PASSWORD,
  ...Object.values(SAMPLE_ACCOUNTS).flatMap(Object.values),
  "Test logins",
  "FakeBillingService",
  "/dev/mail",
  "/dev/workspaces",
  "smtp-server",
];

/** Returns the code in `directory`, and the source files that its source maps name. */
function readBuild(directory: string) {
  const readFiles = (extension: string) =>
    readdirSync(directory, { recursive: true })
      .filter((file) => file.endsWith(extension))
      .map((file) => readFileSync(path.join(directory, file), "utf8"));
  return {
    code: [...readFiles(".js"), ...readFiles(".hbc")].join("\n"),
    sources: readFiles(".map").flatMap((map) => JSON.parse(map).sources),
  };
}

function expectNoDevCode({ code, sources }) {
  expect(code.includes("/auth/login")).toBe(true);
  expect(DEV_TEXTS.filter((text) => code.includes(text))).toEqual([]);
  const projectSources = sources.filter((source) => !source.includes("node_modules/"));
  expect(projectSources.length).toBeGreaterThan(100);
  expect(
    projectSources.filter((source) => /(^|\/)(dev|e2e|bench|test)\/|\.test\./.test(source)),
  ).toEqual([]);
}

it("builds a server without test logins or other development code", async () => {
  const build = await buildTemporaryServer();
  onTestFinished(build.remove);

  expectNoDevCode(readBuild(path.dirname(build.entryPath)));
});

it.each(["ios", "android", "web"])(
  "exports the %s bundle without development code, the server's schemas or another platform's adapters",
  (platform) => {
    const outputDirectory = path.join(PROJECT_DIRECTORY, "e2e/dist", `${platform}-bundle`);
    execFileSync(
      "npx",
      [
        "expo",
        "export",
        "--platform",
        platform,
        "--output-dir",
        outputDirectory,
        "--source-maps",
        ...BYTECODE_OPTIONS,
      ],
      {
        cwd: path.join(PROJECT_DIRECTORY, "apps/mobile"),
        env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      },
    );

    const build = readBuild(outputDirectory);
    expectNoDevCode(build);
    expect(build.sources.filter((source) => source.includes("/typebox/"))).toEqual([]);
    const otherPlatformSource =
      platform === "web"
        ? /\/infrastructure\/native\/|\/react-native-keyboard-controller\//
        : /\/infrastructure\/web\//;
    expect(build.sources.filter((source) => otherPlatformSource.test(source))).toEqual([]);
  },
);
