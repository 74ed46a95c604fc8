import { expect, it } from "vitest";
import { i18n } from "./i18n";

function listStrings(resource: string | object): string[] {
  return typeof resource === "string" ? [resource] : Object.values(resource).flatMap(listStrings);
}

const strings = listStrings(i18n.getResourceBundle("en", "translation"));

it.each([
  ["claims compliance or certification", /complian|certif/i],
  ["cites a clause", /clause|§/i],
  ["names the log's data structure", /merkle/i],
  ["spells canceled in a second way", /cancell/i],
])("has no string that %s", (_description, pattern) => {
  expect(strings.filter((text) => pattern.test(text))).toEqual([]);
});

it("names the standards only as a methodology that the records follow", () => {
  const mentions = strings.filter((text) => text.includes("IEC"));

  expect(mentions).not.toEqual([]);
  for (const text of mentions) expect(text).toMatch(/follows? IEC 61882 and IEC 61511 methodology/);
});
