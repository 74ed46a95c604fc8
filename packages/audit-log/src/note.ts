import { base64, hex, utf8 } from "@scure/base";
import { concatenateBytes, decodeBase64 } from "./bytes";
import type { AuditCrypto } from "./crypto";
import { AuditLogError } from "./errors";
import { KEY_ID_BYTE_COUNT, type Signer, type VerifierKey } from "./keys";

/** In UTF-16 units. C2SP signed-note requires room for 16 signatures. */
export const MAX_NOTE_LENGTH = 16_384;

const SIGNATURE_BYTE_COUNT = 64;
const SIGNATURE_LINE = /^— ([^\s+]+) (\S+)$/u;
/** A control character other than a newline, or a lone surrogate. */
const FORBIDDEN_CHARACTER = /[^\P{Cc}\n]|\p{Cs}/u;

type NoteSignature = { keyName: string; keyId: string; signature: Uint8Array };

/** A C2SP signed note. `text` ends with a newline. */
type Note = { text: string; signatures: NoteSignature[] };

function parseSignatureLine(line: string, index: number): NoteSignature {
  const [, keyName, encodedSignature] = SIGNATURE_LINE.exec(line) ?? [];
  const bytes = decodeBase64(encodedSignature ?? "");
  if (!keyName || !bytes || bytes.length <= KEY_ID_BYTE_COUNT) {
    throw new AuditLogError("checkpoint_malformed", `signature line ${index + 1} is malformed`);
  }
  const keyId = hex.encode(bytes.subarray(0, KEY_ID_BYTE_COUNT));
  return { keyName, keyId, signature: bytes.subarray(KEY_ID_BYTE_COUNT) };
}

/** Splits a signed note without verifying it. */
export function parseNote(signedNote: string): Note {
  if (signedNote.length > MAX_NOTE_LENGTH) {
    const message = `note length ${signedNote.length} exceeds MAX_NOTE_LENGTH ${MAX_NOTE_LENGTH}`;
    throw new AuditLogError("checkpoint_malformed", message);
  }
  if (FORBIDDEN_CHARACTER.test(signedNote)) {
    throw new AuditLogError("checkpoint_malformed", "note contains a control character");
  }
  const separatorIndex = signedNote.lastIndexOf("\n\n");
  if (separatorIndex === -1 || !signedNote.endsWith("\n")) {
    const message = "note must be text, an empty line and newline-terminated signature lines";
    throw new AuditLogError("checkpoint_malformed", message);
  }
  const signatureLines = signedNote.slice(separatorIndex + 2, -1).split("\n");
  return {
    text: signedNote.slice(0, separatorIndex + 1),
    signatures: signatureLines.map(parseSignatureLine),
  };
}

function formatNote(text: string, { keyName, keyId, signature }: NoteSignature): string {
  return `${text}\n— ${keyName} ${base64.encode(concatenateBytes([hex.decode(keyId), signature]))}\n`;
}

/** `text` must end with a newline. */
export function signNote(text: string, { verifierKey, signMessage }: Signer): string {
  const signature = signMessage(utf8.decode(text));
  return formatNote(text, { keyName: verifierKey.name, keyId: verifierKey.id, signature });
}

function matchesKey({ keyName, keyId }: NoteSignature, verifierKey: VerifierKey): boolean {
  return keyName === verifierKey.name && keyId === verifierKey.id;
}

/** Returns whether a signature line names `verifierKey`, without verifying the signature. */
export function isSignedBy(signedNote: string, verifierKey: VerifierKey): boolean {
  return parseNote(signedNote).signatures.some((signature) => matchesKey(signature, verifierKey));
}

/** Removes every signature line but that of `verifierKey`, since anyone can add lines to a note. */
export function removeOtherSignatures(signedNote: string, verifierKey: VerifierKey): string {
  const { text, signatures } = parseNote(signedNote);
  const signature = signatures.find((candidate) => matchesKey(candidate, verifierKey));
  if (!signature) throw new AuditLogError("key_unknown", `key ${verifierKey.id} did not sign`);
  return formatNote(text, signature);
}

/**
 * Returns the first of `verifierKeys` that signed `note`. Signatures of unknown keys, such as a
 * witness's, are ignored; an invalid signature of a known key is an error.
 */
export function verifyNote(
  note: Note,
  verifierKeys: readonly VerifierKey[],
  crypto: AuditCrypto,
): VerifierKey {
  const message = utf8.decode(note.text);
  let signingKey: VerifierKey | undefined;
  for (const noteSignature of note.signatures) {
    const verifierKey = verifierKeys.find((key) => matchesKey(noteSignature, key));
    if (!verifierKey) continue;
    const { signature } = noteSignature;
    if (
      signature.length !== SIGNATURE_BYTE_COUNT ||
      !crypto.verifyEd25519(signature, message, verifierKey.publicKey)
    ) {
      throw new AuditLogError("signature_invalid", `signature of key ${verifierKey.id} is invalid`);
    }
    signingKey ??= verifierKey;
  }
  if (!signingKey) throw new AuditLogError("key_unknown", "none of verifierKeys signed the note");
  return signingKey;
}
