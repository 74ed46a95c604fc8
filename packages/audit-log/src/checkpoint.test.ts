import { base64 } from "@scure/base";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createTestSigner, testCrypto } from "../test/testCrypto";
import { parseCheckpoint, signCheckpoint, tryOpenCheckpoint, verifyLogHead } from "./checkpoint";
import { AuditLogError } from "./errors";
import { formatSignerKey, parseSignerKey, parseVerifierKey } from "./keys";
import { appendLeaf, computeRootHash, EMPTY_FRONTIER, hashLeaf } from "./merkle";
import { removeOtherSignatures, signNote } from "./note";
import { parsePastedCheckpoint, parsePastedKeys } from "./pastedText";

const signer = createTestSigner(1);
const witness = createTestSigner(2, "witness.example");
const { verifierKey } = signer;
const origin = "hazroom/study/5d0c7c4e-3f0b-4c53-9a55-0d1f6f1f2a01";
const frontier = ["a", "b", "c"].reduce(
  (previous, leaf) => appendLeaf(previous, hashLeaf(leaf, testCrypto), testCrypto).frontier,
  EMPTY_FRONTIER,
);
const checkpoint = { origin, treeSize: 3, rootHash: computeRootHash(frontier, testCrypto) };
const signedNote = signCheckpoint(checkpoint, signer);
const root = base64.encode(checkpoint.rootHash);

const openNote = (note: string) => tryOpenCheckpoint(note, origin, [verifierKey], testCrypto);

/** Replaces a random range of `text` with random characters. */
const mutateText = (text: string) =>
  fc
    .tuple(
      fc.nat(text.length),
      fc.nat(3),
      fc.oneof(fc.string({ unit: "binary", maxLength: 3 }), fc.constantFrom(..."\n\r +=0A—")),
    )
    .map(
      ([index, count, insertion]) => text.slice(0, index) + insertion + text.slice(index + count),
    )
    .filter((mutated) => mutated !== text);

describe("a signed checkpoint", () => {
  it("opens with its key, and ignores a witness's signature", () => {
    const cosignedNote = signedNote + signCheckpoint(checkpoint, witness).split("\n\n")[1];

    expect(openNote(cosignedNote)).toEqual({ ...checkpoint, verifierKey });
    expect(removeOtherSignatures(cosignedNote, verifierKey)).toBe(signedNote);
  });

  it.each([
    ["key_unknown", signCheckpoint(checkpoint, createTestSigner(3))],
    ["origin_mismatch", signCheckpoint({ ...checkpoint, origin: "hazroom/study/other" }, signer)],
    ["signature_invalid", signedNote.replace("\n3\n", "\n4\n")],
    ["checkpoint_malformed", signNote(`${origin}\n03\n${root}\n`, signer)],
    ["checkpoint_malformed", signNote(`${origin}\n${2 ** 53}\n${root}\n`, signer)],
    ["checkpoint_malformed", signNote(`${origin}\n3\n${root.slice(4)}\n`, signer)],
    ["checkpoint_malformed", signedNote.trimEnd()],
    ["checkpoint_malformed", `${signedNote}\ud800`],
    ["checkpoint_malformed", signedNote.repeat(100)],
  ])("is refused with %s (case %#)", (code, note) => {
    expect(openNote(note)).toMatchObject({ code });
  });

  it("is refused with an AuditLogError after any edit", () => {
    fc.assert(
      fc.property(fc.oneof(mutateText(signedNote), fc.string({ unit: "binary" })), (note) => {
        expect(openNote(note)).toBeInstanceOf(AuditLogError);
      }),
      { seed: 61882, numRuns: 1_500 },
    );
  });
});

describe("verifyLogHead", () => {
  const verifyFrontier = (candidate: typeof frontier) => () =>
    verifyLogHead(
      { checkpoint: signedNote, frontier: candidate },
      origin,
      [verifierKey],
      testCrypto,
    );

  it("accepts the signed frontier", () => {
    expect(verifyFrontier(frontier)).not.toThrow();
  });

  it.each([
    ["another size", { ...frontier, size: 5 }],
    ["reordered hashes", { ...frontier, hashes: frontier.hashes.toReversed() }],
    ["the root in place of its subtrees", { ...frontier, hashes: [checkpoint.rootHash] }],
  ])("refuses %s", (_, candidate) => {
    expect(verifyFrontier(candidate)).toThrow(expect.objectContaining({ code: "root_mismatch" }));
  });
});

describe("keys", () => {
  const signerKey = formatSignerKey("hazroom", new Uint8Array(32).fill(7), testCrypto);

  it("refuses a key whose id does not match", () => {
    const text = verifierKey.text.replace("hazroom", "other");

    expect(() => parseVerifierKey(text, testCrypto)).toThrow("does not match the key");
  });

  it("never quotes a private key in an error", () => {
    expect(() => parseSignerKey(`${signerKey}!`, testCrypto)).toThrow(
      /^key is not an Ed25519 key in signed-note form$/,
    );
    expect(() => parsePastedKeys(signerKey, testCrypto)).toThrow(/not a private signer key$/);
  });
});

describe("pasted text", () => {
  it.each([
    ["as it is", signedNote],
    ["saved by Notepad", `\uFEFF${signedNote.replaceAll("\n", "\r\n").trimEnd()}`],
    ["on one line", signedNote.replace(/\n+/g, " ")],
    ["wrapped by a PDF", signedNote.replace("\n\n", "\n").replace(/(— .{70})/, "$1\n")],
    ["with a typed dash, in a mail", `Dear Ruth,\n\n${signedNote.replace("—", "--")}Regards`],
  ])("restores a checkpoint %s", (_, text) => {
    expect(parsePastedCheckpoint(text)).toBe(signedNote);
  });

  it("refuses to choose between two checkpoints", () => {
    const otherNote = signCheckpoint({ ...checkpoint, treeSize: 4 }, signer);

    expect(() => parsePastedCheckpoint(signedNote + otherNote)).toThrow("found 2");
  });

  it.each([
    ["separated by a comma", `${verifierKey.text},${witness.verifierKey.text}`],
    [
      "wrapped",
      `\uFEFFKey: ${verifierKey.text.replace(/.{40}/, "$&\r\n")} ${witness.verifierKey.text}`,
    ],
    ["as JSON", JSON.stringify({ verifierKeys: [verifierKey.text, witness.verifierKey.text] })],
  ])("finds keys %s", (_, text) => {
    expect(parsePastedKeys(text, testCrypto)).toEqual([verifierKey, witness.verifierKey]);
  });

  it("returns a well-formed value or throws an AuditLogError", () => {
    const parsers = [
      (text: string) => parseCheckpoint(parsePastedCheckpoint(text)).rootHash,
      (text: string) => parsePastedKeys(text, testCrypto)[0]?.publicKey,
    ];
    const isHandled = (parse: (typeof parsers)[number], text: string) => {
      try {
        return parse(text)?.length === 32;
      } catch (error) {
        return error instanceof AuditLogError;
      }
    };

    fc.assert(
      fc.property(mutateText(`${signedNote}${verifierKey.text}`), (text) => {
        expect(parsers.map((parse) => isHandled(parse, text))).toEqual([true, true]);
      }),
      { seed: 61511, numRuns: 1_000 },
    );
  });
});
