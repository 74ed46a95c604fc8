import type { BundleReport } from "@hazroom/audit-log/bundleVerifier";
import type { AuditEvent } from "@hazroom/audit-log/event";
import { parsePastedCheckpoint, parsePastedKeys } from "@hazroom/audit-log/pastedText";
import { FormError } from "../../../components/form/FormError";
import type { PickedDocument } from "../../../domain/DocumentPicker";
import { i18n } from "../../../i18n/i18n";
import { nobleCrypto } from "../../../services/auditCrypto";
import { createTimeSlicer } from "../verification/timeSlicer";

/** `key` and `checkpoint` are pasted text, and may be empty. */
export type BundleInput = { file: PickedDocument; key: string; checkpoint: string };

/** `events` are newest first. */
export type CheckedBundle = { report: BundleReport; events: AuditEvent[] };

function parseField<Value>(
  input: BundleInput,
  field: "key" | "checkpoint",
  parseText: (text: string) => Value,
): Value | undefined {
  try {
    return input[field] === "" ? undefined : parseText(input[field]);
  } catch {
    throw new FormError(i18n.t(`audit.verifier.${field}Invalid`), field);
  }
}

export async function checkBundle(
  input: BundleInput,
  onProgress: (fraction: number) => void,
): Promise<CheckedBundle> {
  const trustedKeys = parseField(input, "key", (text) => parsePastedKeys(text, nobleCrypto)) ?? [];
  const olderCheckpoint = parseField(input, "checkpoint", parsePastedCheckpoint);
  // Only this screen needs the ZIP reader, so it stays out of the start-up bundle.
  const { verifyBundle } = await import("@hazroom/audit-log/bundleVerifier");
  const events: AuditEvent[] = [];
  const yieldIfDue = createTimeSlicer();
  const report = await verifyBundle(
    input.file,
    {
      trustedKeys,
      olderCheckpoint,
      onEvent: (event) => events.push(event),
      onProgress: (fraction) => {
        onProgress(Math.floor(fraction * 100) / 100);
        return yieldIfDue();
      },
    },
    nobleCrypto,
  );
  return { report, events: events.reverse() };
}
