/** The primitives that verification needs. A string is hashed as UTF-8. */
export type AuditCrypto = {
  hashSha256: (data: Uint8Array | string) => Uint8Array;
  createSha256: () => { update: (chunk: Uint8Array) => unknown; digest: () => Uint8Array };
  verifyEd25519: (signature: Uint8Array, message: Uint8Array, publicKey: Uint8Array) => boolean;
};

export type Ed25519KeyPair = {
  publicKey: Uint8Array;
  signMessage: (message: Uint8Array) => Uint8Array;
};

export type SigningCrypto = AuditCrypto & {
  importEd25519Seed: (seed: Uint8Array) => Ed25519KeyPair;
};
