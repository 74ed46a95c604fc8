import { ed25519 } from "@noble/curves/ed25519.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8 } from "@scure/base";
import type { SigningCrypto } from "../src/crypto";
import { formatSignerKey, parseSignerKey, type Signer } from "../src/keys";

export const testCrypto: SigningCrypto = {
  hashSha256: (data) => sha256(typeof data === "string" ? utf8.decode(data) : data),
  createSha256: () => sha256.create(),
  verifyEd25519: ed25519.verify,
  importEd25519Seed: (seed) => ({
    publicKey: ed25519.getPublicKey(seed),
    signMessage: (message) => ed25519.sign(message, seed),
  }),
};

export function createTestSigner(seedByte: number, name = "hazroom"): Signer {
  const seed = new Uint8Array(32).fill(seedByte);
  return parseSignerKey(formatSignerKey(name, seed, testCrypto), testCrypto);
}
