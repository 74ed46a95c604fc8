import Type, { type Static } from "typebox";
import { MAX_SUGGESTIONS_PER_REQUEST } from "../limits";
import { isRegionValid } from "../suggestions/region";
import { LongText, MediumText, Nullable, ShortText, Uuid } from "./primitives";
import { Recommendation } from "./recommendation";
import { Fraction, Region, Suggestion, SuggestionKind } from "./suggestion";

const RegionInput = Type.Refine(
  Region,
  isRegionValid,
  () => "must have an area, and x + width and y + height must not exceed 1",
);

const SuggestionInput = Type.Object({
  kind: SuggestionKind,
  text: LongText,
  drawingRef: ShortText,
  basis: LongText,
  confidence: Fraction,
  node: Type.Optional(Nullable(ShortText)),
  deviation: Type.Optional(Nullable(ShortText)),
  drawingId: Type.Optional(Nullable(Uuid)),
  region: Type.Optional(Nullable(RegionInput)),
});
export type SuggestionInput = Static<typeof SuggestionInput>;

export const SuggestionSource = Type.Object({ modelName: ShortText, modelVersion: ShortText });
export type SuggestionSource = Static<typeof SuggestionSource>;

export const SuggestionBatch = Type.Object({
  ...SuggestionSource.properties,
  suggestions: Type.Array(SuggestionInput, { minItems: 1, maxItems: MAX_SUGGESTIONS_PER_REQUEST }),
});
export type SuggestionBatch = Static<typeof SuggestionBatch>;

export const IngestionResult = Type.Object({
  suggestions: Type.Array(Suggestion),
  duplicateCount: Type.Integer(),
});
export type IngestionResult = Static<typeof IngestionResult>;

export const ImportResult = Type.Object({
  ...IngestionResult.properties,
  ignoredColumns: Type.Array(Type.String()),
});
export type ImportResult = Static<typeof ImportResult>;

export const DecisionRequest = Type.Object({
  id: Type.Optional(Uuid),
  decision: Type.Enum(["accept", "reject"]),
  reason: Type.Optional(Nullable(MediumText)),
  displayedDrawingId: Type.Optional(Nullable(Uuid)),
});
export type DecisionRequest = Static<typeof DecisionRequest>;

export const DecisionResult = Type.Object({
  suggestion: Suggestion,
  recommendation: Nullable(Recommendation),
});
export type DecisionResult = Static<typeof DecisionResult>;

export const SupersedeRequest = Type.Object({ id: Type.Optional(Uuid), reason: MediumText });
export type SupersedeRequest = Static<typeof SupersedeRequest>;

export const DrawingFields = Type.Object({
  id: Type.Optional(Uuid),
  reference: ShortText,
  revision: ShortText,
  title: Type.Optional(ShortText),
  page: Type.Optional(
    Type.String({
      pattern: "^[1-9][0-9]{0,4}$",
      description: "Required for a PDF of several pages",
    }),
  ),
});
export type DrawingFields = Static<typeof DrawingFields>;
