import { describe, expect, it } from "vitest";
import { createStudyFormSchema, formatStudyForm, parseStudyForm } from "./studyForm";

const VALUES = { title: "Flare header", facility: "", nodes: "", scope: "" };

const createNodeLines = (count: number) =>
  Array.from({ length: count }, (_, index) => `Node ${index}`).join("\n");

describe("parseStudyForm", () => {
  it("reads pasted lines as nodes, without blanks or duplicates", () => {
    const nodes = "1\tFeed drum\t\r\n\r\n  Feed pumps \rFeed pumps\n";

    expect(parseStudyForm({ ...VALUES, nodes }).nodes).toEqual(["1 Feed drum", "Feed pumps"]);
  });

  it("is the inverse of formatStudyForm", () => {
    const details = { title: "Flare header", facility: null, nodes: ["A", "B"], scope: null };

    expect(parseStudyForm(formatStudyForm(details))).toEqual(details);
  });
});

describe("createStudyFormSchema", () => {
  it.each([
    ["Enter a title for the study.", { title: "  " }],
    ["Use at least 3 characters.", { title: " ab " }],
    ["Use at most 120 characters.", { title: "x".repeat(121) }],
    ["Use at most 4,000 characters.", { scope: "x".repeat(4_001) }],
    ["a character that can’t be saved", { facility: "a\0b" }],
    ["Line 3: Use at most 200 characters.", { nodes: `A\n\n${"x".repeat(201)}` }],
    ["at most 1,000 nodes. This list has 1,001.", { nodes: createNodeLines(1_001) }],
  ])("reports %j", async (expectedMessage, fields) => {
    await expect(createStudyFormSchema().validate({ ...VALUES, ...fields })).rejects.toThrow(
      expectedMessage,
    );
  });

  it("accepts input at the limits, counting code points", async () => {
    const values = { ...VALUES, title: "🔥".repeat(120), nodes: createNodeLines(1_000) };

    expect(await createStudyFormSchema().isValid(values)).toBe(true);
  });
});
