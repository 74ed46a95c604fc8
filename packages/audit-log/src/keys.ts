import { base64, hex, utf8 } from "@scure/base";
import { concatenateBytes, decodeBase64, formatFingerprint } from "./bytes";
import type { AuditCrypto, Ed25519KeyPair, SigningCrypto } from "./crypto";
import { AuditLogError } from "./errors";

const ED25519_ALGORITHM = 0x01;
const SIGNER_KEY_PREFIX = "PRIVATE+KEY+";
const KEY_PATTERN = /^([^\s+\p{Cc}\p{Cs}]+)\+([0-9a-f]{8})\+([A-Za-z0-9+/]{44})$/u;
const FINGERPRINT_BYTE_COUNT = 16;

export const KEY_ID_BYTE_COUNT = 4;

export type VerifierKey = {
  /** The signed-note form: `<name>+<id>+<base64 of 0x01 and the public key>`. */
  text: string;
  name: string;
  /** Selects a signature line. At four bytes it is not collision-resistant. */
  id: string;
  publicKey: Uint8Array;
  /** 128 bits of the hash that `id` is a prefix of, for people to compare. */
  fingerprint: string;
};

export type Signer = { verifierKey: VerifierKey; signMessage: Ed25519KeyPair["signMessage"] };

function prefixAlgorithm(keyBytes: Uint8Array): Uint8Array {
  return concatenateBytes([Uint8Array.of(ED25519_ALGORITHM), keyBytes]);
}

function createVerifierKey(name: string, publicKey: Uint8Array, crypto: AuditCrypto): VerifierKey {
  const typedKey = prefixAlgorithm(publicKey);
  const keyHash = crypto.hashSha256(concatenateBytes([utf8.decode(`${name}\n`), typedKey]));
  const id = hex.encode(keyHash.subarray(0, KEY_ID_BYTE_COUNT));
  const fingerprint = formatFingerprint(keyHash.subarray(0, FINGERPRINT_BYTE_COUNT));
  return { text: `${name}+${id}+${base64.encode(typedKey)}`, name, id, publicKey, fingerprint };
}

/** Errors never quote `text`, which may be a private key. */
function splitKey(text: string): { name: string; id: string; keyBytes: Uint8Array } {
  const [, name, id, encodedKey] = KEY_PATTERN.exec(text) ?? [];
  const typedKey = decodeBase64(encodedKey ?? "");
  if (!name || !id || typedKey?.[0] !== ED25519_ALGORITHM) {
    throw new AuditLogError("key_malformed", "key is not an Ed25519 key in signed-note form");
  }
  return { name, id, keyBytes: typedKey.subarray(1) };
}

function assertKeyId(verifierKey: VerifierKey, statedId: string): void {
  if (verifierKey.id === statedId) return;
  throw new AuditLogError("key_malformed", `key id ${statedId} does not match the key`);
}

export function parseVerifierKey(text: string, crypto: AuditCrypto): VerifierKey {
  const { name, id, keyBytes } = splitKey(text);
  const verifierKey = createVerifierKey(name, keyBytes, crypto);
  assertKeyId(verifierKey, id);
  return verifierKey;
}

export function parseSignerKey(text: string, crypto: SigningCrypto): Signer {
  if (!text.startsWith(SIGNER_KEY_PREFIX)) {
    throw new AuditLogError("key_malformed", `signer key must start with ${SIGNER_KEY_PREFIX}`);
  }
  const { name, id, keyBytes } = splitKey(text.slice(SIGNER_KEY_PREFIX.length));
  const { publicKey, signMessage } = crypto.importEd25519Seed(keyBytes);
  const verifierKey = createVerifierKey(name, publicKey, crypto);
  assertKeyId(verifierKey, id);
  return { verifierKey, signMessage };
}

/** Encodes `seed`, 32 random bytes, as a signer key. */
export function formatSignerKey(name: string, seed: Uint8Array, crypto: SigningCrypto): string {
  const { id } = createVerifierKey(name, crypto.importEd25519Seed(seed).publicKey, crypto);
  return `${SIGNER_KEY_PREFIX}${name}+${id}+${base64.encode(prefixAlgorithm(seed))}`;
}
