import { fork } from "node:child_process";
import { once } from "node:events";
import { DomainError, type ErrorBody } from "@hazroom/domain/errors";
import pLimit from "p-limit";

// Runs the work of a large upload in a child process. It then neither delays other requests nor,
// by exhausting memory or crashing a native library, ends the server.

type WorkerMessage<Result> = { result: Result } | { error: ErrorBody };

type WorkerTask = {
  /** The result of `resolveWorkerEntry` for a file that calls `serveWorkerTask`. */
  entry: { path: string; execArgv: string[] };
  input: object;
  /** Thrown when the task exceeds its time or memory limit. */
  limitError: DomainError;
};

const MAX_CONCURRENT_TASKS = 2;
const MAX_HEAP_MEGABYTES = 512;
const TIMEOUT_MS = 90_000;

const limitConcurrency = pLimit(MAX_CONCURRENT_TASKS);

export function runWorkerTask<Result>({ entry, input, limitError }: WorkerTask): Promise<Result> {
  return limitConcurrency(
    () =>
      new Promise<Result>((resolve, reject) => {
        const child = fork(entry.path, {
          execArgv: [...entry.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
          // A file parser must not inherit the signing key or the database's address.
          env: { TMPDIR: process.env.TMPDIR },
          serialization: "advanced",
          stdio: ["ignore", "ignore", "pipe", "ipc"],
          timeout: TIMEOUT_MS,
          killSignal: "SIGKILL",
        });
        let errorOutput = "";
        child.stderr?.on("data", (chunk: Buffer) => (errorOutput = chunk.toString()));
        child.on("error", reject);
        child.send(input);
        child.once("message", (message: WorkerMessage<Result>) => {
          child.kill("SIGKILL");
          if ("result" in message) return resolve(message.result);
          const { code, message: text, details } = message.error;
          reject(new DomainError(code, text, details));
        });
        child.once("close", (exitCode) => {
          const isKilled = exitCode === null;
          reject(isKilled ? limitError : new Error(`${entry.path} failed: ${errorOutput}`));
        });
      }),
  );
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
