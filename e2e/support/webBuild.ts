import { execFileSync } from "node:child_process";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Makes a production browser build, and returns its directory. */
export function buildWebApp(directoryName: string, sentryDsn?: string): string {
  const outputDirectory = path.join(PROJECT_DIRECTORY, "e2e/dist", directoryName);
  execFileSync("npx", ["tsx", "apps/mobile/scripts/buildWeb.mts", outputDirectory], {
    cwd: PROJECT_DIRECTORY,
    // A developer's own server address or Sentry DSN must not reach the build under test.
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_NO_DOTENV: "1",
      EXPO_PUBLIC_API_URL: undefined,
      EXPO_PUBLIC_SENTRY_DSN: sentryDsn,
    },
    stdio: ["ignore", "ignore", "inherit"],
  });
  return outputDirectory;
}

/** Returns the directory of the production browser build, building it unless HAZROOM_WEB_BUILD names one. */
export function ensureWebBuild(): string {
  return (process.env.HAZROOM_WEB_BUILD ||= buildWebApp("web"));
}
