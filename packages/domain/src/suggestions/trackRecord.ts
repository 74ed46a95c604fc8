import type { Suggestion } from "../schemas/suggestion";
import { listStandingDecisions } from "./chains";
import { getConfidencePercentage } from "./confidence";

type DecisionCounts = { acceptedCount: number; decidedCount: number };

/** The bounds are inclusive, and apply to the rounded percentage that a card shows. */
export type ConfidenceBand = DecisionCounts & { minPercentage: number; maxPercentage: number };

export type TrackRecord = DecisionCounts & {
  modelName: string;
  modelVersion: string;
  bands: ConfidenceBand[];
};

const BAND_BOUNDS = [
  [0, 19],
  [20, 39],
  [40, 59],
  [60, 79],
  [80, 100],
] as const;

/** Counts decisions per model version and confidence band. A chain counts once, as last decided. */
export function computeTrackRecords(suggestions: readonly Suggestion[]): TrackRecord[] {
  const recordByModel = new Map<string, TrackRecord>();
  for (const { modelName, modelVersion, confidence, state } of listStandingDecisions(suggestions)) {
    const modelKey = JSON.stringify([modelName, modelVersion]);
    const record = recordByModel.get(modelKey) ?? createTrackRecord(modelName, modelVersion);
    recordByModel.set(modelKey, record);

    const percentage = getConfidencePercentage(confidence);
    const band = record.bands.find(({ maxPercentage }) => percentage <= maxPercentage);
    for (const counts of band === undefined ? [] : [record, band]) {
      counts.decidedCount += 1;
      if (state === "accepted") counts.acceptedCount += 1;
    }
  }
  return [...recordByModel.values()];
}

function createTrackRecord(modelName: string, modelVersion: string): TrackRecord {
  const counts = { acceptedCount: 0, decidedCount: 0 };
  const bands = BAND_BOUNDS.map(([minPercentage, maxPercentage]) => ({
    minPercentage,
    maxPercentage,
    ...counts,
  }));
  return { modelName, modelVersion, ...counts, bands };
}
