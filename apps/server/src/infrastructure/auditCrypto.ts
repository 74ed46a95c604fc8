import {
  createHash,
  createPrivateKey,
  createPublicKey,
  hash,
  type KeyObject,
  randomBytes,
  sign,
  verify,
} from "node:crypto";
import type { SigningCrypto } from "@hazroom/audit-log/crypto";
import {
  formatSignerKey,
  parseSignerKey,
  parseVerifierKey,
  type Signer,
  type VerifierKey,
} from "@hazroom/audit-log/keys";

/** The RFC 8410 DER headers that precede a raw Ed25519 key. */
const PKCS8_PREFIX = Buffer.from("302e020100300506032b657004220420", "hex");
const SPKI_PREFIX = Buffer.from("302a300506032b6570032100", "hex");

const SEED_BYTE_COUNT = 32;
const SALT_BYTE_COUNT = 16;
const SALTS_PER_DRAW = 256;

/** Importing a key costs as much as verifying a signature, and every append verifies one. */
const keyObjectByPublicKey = new WeakMap<Uint8Array, KeyObject>();

function getKeyObject(publicKey: Uint8Array): KeyObject {
  let keyObject = keyObjectByPublicKey.get(publicKey);
  if (!keyObject) {
    const key = Buffer.concat([SPKI_PREFIX, publicKey]);
    keyObject = createPublicKey({ key, format: "der", type: "spki" });
    keyObjectByPublicKey.set(publicKey, keyObject);
  }
  return keyObject;
}

export const nodeCrypto: SigningCrypto = {
  // A `buffer` result has its own allocation, which costs as much as hashing an event.
  hashSha256: (data) => Buffer.from(hash("sha256", data, "binary"), "binary"),
  createSha256: () => createHash("sha256"),
  verifyEd25519: (signature, message, publicKey) =>
    verify(null, message, getKeyObject(publicKey), signature),
  importEd25519Seed: (seed) => {
    const key = Buffer.concat([PKCS8_PREFIX, seed]);
    const privateKey = createPrivateKey({ key, format: "der", type: "pkcs8" });
    const publicKeyDer = createPublicKey(privateKey).export({ format: "der", type: "spki" });
    return {
      publicKey: publicKeyDer.subarray(SPKI_PREFIX.length),
      signMessage: (message) => sign(null, message, privateKey),
    };
  },
};

/** `verifierKeys` holds the signer's key first, then the retired ones. */
export type AuditKeys = { signer: Signer; verifierKeys: VerifierKey[] };

export function createAuditKeys(
  signerKey: string,
  retiredVerifierKeys: readonly string[] = [],
): AuditKeys {
  const signer = parseSignerKey(signerKey, nodeCrypto);
  const retiredKeys = retiredVerifierKeys.map((text) => parseVerifierKey(text, nodeCrypto));
  return { signer, verifierKeys: [signer.verifierKey, ...retiredKeys] };
}

export function generateAuditKeyPair(name = "hazroom"): {
  signerKey: string;
  verifierKey: string;
  fingerprint: string;
} {
  const signerKey = formatSignerKey(name, randomBytes(SEED_BYTE_COUNT), nodeCrypto);
  const { text, fingerprint } = parseSignerKey(signerKey, nodeCrypto).verifierKey;
  return { signerKey, verifierKey: text, fingerprint };
}

/** Drawing random bytes costs about the same for one salt as for hundreds. */
let unusedSaltBytes: Buffer = Buffer.alloc(0);

export function generateSalt(): string {
  if (unusedSaltBytes.length === 0) unusedSaltBytes = randomBytes(SALTS_PER_DRAW * SALT_BYTE_COUNT);
  const salt = unusedSaltBytes.toString("hex", 0, SALT_BYTE_COUNT);
  unusedSaltBytes = unusedSaltBytes.subarray(SALT_BYTE_COUNT);
  return salt;
}
