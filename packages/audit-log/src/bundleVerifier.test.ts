import { hex, utf8 } from "@scure/base";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  type BundleFiles,
  CHANGES,
  createBundleFiles,
  createByteSource,
  createEntries,
  createZip,
  PHOTO_ENTRY_NAME,
  SIGNER,
  STUDY_ID,
} from "../test/bundleFixture";
import { createTestSigner, testCrypto } from "../test/testCrypto";
import { type BundleOptions, verifyBundle, verifyBundleEntries } from "./bundleVerifier";
import type { AuditCrypto } from "./crypto";

const trustedKeys = [SIGNER.verifierKey];
const intactFiles = createBundleFiles();

/** Thousands of runs check the same signature, which costs more than all their hashing. */
const resultByInput = new Map<string, boolean>();
const crypto: AuditCrypto = {
  ...testCrypto,
  verifyEd25519: (...inputs) => {
    const key = inputs.map((input) => hex.encode(input)).join();
    const result = resultByInput.get(key) ?? testCrypto.verifyEd25519(...inputs);
    resultByInput.set(key, result);
    return result;
  },
};

const readText = (files: BundleFiles, name: string) => utf8.encode(files.get(name)!);
const editText = (name: string, edit: (text: string) => string) =>
  new Map(intactFiles).set(name, utf8.decode(edit(readText(intactFiles, name))));
const editLines = (edit: (lines: string[]) => string[]) =>
  editText("events.jsonl", (text) => edit(text.split(/(?<=\n)/)).join(""));
const omitFile = (name: string) => new Map([...intactFiles].filter(([key]) => key !== name));
const verifyFiles = (files: BundleFiles, options?: Partial<BundleOptions>) =>
  verifyBundleEntries(createEntries(files), { trustedKeys, ...options }, crypto);
const verifyZip = (bytes: Uint8Array) =>
  verifyBundle(createByteSource(bytes), { trustedKeys }, crypto);

describe("an intact bundle", () => {
  it("is valid with the signer's key, and is summarised", async () => {
    const report = await verifyZip(await createZip(intactFiles));

    expect(report).toMatchObject({ status: "valid", failures: [] });
    expect(report.contents).toMatchObject({
      studyId: STUDY_ID,
      studyTitle: "Stabiliser revamp, 稳定塔",
      eventCount: 6,
      fileCount: 1,
      redactionCount: 1,
    });
  });

  it("is valid when chunks split its characters, and reports progress up to 1", async () => {
    const fractions: number[] = [];
    const options = {
      trustedKeys,
      onProgress: (fraction: number) => void fractions.push(fraction),
    };

    const report = await verifyBundleEntries(createEntries(intactFiles, 1), options, crypto);

    expect(report.status).toBe("valid");
    expect(fractions.at(-1)).toBe(1);
  });

  it("does not confirm its signer from its own manifest", async () => {
    const report = await verifyFiles(intactFiles, { trustedKeys: [] });

    expect(report.status).toBe("signer_unconfirmed");
    expect(report.contents?.checkpoint.verifierKey.fingerprint).toBe(
      SIGNER.verifierKey.fingerprint,
    );
  });

  it("states a recorded discrepancy", async () => {
    const files = createBundleFiles([...CHANGES, ["discrepancy.reported", { id: "d1" }]]);

    expect((await verifyFiles(files)).contents?.discrepancyEvents).toMatchObject([{ sequence: 7 }]);
  });
});

describe("an altered bundle", () => {
  it.each([...intactFiles.keys()])("fails when any one byte of %s is changed", async (name) => {
    const bytes = intactFiles.get(name)!;
    const undetectedOffsets: number[] = [];

    for (const [offset, byte] of bytes.entries()) {
      const files = new Map(intactFiles).set(name, bytes.with(offset, byte ^ (1 << (offset % 8))));
      if ((await verifyFiles(files)).status !== "invalid") undetectedOffsets.push(offset);
    }

    expect(undetectedOffsets).toEqual([]);
  });

  it.each([
    [
      "re-signed with another key",
      createBundleFiles(CHANGES, createTestSigner(2)),
      { code: "signer_untrusted" },
    ],
    [
      "with a changed decision",
      editText("events.jsonl", (text) => text.replace('"accepted"', '"rejected"')),
      { code: "event_altered", sequence: 3 },
    ],
    [
      "with a changed actor",
      editText("events.jsonl", (text) => text.replace('"u1"', '"u2"')),
      { code: "root_mismatch" },
    ],
    [
      "with a number spelled differently",
      editText("events.jsonl", (text) => text.replace("1e-7", "1E-7")),
      { code: "event_malformed", sequence: 2 },
    ],
    [
      "with a duplicate JSON member",
      editText("events.jsonl", (text) => text.replace("{", '{"action":"x",')),
      { code: "event_malformed", sequence: 1 },
    ],
    [
      "with a lone surrogate",
      editText("events.jsonl", (text) => text.replace("Amara", "\\ud800")),
      { code: "event_malformed", sequence: 1 },
    ],
    [
      "without an event",
      editLines((lines) => lines.toSpliced(2, 1)),
      { code: "event_missing", sequence: 3 },
    ],
    [
      "without its tail",
      editLines((lines) => lines.slice(0, 4)),
      { code: "event_missing", sequence: 5 },
    ],
    [
      "with a repeated event",
      editLines((lines) => [...lines, lines[1]!]),
      { code: "event_out_of_order", sequence: 2 },
    ],
    [
      "without a photo",
      omitFile(PHOTO_ENTRY_NAME),
      { code: "file_missing", targetId: "p1", recordNumber: 1 },
    ],
    [
      "without its checkpoint",
      omitFile("checkpoint.txt"),
      { code: "entry_missing", entryName: "checkpoint.txt" },
    ],
    [
      "with an extra entry",
      new Map(intactFiles).set("files/extra.jpg", Uint8Array.of(1)),
      { code: "entry_unexpected", entryName: "files/extra.jpg" },
    ],
    [
      "of a later format",
      editText("manifest.json", (text) => text.replace(":1,", ":2,")),
      { code: "version_unsupported" },
    ],
  ])("%s names its first failure", async (_, files, expectedFailure) => {
    const { status, failures } = await verifyFiles(files);

    expect(status).toBe("invalid");
    expect(failures[0]).toMatchObject(expectedFailure);
  });

  it.each([
    ["endless line", 0x20],
    ["endless run of empty lines", 0x0a],
  ])("stops reading an %s", async (_, byte) => {
    const chunk = new Uint8Array(1_000_000).fill(byte);
    const readChunks = async (onChunk: (chunk: Uint8Array) => unknown) => {
      for (;;) await onChunk(chunk);
    };
    const endlessEntry = { name: "events.jsonl", byteCount: 1, readChunks };
    const entries = [...createEntries(omitFile("events.jsonl")), endlessEntry];

    expect((await verifyBundleEntries(entries, { trustedKeys }, crypto)).status).toBe("invalid");
  });

  it("fails without throwing when any JSON value replaces a member of an event", async () => {
    const event = JSON.parse(readText(intactFiles, "events.jsonl").split("\n")[3]!);
    const replaceMember = (target: object) =>
      fc
        .tuple(
          fc.constantFrom(...Object.keys(target)),
          fc.jsonValue().filter((value) => value !== null),
        )
        .map(([key, value]) => ({ ...target, [key]: value }));
    const payloads = fc.oneof(
      replaceMember(event.payload),
      replaceMember(event.payload.record).map((record) => ({ ...event.payload, record })),
    );
    const events = fc.oneof(
      replaceMember(event),
      payloads.map((payload) => ({ ...event, payload })),
    );

    await fc.assert(
      fc.asyncProperty(events, async (mutated) => {
        const files = editLines((lines) => lines.with(3, `${JSON.stringify(mutated)}\n`));
        expect((await verifyFiles(files)).status).toBe("invalid");
      }),
      { seed: 8785, numRuns: 500 },
    );
  });
});

describe("an older checkpoint", () => {
  const createCheckpoint = (...parameters: Parameters<typeof createBundleFiles>) =>
    readText(createBundleFiles(...parameters), "checkpoint.txt");
  const rejection: (typeof CHANGES)[number] = ["suggestion.rejected", { id: "s1" }];
  const prefix = CHANGES.slice(0, 3);

  it.each([
    ["of a prefix", createCheckpoint(prefix), []],
    ["of a prefix, by a retired key", createCheckpoint(prefix, createTestSigner(2)), []],
    [
      "of another history",
      createCheckpoint(prefix.with(2, rejection)),
      ["older_checkpoint_contradicted"],
    ],
    ["of a longer history", createCheckpoint([...CHANGES, rejection]), ["older_checkpoint_ahead"]],
    [
      "that was edited",
      createCheckpoint(prefix).replace("\n3\n", "\n2\n"),
      ["older_checkpoint_invalid"],
    ],
  ])("%s is judged", async (_, olderCheckpoint, expectedCodes) => {
    const { failures } = await verifyFiles(intactFiles, { olderCheckpoint });

    expect(failures.map(({ code }) => code)).toEqual(expectedCodes);
  });
});

describe("the ZIP container", () => {
  it("is refused when it is not a ZIP, is cut short or is ambiguous", async () => {
    const zip = await createZip(new Map(intactFiles).set("events.jsonX", Uint8Array.of(1)));
    const duplicateNames = Buffer.from(zip).toString("latin1").replaceAll("jsonX", "jsonl");
    const archives = [
      new Uint8Array(),
      utf8.decode("%PDF-1.7 is not a bundle at all"),
      zip.subarray(0, -30),
      Buffer.concat([zip, zip]),
      Buffer.from(duplicateNames, "latin1"),
      await createZip(intactFiles, { extraField: new Map([[0x7075, new Uint8Array(9)]]) }),
    ];

    for (const archive of archives) {
      expect((await verifyZip(archive)).failures).toEqual([{ code: "bundle_malformed" }]);
    }
  });

  it.each([0, 6])(
    "at level %d never throws or yields other content when damaged",
    async (level) => {
      const zip = await createZip(intactFiles, { level });
      const intactReport = await verifyZip(zip);
      const edits = fc.array(fc.noBias(fc.tuple(fc.nat(zip.length - 1), fc.nat(255))), {
        minLength: 1,
        maxLength: 3,
      });

      await fc.assert(
        fc.asyncProperty(edits, async (byteEdits) => {
          const report = await verifyZip(
            byteEdits.reduce((bytes, [offset, byte]) => bytes.with(offset, byte), zip),
          );
          // An edit may hit a time or an attribute, which is not content.
          expect(report).toMatchObject(
            report.failures.length > 0 ? { status: "invalid" } : intactReport,
          );
        }),
        { seed: 1951, numRuns: 200 },
      );
    },
  );
});
