import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { startMailInbox } from "@hazroom/dev-server/mailInbox";
import { sql } from "kysely";
import type { Database } from "../src/database/connection";
import { generateAuditKeyPair } from "../src/infrastructure/auditCrypto";
import { loadSettings } from "../src/settings";
import { startServer } from "../src/startServer";
import { createApiClient } from "./apiClient";
import { createTemporaryDatabase } from "./temporaryDatabase";
import { waitUntil } from "./waitUntil";

export type TestServerOptions = { environment?: Record<string, string> };

/** Creates what a deployment needs: a database, a data directory, an SMTP server and a key. */
export async function createTestDeployment() {
  const database = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "hazroom-test-"));
  const inbox = await startMailInbox();
  const environment: Record<string, string> = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: "5",
    DATA_DIRECTORY: dataDirectory,
    PUBLIC_URL: "http://127.0.0.1",
    PORT: "0",
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: "Hazroom <hazroom@example.com>",
    AUDIT_SIGNING_KEY: generateAuditKeyPair().signerKey,
    RATE_LIMIT_PER_MINUTE: "1000000",
  };
  async function remove(): Promise<void> {
    await inbox.close();
    await database.drop();
    await rm(dataDirectory, { recursive: true, force: true });
  }
  return { databaseUrl: database.url, dataDirectory, inbox, environment, remove };
}

export type TestDeployment = Awaited<ReturnType<typeof createTestDeployment>>;

/** Waits until no job is due or running. Jobs scheduled for later, retries included, do not count. */
async function waitForJobs(database: Database): Promise<void> {
  const dueJobs = sql`
    SELECT FROM graphile_worker.jobs
    WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`;
  await waitUntil(async () => (await dueJobs.execute(database)).rows.length === 0);
}

/** Starts a server in this process. Several can share one deployment. */
export async function startDeploymentServer(
  deployment: TestDeployment,
  options: TestServerOptions = {},
) {
  const { databaseUrl, dataDirectory, inbox } = deployment;
  const environment = { ...deployment.environment, ...options.environment };
  const settings = loadSettings(environment);
  const logLines: string[] = [];
  let fixedTime: Date | null = null;

  const { url, context, close } = await startServer(settings, {
    now: () => fixedTime ?? new Date(),
    logDestination: {
      write(line) {
        logLines.push(line);
        const isUnexpected = line.includes('"request failed"') && !line.includes('"DomainError"');
        if (isUnexpected) console.error(line);
      },
    },
  });
  // The port is known only now, and links in mail and downloads must reach this server.
  if (!options.environment?.PUBLIC_URL) settings.publicUrl = url;

  return {
    url,
    context,
    deployment,
    environment,
    databaseUrl,
    dataDirectory,
    inbox,
    logLines,
    anonymous: createApiClient(url),
    createClient: (token: string) => createApiClient(url, token),
    /** Freezes the server's clock; null restores it. */
    setTime: (time: Date | null) => void (fixedTime = time),
    waitForJobs: () => waitForJobs(context.database),
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startDeploymentServer>>;

/** Starts a server on a deployment of its own, which `close` removes. */
export async function startTestServer(options?: TestServerOptions): Promise<TestServer> {
  const deployment = await createTestDeployment();
  try {
    const server = await startDeploymentServer(deployment, options);
    return { ...server, close: () => server.close().finally(deployment.remove) };
  } catch (error) {
    await deployment.remove();
    throw error;
  }
}
