import { fork, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { ConfigurationError } from "@hazroom/server/configurationError";

const APP_DIRECTORY = path.resolve(import.meta.dirname, "../../mobile");

/** Starts Expo's development server on the development entry point, and waits until it answers. */
export async function startExpo(options: {
  port: number;
  apiUrl: string;
  isLan: boolean;
}): Promise<ChildProcess> {
  const cliPath = createRequire(path.join(APP_DIRECTORY, "package.json")).resolve("expo/bin/cli");
  const child = fork(
    cliPath,
    ["start", "--port", String(options.port), options.isLan ? "--lan" : "--localhost"],
    {
      cwd: APP_DIRECTORY,
      execArgv: [],
      stdio: ["ignore", options.isLan ? "inherit" : "ignore", "inherit", "ipc"],
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_PUBLIC_API_URL: options.apiUrl,
      },
    },
  );
  process.once("exit", () => child.kill());

  while (child.exitCode === null) {
    const response = await fetch(`http://localhost:${options.port}/status`).catch(() => null);
    if (response?.ok) return child;
    await sleep(200);
  }
  throw new ConfigurationError(`Expo exited with code ${child.exitCode}; its output is above.`);
}
