import type { Drawing, Suggestion } from "../src/schemas/suggestion";

let sequence = 0;

/** Returns the fields of a record that arrives one second after the previous one. */
function createArrival(): { id: string; studyId: string; lastSequence: number; time: string } {
  sequence += 1;
  const time = new Date(Date.UTC(2027, 2, 11, 9, 0, sequence)).toISOString();
  return { id: `record-${sequence}`, studyId: "study", lastSequence: sequence, time };
}

export function createSuggestion(fields: Partial<Suggestion> = {}): Suggestion {
  const { time, ...arrival } = createArrival();
  return {
    ...arrival,
    number: arrival.lastSequence,
    kind: "recommendation",
    text: "Add a check valve on the P-101B discharge to stop reverse flow from V-201.",
    node: "Feed pumps",
    deviation: "Reverse flow",
    drawingRef: "KP-PID-1002 rev C",
    drawingId: null,
    region: null,
    basis: "No check valve is drawn between P-101B and the header.",
    confidence: 0.82,
    modelName: "Drawing Reader",
    modelVersion: "2.4.1",
    receivedAt: time,
    supersedesId: null,
    supersedeReason: null,
    state: "pending",
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    rejectReason: null,
    displayedDrawingId: null,
    ...fields,
  };
}

export function createChain(...states: Suggestion["state"][]): Suggestion[] {
  const chain: Suggestion[] = [];
  for (const state of states) {
    chain.push(createSuggestion({ state, supersedesId: chain.at(-1)?.id ?? null }));
  }
  return chain;
}

export function createDrawing(revision: string, reference = "KP-PID-1002"): Drawing {
  const { time, ...arrival } = createArrival();
  return {
    ...arrival,
    reference,
    revision,
    title: null,
    storageKey: `${arrival.id}.png`,
    mediaType: "image/png",
    sha256: "0".repeat(64),
    width: 3_000,
    height: 1_400,
    createdAt: time,
  };
}
