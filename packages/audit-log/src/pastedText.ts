import { parseCheckpoint } from "./checkpoint";
import type { AuditCrypto } from "./crypto";
import { AuditLogError } from "./errors";
import { parseVerifierKey, type VerifierKey } from "./keys";
import { MAX_NOTE_LENGTH } from "./note";

// People copy keys and checkpoints from mails and PDF reports, which wrap long lines, drop empty
// ones and change line endings. Both have base64 fields of fixed length, so they can be restored.

/** The name, the id and 44 base64 characters. */
const PASTED_KEY = /([^\s+,"']{1,200})\+\s*([0-9a-f]{8})\s*\+((?:\s*[A-Za-z0-9+/]){44})/g;

/** The origin, the tree size and the root hash, then the key name and an Ed25519 signature. */
const PASTED_CHECKPOINT =
  /(hazroom\/\S{1,200})\s+(\d+)\s((?:\s*[A-Za-z0-9+/=]){44})\s+[—–-]+\s+(\S+)\s((?:\s*[A-Za-z0-9+/=]){92})/g;

function removeWhitespace(text: string | undefined): string {
  return (text ?? "").replace(/\s/g, "");
}

function findMatches(text: string, pattern: RegExp): RegExpMatchArray[] {
  return text.length > MAX_NOTE_LENGTH ? [] : [...text.matchAll(pattern)];
}

/** Returns the verifier keys in `text`, and throws if there is none. */
export function parsePastedKeys(text: string, crypto: AuditCrypto): VerifierKey[] {
  if (text.includes("PRIVATE+KEY+")) {
    throw new AuditLogError("key_malformed", "expected a verifier key, not a private signer key");
  }
  const matches = findMatches(text, PASTED_KEY);
  if (matches.length === 0) {
    const message = "expected a verifier key: <name>+<8 hex digits>+<44 base64 characters>";
    throw new AuditLogError("key_malformed", message);
  }
  return matches.map(([, name, id, encodedKey]) =>
    parseVerifierKey(`${name}+${id}+${removeWhitespace(encodedKey)}`, crypto),
  );
}

/** Returns the one signed checkpoint in `text`, in its exact form. */
export function parsePastedCheckpoint(text: string): string {
  const signedNotes = new Set(
    findMatches(text, PASTED_CHECKPOINT).map(
      ([, origin, treeSize, rootHash, keyName, signature]) =>
        `${origin}\n${treeSize}\n${removeWhitespace(rootHash)}\n\n— ${keyName} ${removeWhitespace(signature)}\n`,
    ),
  );
  const [signedNote] = signedNotes;
  if (!signedNote || signedNotes.size > 1) {
    const message = `expected one checkpoint (origin, size, root hash and signature line) in UTF-8, found ${signedNotes.size}`;
    throw new AuditLogError("checkpoint_malformed", message);
  }
  parseCheckpoint(signedNote);
  return signedNote;
}
