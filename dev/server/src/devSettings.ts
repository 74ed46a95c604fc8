import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { ConfigurationError } from "@hazroom/server/configurationError";
import { getLocalDatabaseUrl } from "@hazroom/server/database/provisioning";
import { generateAuditKeyPair } from "@hazroom/server/infrastructure/auditCrypto";
import { loadSettings, readEnvironment, type Settings } from "@hazroom/server/settings";
import { findFreePort } from "./freePort";

const DEFAULT_PORT = 3000;
const DEFAULT_DATA_DIRECTORY = path.resolve(import.meta.dirname, "../../../.data");

type KeyPair = ReturnType<typeof generateAuditKeyPair>;

async function loadKeyPair(dataDirectory: string): Promise<KeyPair> {
  const keyPath = path.join(dataDirectory, "audit-key.json");
  if (!existsSync(keyPath)) {
    await mkdir(dataDirectory, { recursive: true });
    await writeFile(keyPath, JSON.stringify(generateAuditKeyPair(), null, 2), { mode: 0o600 });
  }
  return JSON.parse(await readFile(keyPath, "utf8")) as KeyPair;
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!lanInterface)
    throw new ConfigurationError("--lan needs a network interface with an IPv4 address.");
  return lanInterface.address;
}

/** Returns the server's settings, with a local default for every variable that is not set. */
export async function loadDevSettings(smtpUrl: string, isLan: boolean): Promise<Settings> {
  const environment = Object.fromEntries(
    Object.entries(readEnvironment()).filter(([, value]) => value),
  );
  const dataDirectory = environment.DATA_DIRECTORY ?? DEFAULT_DATA_DIRECTORY;
  const keyPair = await loadKeyPair(dataDirectory);
  const port =
    Number(environment.PORT) || (await findFreePort(environment.PORT ? 0 : DEFAULT_PORT));
  const publicUrl =
    environment.PUBLIC_URL ?? `http://${isLan ? findLanAddress() : "127.0.0.1"}:${port}`;

  return loadSettings({
    DATABASE_URL: getLocalDatabaseUrl(
      `hazroom_dev_${keyPair.fingerprint.replaceAll(" ", "").slice(0, 16)}`,
    ),
    DATA_DIRECTORY: dataDirectory,
    AUDIT_SIGNING_KEY: keyPair.signerKey,
    HOST: isLan ? "0.0.0.0" : "127.0.0.1",
    PUBLIC_URL: publicUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "Hazroom <no-reply@hazroom.example>",
    BILLING_PORTAL_URL: `${publicUrl}/dev/billing`,
    LOG_LEVEL: "warn",
    ...environment,
    PORT: String(port),
  });
}
