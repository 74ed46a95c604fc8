import { execFile } from "node:child_process";
import { tmpdir } from "node:os";
import { promisify } from "node:util";
import { resolveWorkerEntry } from "../../src/infrastructure/workerEntry";
import { createProcessEnvironment } from "../serverProcess";

export const runProgram = promisify(execFile);

/** Runs `npm run admin -- <commandArguments>` and returns its output. Rejects on a non-zero status. */
export async function runAdminCommand(
  variables: Record<string, string>,
  ...commandArguments: string[]
): Promise<string> {
  const entry = resolveWorkerEntry(import.meta.url, "../../src/cli/admin");
  const { stdout } = await runProgram(
    process.execPath,
    [...entry.execArgv, entry.path, ...commandArguments],
    {
      cwd: tmpdir(),
      env: createProcessEnvironment(variables),
    },
  );
  return stdout;
}
