import type { SuggestionKind } from "@hazroom/domain/schemas/suggestion";
import type { SampleAccountKey } from "../testLogins";

// The people, sites and findings of the sample workspace are invented.

export const NODES = [
  "Feed drum V-100",
  "Feed pumps P-101A/B",
  "Stabiliser feed drum V-201",
  "Feed preheater E-205",
  "Condensate storage T-310",
  "Relief and flare header",
  "Overhead gas export",
  "Closed drains",
] as const;

export const SCOPE =
  "The condensate route from feed drum V-100 to storage tank T-310, after the P-101B impeller " +
  "upgrade raises throughput by 20%. Normal operation, start-up and shutdown are covered, with " +
  "H₂S ≥ 10 ppm in the feed, the 6″ suction line and a design temperature of 85 °C. " +
  "Utilities and the jetty are excluded.";

/** Parts of drawing KP-PID-1002 rev C. */
export const REGIONS = {
  feedDrum: { x: 0.05, y: 0.15, width: 0.185, height: 0.32 },
  dutyPump: { x: 0.26, y: 0.17, width: 0.335, height: 0.27 },
  standbyPump: { x: 0.31, y: 0.51, width: 0.29, height: 0.24 },
  controlValve: { x: 0.59, y: 0.21, width: 0.19, height: 0.35 },
  reliefValve: { x: 0.775, y: 0.09, width: 0.19, height: 0.26 },
  stabiliserDrum: { x: 0.775, y: 0.29, width: 0.19, height: 0.46 },
};

export type SampleSuggestion = {
  kind: SuggestionKind;
  nodeIndex: number;
  deviation: string;
  confidence: number;
  region?: keyof typeof REGIONS;
  text: string;
  basis: string;
  decider?: SampleAccountKey;
  rejectReason?: string;
};

export type SampleQuestion = {
  text: string;
  raiser: SampleAccountKey;
  nodeIndex: number;
  answer?: string;
};

export type SampleRecommendation = {
  text: string;
  owner: SampleAccountKey;
  nodeIndex: number;
  dueInDays: number;
  closedNote?: string;
  outcome?: "alternative" | "declined";
};

export const PHOTOS = [
  ["exchanger.jpg", "Channel end, no drain point", "E-205", 3, "hannah"],
  ["tank.jpg", "Stair access to level switch", "LAHH-310", 4, "priya"],
  ["valve.jpg", "Bypass valve has no lock", "FV-112", 1, "diego"],
  ["flange.jpg", "Corroded bolts", "V-201", 2, "amara"],
  ["relief.jpg", "Relief outlet to flare header", "PSV-204", 5, "amara"],
  ["gauge.jpg", "Local gauge reads 18 barg", "PI-203", 2, "amara"],
  ["pump.jpg", "No check valve on discharge", "P-101B", 1, "amara"],
] as const;
