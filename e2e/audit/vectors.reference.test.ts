import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseCheckpoint } from "@hazroom/audit-log/checkpoint";
import { encodeCanonicalJson } from "@hazroom/audit-log/event";
import { parseSignerKey, parseVerifierKey } from "@hazroom/audit-log/keys";
import { appendLeaf, computeRootHash, EMPTY_FRONTIER, hashLeaf } from "@hazroom/audit-log/merkle";
import { parseNote, signNote, verifyNote } from "@hazroom/audit-log/note";
import { verifyConsistencyProof, verifyInclusionProof } from "@hazroom/audit-log/proof";
import { nodeCrypto } from "@hazroom/server/infrastructure/auditCrypto";
import { describe, expect, it } from "vitest";
import { nobleCrypto } from "../../apps/mobile/src/services/auditCrypto";

type ProofVector = { sourcePath: string; proof: string[] | null; expectedValid: boolean };
type NoteVector = {
  source: string;
  verifierKey: string;
  publishedExampleSignerKey?: string;
  text: string;
  signedNote: string;
};

function readVectors<Vectors>(fileName: string): Vectors {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) throw new Error("REFERENCE_DATA_DIRECTORY is not set");
  return JSON.parse(readFileSync(join(directory, "audit-log", fileName), "utf8")) as Vectors;
}

const encodeHex = (bytes: Uint8Array) => Buffer.from(bytes).toString("hex");
const createTreeHead = (treeSize: number | string, root: string) => ({
  treeSize: Number(treeSize),
  rootHash: Buffer.from(root, "base64"),
});

const noteVectors = readVectors<NoteVector[]>("signed_note.json");

describe.each([
  ["the server's node:crypto", nodeCrypto],
  ["the app's @noble", nobleCrypto],
])("with %s", (_, crypto) => {
  it("computes every RFC 6962 node and root hash", () => {
    const vectors = readVectors<{
      leafInputsHex: string[];
      nodeHashesHexByLevel: string[][];
      rootHashesHexByTreeSize: string[];
    }>("rfc6962_roots.json");
    let frontier = EMPTY_FRONTIER;
    const rootHashes = [encodeHex(computeRootHash(frontier, crypto))];
    const nodeHashesByLevel: string[][] = [];

    for (const input of vectors.leafInputsHex) {
      const appended = appendLeaf(frontier, hashLeaf(Buffer.from(input, "hex"), crypto), crypto);
      frontier = appended.frontier;
      rootHashes.push(encodeHex(computeRootHash(frontier, crypto)));
      appended.subtreeHashes.forEach((hash, level) =>
        (nodeHashesByLevel[level] ??= []).push(encodeHex(hash)),
      );
    }

    expect(nodeHashesByLevel).toEqual(vectors.nodeHashesHexByLevel);
    expect(rootHashes).toEqual(vectors.rootHashesHexByTreeSize);
  });

  it.each(
    readVectors<
      (ProofVector & { leafIndex: number; treeSize: number; root: string; leafHash: string })[]
    >("rfc6962_inclusion.json"),
  )("judges inclusion proof $sourcePath", (vector) => {
    const leaf = {
      sequence: Number(vector.leafIndex) + 1,
      leafHash: Buffer.from(vector.leafHash, "base64"),
    };
    const tree = createTreeHead(vector.treeSize, vector.root);

    expect(verifyInclusionProof(leaf, tree, vector.proof ?? [], crypto)).toBe(vector.expectedValid);
  });

  it.each(
    readVectors<(ProofVector & { size1: number; size2: number; root1: string; root2: string })[]>(
      "rfc6962_consistency.json",
    ),
  )("judges consistency proof $sourcePath", (vector) => {
    const older = createTreeHead(vector.size1, vector.root1);
    const newer = createTreeHead(vector.size2, vector.root2);

    const isValid = verifyConsistencyProof(older, newer, vector.proof ?? [], crypto);

    expect(isValid).toBe(vector.expectedValid);
  });

  it.each(noteVectors)("verifies the signed note of $source", (vector) => {
    const note = parseNote(vector.signedNote);
    const verifierKey = parseVerifierKey(vector.verifierKey, crypto);

    expect(note.text).toBe(vector.text);
    expect(verifyNote(note, [verifierKey], crypto).text).toBe(vector.verifierKey);
  });
});

it.each(noteVectors.filter((vector) => vector.publishedExampleSignerKey))(
  "reproduces the signed note of $source",
  (vector) => {
    const signer = parseSignerKey(vector.publishedExampleSignerKey ?? "", nodeCrypto);

    expect(signer.verifierKey.text).toBe(vector.verifierKey);
    expect(signNote(vector.text, signer)).toBe(vector.signedNote);
  },
);

it.each(
  readVectors<{ source: string; signedNote: string; expected: unknown }[]>("checkpoint_parse.json"),
)("parses the checkpoint of $source", ({ signedNote, expected }) => {
  const { rootHash, ...fields } = parseCheckpoint(signedNote);

  expect({ ...fields, rootHashBase64: Buffer.from(rootHash).toString("base64") }).toEqual(expected);
});

it.each(
  readVectors<{ sourcePath: string; inputText: string; expectedUtf8Hex: string }[]>(
    "rfc8785_canonicalization.json",
  ),
)("canonicalizes $sourcePath", ({ inputText, expectedUtf8Hex }) => {
  expect(encodeHex(Buffer.from(encodeCanonicalJson(JSON.parse(inputText))))).toBe(expectedUtf8Hex);
});

it.each(readVectors<{ ieee754Hex: string; expectedText: string }[]>("rfc8785_numbers.json"))(
  "canonicalizes the number $ieee754Hex",
  ({ ieee754Hex, expectedText }) => {
    expect(encodeCanonicalJson(Buffer.from(ieee754Hex, "hex").readDoubleBE())).toBe(expectedText);
  },
);
