import type { ServerContext } from "../context";
import { createRuntime } from "../createRuntime";
import { loadSettings, readEnvironment } from "../settings";

/** Runs an operator command with the server's settings and dependencies, but no jobs. */
export async function withServerContext<Result>(
  runCommand: (context: ServerContext) => Promise<Result>,
): Promise<Result> {
  const runtime = await createRuntime(loadSettings(readEnvironment()), {
    logDestination: process.stderr,
  });
  try {
    return await runCommand(runtime.context);
  } finally {
    await runtime.close();
  }
}
