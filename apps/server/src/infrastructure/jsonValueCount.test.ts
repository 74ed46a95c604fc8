import fc from "fast-check";
import { expect, it } from "vitest";
import { exceedsValueCount } from "./jsonValueCount";

it("counts each item of an array once, whatever punctuation its strings hold", () => {
  const text = fc.string({ unit: fc.constantFrom(...'"\\,[{x') });
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), (items) => {
      const json = JSON.stringify(items);
      expect(exceedsValueCount(json, items.length)).toBe(false);
      expect(exceedsValueCount(json, items.length - 1)).toBe(true);
    }),
    { seed: 8 },
  );
});

it("leaves an unterminated string to the parser", () => {
  expect(exceedsValueCount('["a,b,c,d\\"', 1)).toBe(false);
});
