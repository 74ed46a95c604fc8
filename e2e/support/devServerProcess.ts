import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { findFreePort } from "@hazroom/dev-server/freePort";
import { createTemporaryDatabase } from "@hazroom/server/test/temporaryDatabase";
import { PROJECT_DIRECTORY } from "./webBuild";

export type DevServerProcess = Awaited<ReturnType<typeof startDevServerProcess>>;

/** Runs the development server on a free port, with a temporary database and the browser build. */
export async function startDevServerProcess() {
  const database = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "hazroom-e2e-"));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  let child: ChildProcess;

  async function startProcess(environment: NodeJS.ProcessEnv = {}) {
    child = fork(
      path.join(PROJECT_DIRECTORY, "dev/server/src/main.ts"),
      ["--no-app", "--no-sample"],
      {
        execArgv: ["--import", "tsx"],
        stdio: ["ignore", "pipe", "inherit", "ipc"],
        env: {
          ...process.env,
          PORT: String(port),
          PUBLIC_URL: url,
          DATABASE_URL: database.url,
          DATA_DIRECTORY: dataDirectory,
          // Set by Playwright's global setup. Building here would race between workers.
          WEB_APP_DIRECTORY: process.env.HAZROOM_WEB_BUILD,
          RATE_LIMIT_PER_MINUTE: "100000",
          LOG_LEVEL: "error",
          ...environment,
        },
      },
    );
    // The start-up banner is dropped; JSON lines are the server's error log.
    child.stdout?.on(
      "data",
      (chunk) => String(chunk).startsWith("{") && process.stderr.write(chunk),
    );
    await new Promise((resolve, reject) => {
      child.once("message", resolve);
      child.once("exit", (exitCode) =>
        reject(new Error(`The server exited with code ${exitCode}`)),
      );
    });
  }

  async function stopProcess() {
    if (child.kill("SIGKILL")) await once(child, "exit");
  }

  await startProcess();
  return {
    url,
    databaseUrl: database.url,
    dataDirectory,
    /** Restarts on the same port, calling `whileStopped` in between. */
    async restart(environment?: NodeJS.ProcessEnv, whileStopped?: () => unknown) {
      await stopProcess();
      await whileStopped?.();
      await startProcess(environment);
    },
    async close() {
      await stopProcess();
      await database.drop();
      await rm(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
