import fc from "fast-check";

const SYNTAX_FRAGMENTS = [
  ...'",;\t\n\r\0%{}[]<>/',
  "```",
  "1e999",
  "-0",
  "null",
  "\\ud800",
  "kind",
];

/** Generates copies of `original` with up to four runs of bytes inserted, deleted or overwritten. */
export function createCorruptions(original: Buffer): fc.Arbitrary<Buffer> {
  const edit = fc.record({
    offset: fc.noBias(fc.nat(original.length)),
    deleteCount: fc.option(fc.nat(20), { freq: 2 }),
    insertion: fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc.constantFrom(...SYNTAX_FRAGMENTS).map((fragment) => Buffer.from(fragment)),
    ),
  });
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) =>
    edits.reduce((bytes, { offset, deleteCount, insertion }) => {
      const end = offset + (deleteCount ?? insertion.length);
      return Buffer.concat([bytes.subarray(0, offset), insertion, bytes.subarray(end)]);
    }, original),
  );
}
