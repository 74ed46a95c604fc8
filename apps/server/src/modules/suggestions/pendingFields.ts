import type { Suggestion } from "@hazroom/domain/schemas/suggestion";

/** The decision fields of a suggestion that nobody has decided. */
export const PENDING_FIELDS = {
  state: "pending",
  decidedBy: null,
  decidedByName: null,
  decidedAt: null,
  rejectReason: null,
  displayedDrawingId: null,
} as const satisfies Partial<Suggestion>;
