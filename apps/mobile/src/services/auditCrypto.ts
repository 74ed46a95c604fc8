import type { AuditCrypto } from "@hazroom/audit-log/crypto";
import { ed25519 } from "@noble/curves/ed25519.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";

/** Synchronous and pure JavaScript, because Hermes and plain-HTTP origins have no WebCrypto. */
export const nobleCrypto: AuditCrypto = {
  hashSha256: (data) => sha256(typeof data === "string" ? utf8ToBytes(data) : data),
  createSha256: () => sha256.create(),
  // RFC 8032's rules, which the server also applies; the default accepts more encodings.
  verifyEd25519: (signature, message, publicKey) =>
    ed25519.verify(signature, message, publicKey, { zip215: false }),
};
