import { createRequire } from "node:module";
import { fileURLToPath, pathToFileURL } from "node:url";

/**
 * Locates the entry file of a worker thread or child process that lies beside the module at
 * `moduleUrl`. From source it is TypeScript and needs tsx's loader. The build emits every
 * `*.worker.ts` into the directory that holds all other output.
 */
export function resolveWorkerEntry(
  moduleUrl: string,
  entryName: string,
): { path: string; execArgv: string[] } {
  const isSource = moduleUrl.endsWith(".ts");
  const path = fileURLToPath(new URL(`${entryName}.${isSource ? "ts" : "js"}`, moduleUrl));
  if (!isSource) return { path, execArgv: [] };
  return {
    path,
    execArgv: ["--import", pathToFileURL(createRequire(moduleUrl).resolve("tsx")).href],
  };
}
