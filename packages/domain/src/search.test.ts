import { describe, expect, it, vi } from "vitest";
import { filterBySearch } from "./search";

const RECORDS = [
  { label: "R-7", text: "Add a check valve on the P-101B discharge.", node: "Feed pumps" },
  { label: "Q-12", text: "Is V-100 rated for full vacuum?", node: null },
  { label: "Q-13", text: "Ask José Müller about H₂S", node: "反応器" },
];

const getSearchFields = ({ label, text, node }: (typeof RECORDS)[number]) => [label, text, node];

describe("filterBySearch", () => {
  it.each([
    ["p101b", ["R-7"]],
    ["P-101B", ["R-7"]],
    ["p 101b", ["R-7"]],
    ["P\u2011101B", ["R-7"]],
    ["q12", ["Q-12"]],
    ["PUMPS valve", ["R-7"]],
    ["jose muller", ["Q-13"]],
    ["h2s", ["Q-13"]],
    ["反応", ["Q-13"]],
    ["valve vacuum", []],
    ["null", []],
    ["dischargefeed", []],
    ["  ", ["R-7", "Q-12", "Q-13"]],
    ["(vacuum.*", ["Q-12"]],
  ])("matches query %j to %j", (query, expectedLabels) => {
    const matches = filterBySearch(RECORDS, query, getSearchFields);

    expect(matches.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it("reads only the replaced record in a later search", () => {
    const getFields = vi.fn(getSearchFields);
    filterBySearch(RECORDS, "valve", getFields);
    getFields.mockClear();
    const replacement = { ...RECORDS[0], text: "Lock the bypass" };

    const matches = filterBySearch([replacement, ...RECORDS.slice(1)], "bypass", getFields);

    expect(matches).toEqual([replacement]);
    expect(getFields.mock.calls).toEqual([[replacement]]);
  });
});
