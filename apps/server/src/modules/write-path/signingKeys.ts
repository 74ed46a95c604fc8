import { AuditLogError } from "@hazroom/audit-log/errors";
import { isSignedBy } from "@hazroom/audit-log/note";
import { ConfigurationError } from "../../configurationError";
import type { Database } from "../../database/connection";
import { createAuditKeys, type AuditKeys } from "../../infrastructure/auditCrypto";
import type { Settings } from "../../settings";

const SAMPLED_HEAD_COUNT = 100;

export function loadAuditKeys(settings: Settings): AuditKeys {
  let variableName = "AUDIT_SIGNING_KEY";
  try {
    createAuditKeys(settings.auditSigningKey);
    variableName = "AUDIT_RETIRED_VERIFIER_KEYS";
    return createAuditKeys(settings.auditSigningKey, settings.auditRetiredVerifierKeys);
  } catch (error) {
    if (!(error instanceof AuditLogError)) throw error;
    throw new ConfigurationError(`${variableName} is invalid: ${error.message}`);
  }
}

function isSignedByAnyKey(checkpoint: string, { verifierKeys }: AuditKeys): boolean {
  try {
    return verifierKeys.some((key) => isSignedBy(checkpoint, key));
  } catch (error) {
    if (error instanceof AuditLogError) return false;
    throw error;
  }
}

/** With the wrong key, the server would refuse every write to an existing log. */
export async function assertKeysMatchDatabase(database: Database, keys: AuditKeys): Promise<void> {
  const heads = await database
    .selectFrom("audit_logs")
    .select("checkpoint")
    .orderBy("lastEventAt", "desc")
    .limit(SAMPLED_HEAD_COUNT)
    .execute();
  if (heads.length === 0 || heads.some((head) => isSignedByAnyKey(head.checkpoint, keys))) return;
  throw new ConfigurationError(
    "AUDIT_SIGNING_KEY did not sign this database's audit logs. Set the original key or, after a " +
      "rotation, add its verifier key to AUDIT_RETIRED_VERIFIER_KEYS.",
  );
}
