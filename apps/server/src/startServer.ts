import { access, constants, mkdir } from "node:fs/promises";
import { ConfigurationError, exitWithError } from "./configurationError";
import type { ServerContext } from "./context";
import { createRuntime, type RuntimeOptions } from "./createRuntime";
import { createServer } from "./createServer";
import type { ApiServer } from "./http/apiServer";
import type { Settings } from "./settings";

/** Below the 30 seconds after which container platforms kill a process. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_SWEEP_MS = 50;

type StartOptions = RuntimeOptions & {
  /** Adds routes before the server listens. */
  extendServer?: (server: ApiServer, context: ServerContext) => Promise<void> | void;
};

export type RunningServer = {
  server: ApiServer;
  context: ServerContext;
  url: string;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  close: () => Promise<void>;
};

async function assertStorageWritable({ storage }: Settings): Promise<void> {
  if (storage.kind !== "directory") return;
  try {
    await mkdir(storage.directory, { recursive: true, mode: 0o700 });
    await access(storage.directory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(`Cannot write to DATA_DIRECTORY: ${(error as Error).message}`);
  }
}

async function listen(server: ApiServer, { host, port }: Settings): Promise<string> {
  await server.ready();
  return server.listen({ host, port }).catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`);
  });
}

/** A keep-alive connection whose request ends after `close` would stay open until it timed out. */
async function closeServer(server: ApiServer): Promise<void> {
  const timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
  await server.close().finally(() => clearInterval(timer));
}

export async function startServer(
  settings: Settings,
  options: StartOptions = {},
): Promise<RunningServer> {
  await assertStorageWritable(settings);
  const runtime = await createRuntime(settings, options);
  const { context } = runtime;
  let server: ApiServer | undefined;
  async function close(): Promise<void> {
    if (server) await closeServer(server);
    await runtime.close();
  }

  try {
    server = await createServer(context);
    await options.extendServer?.(server, context);
    const url = await listen(server, settings);
    runtime.startJobs();
    return { server, context, url, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Runs `close` on SIGINT or SIGTERM and exits. Exiting on the timeout loses no committed write. */
export function closeOnSignal(close: () => Promise<void>): void {
  let isClosing = false;
  function handleSignal(): void {
    // npm forwards a terminal's signal, so it can arrive twice.
    if (isClosing) return;
    isClosing = true;
    const timeoutError = new Error(`shutdown exceeded SHUTDOWN_TIMEOUT_MS ${SHUTDOWN_TIMEOUT_MS}`);
    setTimeout(() => exitWithError(timeoutError), SHUTDOWN_TIMEOUT_MS);
    close().then(() => process.exit(0), exitWithError);
  }
  process.on("SIGINT", handleSignal);
  process.on("SIGTERM", handleSignal);
}
