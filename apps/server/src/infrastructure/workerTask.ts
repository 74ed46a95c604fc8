import { fork } from "node:child_process";
import { once } from "node:events";
import type { FileHandle } from "node:fs/promises";
import { constants, getPriority, setPriority } from "node:os";
import { DomainError, type ErrorBody } from "@hazroom/domain/errors";
import pLimit, { type LimitFunction } from "p-limit";

// Runs heavy work in a child process. It then neither delays other requests nor, by exhausting
// memory or crashing a native library, ends the server.

type WorkerMessage<Result> = { result: Result } | { error: ErrorBody };

type WorkerProfile = {
  limitConcurrency: LimitFunction;
  timeoutMs: number;
  heapFlags: string[];
  /** Defaults to the server's. */
  environment?: Record<string, string | undefined>;
  isLowPriority?: boolean;
};

const REQUEST_PROFILE: WorkerProfile = {
  limitConcurrency: pLimit(2),
  timeoutMs: 90_000,
  heapFlags: ["--max-old-space-size=512"],
};

const JOB_PROFILE: WorkerProfile = {
  // JOB_CONCURRENCY bounds these.
  limitConcurrency: pLimit(Infinity),
  timeoutMs: 30 * 60_000,
  heapFlags: [],
  isLowPriority: true,
};

const PROFILES = {
  request: REQUEST_PROFILE,
  // A file parser must not inherit the signing key or the database's address.
  parser: { ...REQUEST_PROFILE, environment: { TMPDIR: process.env.TMPDIR } },
  job: JOB_PROFILE,
  // By default V8 lets the heap reach four times its live size before it collects.
  renderer: { ...JOB_PROFILE, heapFlags: ["--heap-growing-percent=25"] },
};

type WorkerTask = {
  /** The result of `resolveWorkerEntry` for a file that calls `serveWorkerTask`. */
  entry: { path: string; execArgv: string[] };
  profile: keyof typeof PROFILES;
  input: object;
  /** The child has this file open as `WORKER_FILE`. */
  file?: FileHandle;
  signal?: AbortSignal;
  /** Thrown when the task exceeds its time or memory limit. */
  limitError?: DomainError;
};

/** Follows standard input, output and error, and the IPC channel. */
export const WORKER_FILE = { fd: 4 };

const MAX_ERROR_OUTPUT_LENGTH = 8_000;
/** Never above the server's own priority, since raising one needs a privilege. */
const LOW_PRIORITY = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);

function forkWorker<Result>(task: WorkerTask, profile: WorkerProfile): Promise<Result> {
  const { entry, input, file, signal, limitError } = task;
  return new Promise((resolve, reject) => {
    const child = fork(entry.path, {
      execArgv: [...entry.execArgv, ...profile.heapFlags],
      env: profile.environment,
      serialization: "advanced",
      stdio: ["ignore", "ignore", "pipe", "ipc", file?.fd ?? "ignore"],
      signal,
      timeout: profile.timeoutMs,
      killSignal: "SIGKILL",
    });
    let errorOutput = "";
    child.stderr?.on("data", (chunk: Buffer) => {
      errorOutput = (errorOutput + chunk.toString()).slice(-MAX_ERROR_OUTPUT_LENGTH);
    });
    child.on("error", reject);
    if (profile.isLowPriority && child.pid) setPriority(child.pid, LOW_PRIORITY);
    child.send(input);
    child.once("message", (message: WorkerMessage<Result>) => {
      child.kill("SIGKILL");
      if ("result" in message) return resolve(message.result);
      const { code, message: text, details } = message.error;
      reject(new DomainError(code, text, details));
    });
    child.once("close", (exitCode, exitSignal) => {
      if (exitSignal && limitError) return reject(limitError);
      reject(new Error(`${entry.path} exited with ${exitSignal ?? exitCode}: ${errorOutput}`));
    });
  });
}

export function runWorkerTask<Result>(task: WorkerTask): Promise<Result> {
  const profile = PROFILES[task.profile];
  return profile.limitConcurrency(() => forkWorker<Result>(task, profile));
}

/** The child's side: runs `task` once and sends its result or its DomainError. */
export async function serveWorkerTask<Input>(
  task: (input: Input) => Promise<unknown>,
): Promise<void> {
  process.once("disconnect", () => process.exit());
  const [input] = (await once(process, "message")) as [Input];
  try {
    process.send?.({ result: await task(input) });
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    process.send?.({ error: error.toBody() });
  }
}
