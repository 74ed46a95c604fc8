import { base64 } from "@scure/base";
import { areBytesEqual, decodeBase64 } from "./bytes";
import type { AuditCrypto } from "./crypto";
import { AuditLogError } from "./errors";
import {
  computeRootHash,
  HASH_BYTE_COUNT,
  hashNode,
  listFrontierNodes,
  type TreeHead,
  type TreeNode,
} from "./merkle";

/** One hash of a proof: the root over `nodes`, and the side on which it joins the path. */
type ProofStep = { nodes: TreeNode[]; side: "left" | "right" | "base" };

/** The steps of an RFC 9162 proof, deepest first. Building and checking a proof share it. */
export type ProofPlan = ProofStep[];

/**
 * Descends from the root towards leaf `sequence` until `isTarget` accepts the current subtree.
 * Arithmetic replaces bit operations, which JavaScript limits to 32 bits.
 */
function descendTree(
  sequence: number,
  treeSize: number,
  isTarget: (offset: number, size: number) => boolean,
): { siblings: ProofPlan; offset: number; size: number } {
  if (!isWithinTree(sequence, treeSize)) {
    throw new RangeError(`sequence ${sequence} is not in 1..treeSize ${treeSize}`);
  }
  const siblings: ProofPlan = [];
  let offset = 0;
  let size = treeSize;
  while (!isTarget(offset, size)) {
    const leftSize = 2 ** ((size - 1).toString(2).length - 1);
    if (sequence <= offset + leftSize) {
      const nodes = listFrontierNodes(size - leftSize, offset + leftSize);
      siblings.unshift({ nodes, side: "right" });
      size = leftSize;
    } else {
      siblings.unshift({ nodes: listFrontierNodes(leftSize, offset), side: "left" });
      offset += leftSize;
      size -= leftSize;
    }
  }
  return { siblings, offset, size };
}

function isWithinTree(sequence: number, treeSize: number): boolean {
  const areIntegers = Number.isSafeInteger(sequence) && Number.isSafeInteger(treeSize);
  return areIntegers && sequence >= 1 && sequence <= treeSize;
}

export function planInclusionProof(sequence: number, treeSize: number): ProofPlan {
  return descendTree(sequence, treeSize, (_, size) => size === 1).siblings;
}

export function planConsistencyProof(fromSize: number, toSize: number): ProofPlan {
  const path = descendTree(fromSize, toSize, (offset, size) => offset + size === fromSize);
  // A subtree at offset 0 is the older tree itself, whose root the verifier already holds.
  if (path.offset === 0) return path.siblings;
  return [{ nodes: listFrontierNodes(path.size, path.offset), side: "base" }, ...path.siblings];
}

/** Lists the events whose stored subtree hashes `plan` needs: O(log n) of them. */
export function listProofSequences(plan: ProofPlan): number[] {
  return [...new Set(plan.flatMap((step) => step.nodes.map((node) => node.sequence)))];
}

/** Returns the proof as base64 hashes. */
export function assembleProof(
  plan: ProofPlan,
  subtreeHashesBySequence: ReadonlyMap<number, readonly Uint8Array[]>,
  crypto: AuditCrypto,
): string[] {
  const getNodeHash = ({ sequence, level }: TreeNode): Uint8Array => {
    const hash = subtreeHashesBySequence.get(sequence)?.[level];
    if (hash) return hash;
    throw new AuditLogError("node_missing", `no hash at sequence ${sequence}, level ${level}`);
  };
  return plan.map((step) =>
    base64.encode(computeRootHash({ hashes: step.nodes.map(getNodeHash) }, crypto)),
  );
}

/**
 * Hashes `proof` upwards from `startHash`. `prefixHash` omits the right-hand siblings, so it is the
 * root of the tree that ends at the starting subtree. Returns null for a malformed proof.
 */
function evaluateProof(
  plan: ProofPlan,
  proof: readonly string[],
  startHash: Uint8Array,
  crypto: AuditCrypto,
): { prefixHash: Uint8Array; rootHash: Uint8Array } | null {
  if (proof.length !== plan.length) return null;
  let prefixHash = startHash;
  let rootHash = startHash;
  for (const [index, { side }] of plan.entries()) {
    const hash = decodeBase64(proof[index] ?? "");
    if (hash?.length !== HASH_BYTE_COUNT) return null;
    if (side === "base") {
      prefixHash = hash;
      rootHash = hash;
    } else if (side === "left") {
      prefixHash = hashNode(hash, prefixHash, crypto);
      rootHash = hashNode(hash, rootHash, crypto);
    } else {
      rootHash = hashNode(rootHash, hash, crypto);
    }
  }
  return { prefixHash, rootHash };
}

/** Returns whether `leaf` is at its sequence in `tree`. */
export function verifyInclusionProof(
  leaf: { sequence: number; leafHash: Uint8Array },
  tree: TreeHead,
  proof: readonly string[],
  crypto: AuditCrypto,
): boolean {
  if (!isWithinTree(leaf.sequence, tree.treeSize)) return false;
  if (leaf.leafHash.length !== HASH_BYTE_COUNT) return false;
  const plan = planInclusionProof(leaf.sequence, tree.treeSize);
  const result = evaluateProof(plan, proof, leaf.leafHash, crypto);
  return result !== null && areBytesEqual(result.rootHash, tree.rootHash);
}

/** Returns whether the leaves of `older` are a prefix of the leaves of `newer`. */
export function verifyConsistencyProof(
  older: TreeHead,
  newer: TreeHead,
  proof: readonly string[],
  crypto: AuditCrypto,
): boolean {
  if (!isWithinTree(older.treeSize, newer.treeSize)) return false;
  const plan = planConsistencyProof(older.treeSize, newer.treeSize);
  const result = evaluateProof(plan, proof, older.rootHash, crypto);
  return (
    result !== null &&
    areBytesEqual(result.prefixHash, older.rootHash) &&
    areBytesEqual(result.rootHash, newer.rootHash)
  );
}
