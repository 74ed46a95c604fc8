import { createHash } from "node:crypto";
import { expect, it } from "vitest";
import { nobleCrypto } from "./auditCrypto";

it("hashes a text as UTF-8 on both sides of the reused buffer's size", () => {
  for (const character of ["a", "é", "泵", "😀"]) {
    for (const characterCount of [70_000, 21_846, 21_845, 1, 0]) {
      const text = character.repeat(characterCount);
      expect(Buffer.from(nobleCrypto.hashSha256(text))).toEqual(
        createHash("sha256").update(text).digest(),
      );
    }
  }
});
