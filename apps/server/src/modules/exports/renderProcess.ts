import { fork } from "node:child_process";
import { text } from "node:stream/consumers";
import { resolveWorkerEntry } from "../../infrastructure/workerEntry";
import type { Settings } from "../../settings";
import type { RenderedFile, RenderRequest } from "./renderExport";

const RENDER_TIMEOUT_MS = 30 * 60_000;
/** By default V8 lets the heap reach four times its live size before it collects. */
const HEAP_GROWTH_FLAG = "--heap-growing-percent=25";

export type RenderTask = { settings: Settings; request: RenderRequest; outputPath: string };

/** Renders in a child process, whose CPU time, memory and crashes stay apart from requests. */
export function renderInChildProcess(task: RenderTask, signal: AbortSignal): Promise<RenderedFile> {
  const { path, execArgv } = resolveWorkerEntry(import.meta.url, "renderExport.worker");
  const child = fork(path, {
    execArgv: [...execArgv, HEAP_GROWTH_FLAG],
    signal,
    timeout: RENDER_TIMEOUT_MS,
    stdio: ["ignore", "ignore", "pipe", "ipc"],
  });
  const errorOutput = child.stderr ? text(child.stderr) : Promise.resolve("");
  return new Promise((resolve, reject) => {
    child.on("message", resolve).on("error", reject);
    child.once("close", (exitCode, exitSignal) => {
      errorOutput.then(
        (output) =>
          reject(new Error(`The renderer exited with ${exitSignal ?? exitCode}: ${output}`)),
        reject,
      );
    });
    child.send(task);
  });
}
