import canonicalize from "canonicalize";
import fc from "fast-check";
import { expect, it } from "vitest";
import { encodeCanonicalJson } from "./event";

// `canonicalize` is an independent implementation of RFC 8785.

function tryEncode(encode: (value: unknown) => string | undefined, value: unknown): unknown {
  try {
    return encode(value);
  } catch {
    return "refused";
  }
}

const escapeProneText = fc.string({
  unit: fc.constantFrom("\\", "ud800", "\ud83d", "\ude00", "😀", "\ufb33", '"', "\n", "\0", "1"),
  maxLength: 4,
});

it.each<[string, fc.Arbitrary<unknown>]>([
  ["any JSON value", fc.jsonValue({ stringUnit: "binary" })],
  ["any number", fc.oneof(fc.double(), fc.constantFrom(-0, NaN, Infinity, 1e21, 1e-7))],
  ["escapes and surrogates", fc.dictionary(escapeProneText, escapeProneText, { maxKeys: 2 })],
  [
    "numeric and special keys",
    fc.dictionary(fc.constantFrom("10", "9", "", "__proto__", "toJSON", "length"), fc.nat()),
  ],
  ["undefined members", fc.constant({ omitted: undefined, items: [undefined] })],
])("encodes or refuses %s exactly as RFC 8785 does", (_description, values) => {
  fc.assert(
    fc.property(values, (value) => {
      expect(tryEncode(encodeCanonicalJson, value)).toBe(tryEncode(canonicalize, value));
    }),
    { seed: 8785, numRuns: 2_000 },
  );
});
