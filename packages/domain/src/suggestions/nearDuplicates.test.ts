import { expect, it } from "vitest";
import { createChain, createSuggestion } from "../../test/suggestionFixtures";
import type { Suggestion } from "../schemas/suggestion";
import { findNearDuplicate } from "./nearDuplicates";

/** Returns whether each of two suggestions is reported as the other's near-duplicate. */
function compareBothWays(...fields: [Partial<Suggestion>, Partial<Suggestion>]): boolean[] {
  const pair = fields.map(createSuggestion);
  return pair.map((suggestion) => findNearDuplicate(suggestion, pair) !== null);
}

it.each([
  [
    "Add a check valve on the P-101B discharge to stop reverse flow from V-201.",
    "Install check valves at the discharge of P101B to prevent backflow from V‑201",
  ],
  [
    "FV-112 fails closed on loss of instrument air and blocks the pump discharge.",
    "FV-112 FAILS SHUT WHEN INSTRUMENT AIR IS LOST, BLOCKING THE PUMP DISCHARGE",
  ],
  ["PSV-204 relieves V-201 to flare.", "PSV-204 relieves drum V-201 to the flare header."],
  ["Confirm the vent is in a safe location.", "Verify that the vent is at a safe location."],
])("reports %j and %j", (firstText, secondText) => {
  expect(compareBothWays({ text: firstText }, { text: secondText })).toEqual([true, true]);
});

it.each([
  ["P-101A trips", "P-101B trips"],
  ["FV-112 sticks", "LV-112 sticks"],
  ["Pump A trips", "Pump B trips"],
  ["LAHH 310 sticks", "LALL 310 sticks"],
  ["CO leaks", "H2 leaks"],
  ["Set at 18 barg", "Set at 1.8 barg"],
  ["Set at 18 barg", "Set at 18 psig"],
  ["Rated for 20 °C", "Rated for -20 °C"],
  ["Pressure > 5", "Pressure < 5"],
  ["One pump runs", "Two pumps run"],
  ["High level", "Low level"],
  ["High flow", "High temperature"],
  ["The alarm fails", "The trip fails"],
  ["High level", "High-high level"],
  ["The valve fails open", "The valve fails closed"],
  ["The valve does close", "The valve does not close"],
  ["The valve can close", "The valve can’t close"],
  ["A blockage upstream", "A blockage downstream"],
  ["The suction blocks", "The discharge blocks"],
  ["High pressure and low level", "Low pressure and high level"],
  ["Flow from V-100 to V-201", "Flow from V-201 to V-100"],
])("tells %j from %j in otherwise equal texts", (firstPhrase, secondPhrase) => {
  const ending =
    ", which upsets the stabiliser column, releases condensate and may start a pool fire.";
  expect(compareBothWays({ text: firstPhrase + ending }, { text: secondPhrase + ending })).toEqual([
    false,
    false,
  ]);
});

it.each<Partial<Suggestion>>([
  { node: "Stabiliser drum" },
  { node: null },
  { deviation: "No flow" },
  { kind: "safeguard" },
  { text: "Train operators to line up the P-101B discharge against reverse flow from V-201." },
])("does not report a suggestion that differs by %j", (fields) => {
  expect(compareBothWays({}, fields)).toEqual([false, false]);
});

it("ignores case and spacing in the node and deviation", () => {
  expect(compareBothWays({}, { node: "FEED  pumps", deviation: "reverse flow" })).toEqual([
    true,
    true,
  ]);
});

it("does not report a suggestion's own chain", () => {
  const chain = createChain("rejected", "accepted", "pending");
  expect(chain.map((member) => findNearDuplicate(member, chain))).toEqual([null, null, null]);
});

it("prefers the last decided duplicate to a pending one", () => {
  const suggestion = createSuggestion();
  const chain = createChain("rejected", "accepted", "pending");
  expect(findNearDuplicate(suggestion, [suggestion, createSuggestion(), ...chain])).toBe(chain[1]);
});

it("reads the text of no suggestion on another node among 10,000", () => {
  let readCount = 0;
  const suggestion = createSuggestion();
  const others = Array.from({ length: 10_000 }, (_, index) => ({
    ...createSuggestion({ node: `Node ${index % 60}` }),
    get text() {
      readCount += 1;
      return suggestion.text;
    },
  }));

  expect(findNearDuplicate(suggestion, [suggestion, ...others])).toBeNull();
  expect(readCount).toBe(0);
});
