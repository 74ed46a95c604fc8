import type { AuditCrypto } from "@hazroom/audit-log/crypto";
import { ed25519 } from "@noble/curves/ed25519.js";
import { sha256 } from "@noble/hashes/sha2.js";

const MAX_BYTES_PER_CODE_UNIT = 3;

const encoder = new TextEncoder();
/** Reused, because allocating an array for each event took as long as hashing it. */
const textBuffer = new Uint8Array(65_536);

/** The result is valid until the next call. */
function encodeText(text: string): Uint8Array {
  if (text.length * MAX_BYTES_PER_CODE_UNIT > textBuffer.length) return encoder.encode(text);
  return textBuffer.subarray(0, encoder.encodeInto(text, textBuffer).written);
}

/** Synchronous and pure JavaScript, because Hermes and plain-HTTP origins have no WebCrypto. */
export const nobleCrypto: AuditCrypto = {
  hashSha256: (data) => sha256(typeof data === "string" ? encodeText(data) : data),
  createSha256: () => sha256.create(),
  // RFC 8032's rules, which the server also applies; the default accepts more encodings.
  verifyEd25519: (signature, message, publicKey) =>
    ed25519.verify(signature, message, publicKey, { zip215: false }),
};
