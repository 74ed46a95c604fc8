import { type FileHandle, open, readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { verifyBundle } from "@hazroom/audit-log/bundleVerifier";
import { parsePastedCheckpoint, parsePastedKeys } from "@hazroom/audit-log/pastedText";
import type { ByteSource } from "@hazroom/audit-log/zipEntries";
import { Command } from "commander";
import { nodeCrypto } from "../infrastructure/auditCrypto";
import { formatBundleReport } from "./formatBundleReport";

// An entry point of its own: it needs no settings, database or network.

const EXIT_CODES = { valid: 0, invalid: 1, signer_unconfirmed: 2, usage_error: 3 } as const;

type VerifyOptions = { key?: string[]; keyFile?: string; checkpoint?: string };

/** npm runs a script in the project's root, and names the caller's directory in `INIT_CWD`. */
function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? "", path);
}

function readUserFile(path: string): Promise<string> {
  return readFile(resolveUserPath(path), "utf8");
}

async function createFileSource(file: FileHandle): Promise<ByteSource> {
  const stats = await file.stat();
  if (!stats.isFile()) throw new Error("bundle must be the ZIP file itself, not a directory");
  return {
    byteCount: stats.size,
    readBytes: async (offset, byteCount) => {
      const { buffer, bytesRead } = await file.read(
        new Uint8Array(byteCount),
        0,
        byteCount,
        offset,
      );
      return buffer.subarray(0, bytesRead);
    },
  };
}

async function runVerification(bundlePath: string, options: VerifyOptions): Promise<void> {
  const keyTexts = [...(options.key ?? [])];
  if (options.keyFile !== undefined) keyTexts.push(await readUserFile(options.keyFile));
  const trustedKeys = keyTexts.flatMap((text) => parsePastedKeys(text, nodeCrypto));
  const olderCheckpoint =
    options.checkpoint === undefined
      ? undefined
      : parsePastedCheckpoint(await readUserFile(options.checkpoint));

  const file = await open(resolveUserPath(bundlePath));
  try {
    const source = await createFileSource(file);
    const report = await verifyBundle(source, { trustedKeys, olderCheckpoint }, nodeCrypto);
    console.log(formatBundleReport(report, olderCheckpoint !== undefined));
    process.exitCode = EXIT_CODES[report.status];
  } finally {
    await file.close();
  }
}

// Only a completed verification may exit with 0.
process.exitCode = EXIT_CODES.usage_error;

await new Command("npm run audit:verify --")
  .description("Verify a Hazroom evidence bundle offline")
  .argument("<bundle>", "the bundle's ZIP file")
  .option(
    "--key <verifier key>",
    "a key to trust; repeat it for several",
    (key, keys: string[] = []) => [...keys, key],
  )
  .option("--key-file <file>", "a file of keys to trust, such as a saved /audit-keys response")
  .option("--checkpoint <file>", "an earlier checkpoint that the bundle must extend")
  .addHelpText("after", "\nExit code: 0 verified, 1 failed, 2 signer not confirmed, 3 bad usage")
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT_CODES.usage_error))
  .action(runVerification)
  .parseAsync()
  .catch((error: Error) => console.error(`error: ${error.message}`));
