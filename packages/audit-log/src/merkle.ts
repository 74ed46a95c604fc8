import { areBytesEqual, concatenateBytes } from "./bytes";
import type { AuditCrypto } from "./crypto";

export const HASH_BYTE_COUNT = 32;

const LEAF_PREFIX = Uint8Array.of(0x00);
const NODE_PREFIX = Uint8Array.of(0x01);

/**
 * The root hashes of the complete subtrees that cover `size` leaves, largest first. There is one
 * for each set bit of `size`, and they are all that an append needs.
 */
export type Frontier = { readonly size: number; readonly hashes: readonly Uint8Array[] };

export const EMPTY_FRONTIER: Frontier = { size: 0, hashes: [] };

/** The complete subtree of `2 ** level` leaves whose last leaf is event `sequence` (1-based). */
export type TreeNode = { sequence: number; level: number };

export type TreeHead = { treeSize: number; rootHash: Uint8Array };

export function hashLeaf(data: Uint8Array | string, crypto: AuditCrypto): Uint8Array {
  return crypto.hashSha256(
    typeof data === "string" ? `\0${data}` : concatenateBytes([LEAF_PREFIX, data]),
  );
}

export function hashNode(left: Uint8Array, right: Uint8Array, crypto: AuditCrypto): Uint8Array {
  return crypto.hashSha256(concatenateBytes([NODE_PREFIX, left, right]));
}

/** `subtreeHashes[level]` is the hash of each subtree that the leaf completes; level 0 is itself. */
export function appendLeaf(
  frontier: Frontier,
  leafHash: Uint8Array,
  crypto: AuditCrypto,
): { frontier: Frontier; subtreeHashes: Uint8Array[] } {
  const hashes = [...frontier.hashes];
  const subtreeHashes = [leafHash];
  let hash = leafHash;
  // Each trailing set bit of the old size is a subtree as large as the one being built.
  for (let size = frontier.size; size % 2 === 1; size = (size - 1) / 2) {
    const leftHash = hashes.pop();
    if (!leftHash) throw new RangeError(`frontier has too few hashes for size ${frontier.size}`);
    hash = hashNode(leftHash, hash, crypto);
    subtreeHashes.push(hash);
  }
  hashes.push(hash);
  return { frontier: { size: frontier.size + 1, hashes }, subtreeHashes };
}

/** Returns the RFC 9162 tree hash of the leaves under `hashes`. */
export function computeRootHash(
  { hashes }: Pick<Frontier, "hashes">,
  crypto: AuditCrypto,
): Uint8Array {
  if (hashes.length === 0) return crypto.hashSha256("");
  return hashes.reduceRight((rightHash, leftHash) => hashNode(leftHash, rightHash, crypto));
}

/**
 * Lists the complete subtrees that cover `size` leaves after the first `offset`, largest first.
 * `offset` must be a multiple of the largest subtree's size.
 */
export function listFrontierNodes(size: number, offset = 0): TreeNode[] {
  const bits = size.toString(2);
  const nodes: TreeNode[] = [];
  let sequence = offset;
  for (let index = 0; index < bits.length; index += 1) {
    if (bits[index] === "0") continue;
    const level = bits.length - 1 - index;
    sequence += 2 ** level;
    nodes.push({ sequence, level });
  }
  return nodes;
}

export function isFrontierOf(frontier: Frontier, tree: TreeHead, crypto: AuditCrypto): boolean {
  return (
    frontier.size === tree.treeSize &&
    // The root hash alone is a list that folds to the root, so the shape is checked too.
    frontier.hashes.length === listFrontierNodes(tree.treeSize).length &&
    frontier.hashes.every((hash) => hash.length === HASH_BYTE_COUNT) &&
    areBytesEqual(computeRootHash(frontier, crypto), tree.rootHash)
  );
}

/** The stored form of a list of hashes. */
export function joinHashes(hashes: readonly Uint8Array[]): Uint8Array {
  return concatenateBytes(hashes);
}

export function splitHashes(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / HASH_BYTE_COUNT) }, (_, index) =>
    bytes.subarray(index * HASH_BYTE_COUNT, (index + 1) * HASH_BYTE_COUNT),
  );
}
