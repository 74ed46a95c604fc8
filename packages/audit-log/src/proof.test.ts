import { createHash } from "node:crypto";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { testCrypto } from "../test/testCrypto";
import { appendLeaf, computeRootHash, EMPTY_FRONTIER, hashLeaf, listFrontierNodes } from "./merkle";
import {
  assembleProof,
  listProofSequences,
  planConsistencyProof,
  planInclusionProof,
  verifyConsistencyProof,
  verifyInclusionProof,
} from "./proof";

// The recursive definitions of RFC 9162, sharing no code with the implementation.

const hashParts = (prefix: number, ...parts: Uint8Array[]) =>
  createHash("sha256")
    .update(Buffer.concat([Buffer.of(prefix), ...parts]))
    .digest();

function splitLeaves(leaves: Uint8Array[]): [Uint8Array[], Uint8Array[]] {
  let leftSize = 1;
  while (leftSize * 2 < leaves.length) leftSize *= 2;
  return [leaves.slice(0, leftSize), leaves.slice(leftSize)];
}

function computeRecursiveRoot(leaves: Uint8Array[]): Buffer {
  if (leaves.length === 1) return hashParts(0, ...leaves);
  return hashParts(1, ...splitLeaves(leaves).map(computeRecursiveRoot));
}

function computeRecursivePath(index: number, leaves: Uint8Array[]): Buffer[] {
  if (leaves.length === 1) return [];
  const [left, right] = splitLeaves(leaves);
  return index < left.length
    ? [...computeRecursivePath(index, left), computeRecursiveRoot(right)]
    : [...computeRecursivePath(index - left.length, right), computeRecursiveRoot(left)];
}

function computeRecursiveSubproof(size: number, leaves: Uint8Array[], isWhole: boolean): Buffer[] {
  if (size === leaves.length) return isWhole ? [] : [computeRecursiveRoot(leaves)];
  const [left, right] = splitLeaves(leaves);
  return size <= left.length
    ? [...computeRecursiveSubproof(size, left, isWhole), computeRecursiveRoot(right)]
    : [...computeRecursiveSubproof(size - left.length, right, false), computeRecursiveRoot(left)];
}

function buildTree(leaves: Uint8Array[]) {
  let frontier = EMPTY_FRONTIER;
  const storedHashes = new Map<number, Uint8Array[]>();
  for (const leaf of leaves) {
    const appended = appendLeaf(frontier, hashLeaf(leaf, testCrypto), testCrypto);
    frontier = appended.frontier;
    storedHashes.set(frontier.size, appended.subtreeHashes);
  }
  const head = { treeSize: frontier.size, rootHash: computeRootHash(frontier, testCrypto) };
  return { frontier, storedHashes, head };
}

const encodeProof = (hashes: Buffer[]) => hashes.map((hash) => hash.toString("base64"));

/** Runs `check` on random leaves and a sequence within them. */
function checkTrees(check: (leaves: Uint8Array[], sequence: number) => void): void {
  const leavesArbitrary = fc.array(fc.uint8Array(), { minLength: 1, maxLength: 140, size: "max" });
  fc.assert(
    fc.property(leavesArbitrary, fc.nat(), (leaves, index) =>
      check(leaves, (index % leaves.length) + 1),
    ),
    { seed: 9162, numRuns: 150 },
  );
}

describe("against the recursive definitions", () => {
  it("appends to the same root, from a frontier that the stored hashes hold", () => {
    checkTrees((leaves) => {
      const { frontier, storedHashes, head } = buildTree(leaves);

      expect(Buffer.from(head.rootHash)).toEqual(computeRecursiveRoot(leaves));
      expect(
        listFrontierNodes(leaves.length).map(
          (node) => storedHashes.get(node.sequence)?.[node.level],
        ),
      ).toEqual(frontier.hashes);
    });
  });

  it("builds the same inclusion proof, which holds for that leaf only", () => {
    checkTrees((leaves, sequence) => {
      const { storedHashes, head } = buildTree(leaves);
      const plan = planInclusionProof(sequence, leaves.length);
      const proof = assembleProof(plan, storedHashes, testCrypto);
      const verifyLeaf = (...parts: Uint8Array[]) =>
        verifyInclusionProof(
          { sequence, leafHash: hashParts(0, ...parts) },
          head,
          proof,
          testCrypto,
        );

      expect(proof).toEqual(encodeProof(computeRecursivePath(sequence - 1, leaves)));
      expect(verifyLeaf(leaves[sequence - 1]!)).toBe(true);
      expect(verifyLeaf(leaves[sequence - 1]!, Uint8Array.of(1))).toBe(false);
    });
  });

  it("builds the same consistency proof, which holds for that prefix only", () => {
    checkTrees((leaves, olderSize) => {
      const { storedHashes, head } = buildTree(leaves);
      const plan = planConsistencyProof(olderSize, leaves.length);
      const proof = assembleProof(plan, storedHashes, testCrypto);
      const prefix = leaves.slice(0, olderSize);
      const otherPrefix = prefix.with(olderSize >> 1, new Uint8Array(99));

      expect(proof).toEqual(encodeProof(computeRecursiveSubproof(olderSize, leaves, true)));
      expect(verifyConsistencyProof(buildTree(prefix).head, head, proof, testCrypto)).toBe(true);
      expect(verifyConsistencyProof(buildTree(otherPrefix).head, head, proof, testCrypto)).toBe(
        false,
      );
    });
  });
});

it("reads a logarithmic number of events for a proof, beyond 32 bits too", () => {
  expect(listProofSequences(planConsistencyProof(12_345, 40_000)).length).toBeLessThanOrEqual(32);
  expect(listProofSequences(planConsistencyProof(3, 2 ** 40 - 1)).length).toBeLessThanOrEqual(80);
  expect(listProofSequences(planConsistencyProof(40_000, 40_000))).toEqual([]);
});

it("names the stored hash that a proof lacks", () => {
  expect(() => assembleProof(planConsistencyProof(1, 2), new Map(), testCrypto)).toThrow(
    "no hash at sequence 2, level 0",
  );
});
