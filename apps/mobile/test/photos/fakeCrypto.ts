import { webcrypto } from "node:crypto";

// expo-crypto's published mock returns no values.

export { randomUUID } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export const digest = webcrypto.subtle.digest.bind(webcrypto.subtle);
