import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { buildServer } from "../scripts/buildServer";

/** Builds the production server into a temporary directory that can resolve node_modules. */
export async function buildTemporaryServer() {
  const directory = path.resolve(import.meta.dirname, "../.data", randomUUID());
  await buildServer(directory);
  return {
    entryPath: path.join(directory, "main.js"),
    remove: () => rm(directory, { recursive: true, force: true }),
  };
}

/** Keeps only the variables that locate programs and PostgreSQL, so no other setting leaks in. */
export function createProcessEnvironment(variables: Record<string, string>): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH$|HOME$|PG)/.test(name));
  return { ...Object.fromEntries(inherited), ...variables } as NodeJS.ProcessEnv;
}

/** Runs a built server as a child process. */
export function spawnServer(entryPath: string, environment: Record<string, string>) {
  const child = spawn(process.execPath, [entryPath], {
    cwd: tmpdir(),
    env: createProcessEnvironment(environment),
    stdio: ["ignore", "pipe", "pipe"],
  });
  let errorOutput = "";
  child.stderr.on("data", (chunk) => (errorOutput += chunk));
  const exit = once(child, "exit").then(([code, signal]) => ({ code, signal, errorOutput }));

  const listeningUrl = new Promise<string>((resolve) => {
    createInterface(child.stdout).on("line", (line) => {
      const url = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (!url) return;
      // From now on, error output means a crash.
      child.stderr.pipe(process.stderr);
      resolve(url);
    });
  });

  return {
    pid: child.pid,
    exit,
    waitUntilListening: () =>
      Promise.race([
        listeningUrl,
        exit.then(({ code }) =>
          Promise.reject(new Error(`server exited with ${code}: ${errorOutput}`)),
        ),
      ]),
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}

export type ServerProcess = ReturnType<typeof spawnServer>;
