import fc from "fast-check";

/** Values at and beyond the edges of each type that a request field can have. */
export const BOUNDARY_VALUES: readonly unknown[] = [
  undefined,
  null,
  "",
  "\0",
  "\ud800",
  "x".repeat(4_001),
  -1,
  2 ** 31,
  1e308,
  "0000-01-01T00:00:00Z",
  { length: 1 },
];

const UNUSUAL_VALUES: readonly unknown[] = [
  true,
  0,
  -0,
  0.5,
  5e-324,
  2 ** 53,
  [],
  [null],
  [[]],
  {},
  " ",
  "\\",
  "%",
  "\ufeff",
  "\u202eabc",
  "𠀀".repeat(200),
  "constructor",
  "'; DROP TABLE studies; --",
  "<script>alert(1)</script>",
  "=1+1",
  "first line\r\nBcc: other@example.com",
  "a\0b@example.com",
  "2026-02-30",
  "0000-01-01",
  "9999-12-31T23:59:59-23:59",
  "2016-12-31T23:59:60Z",
  "00000000-0000-0000-0000-000000000000",
  "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF",
  "urn:uuid:6f1c1f0e-8a55-4c8e-9d55-0c1f0e8a554c",
];

export const hostileValues: fc.Arbitrary<unknown> = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...UNUSUAL_VALUES) },
  fc.string({ unit: "binary" }),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
);
