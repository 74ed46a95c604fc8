import Type, { type Static } from "typebox";
import { SUGGESTION_KINDS } from "../suggestions/kinds";
import {
  Nullable,
  NullableString,
  RecordNumber,
  Sha256,
  STUDY_RECORD_FIELDS,
  Timestamp,
  Uuid,
} from "./primitives";

export const SuggestionKind = Type.Enum(SUGGESTION_KINDS);
export type SuggestionKind = Static<typeof SuggestionKind>;

export const Fraction = Type.Number({ minimum: 0, maximum: 1 });

/** A rectangle in fractions of the drawing's width and height. */
export const Region = Type.Object({ x: Fraction, y: Fraction, width: Fraction, height: Fraction });
export type Region = Static<typeof Region>;

export const Suggestion = Type.Object({
  ...STUDY_RECORD_FIELDS,
  number: RecordNumber,
  kind: SuggestionKind,
  text: Type.String(),
  node: NullableString,
  deviation: NullableString,
  drawingRef: Type.String(),
  drawingId: Nullable(Uuid),
  region: Nullable(Region),
  basis: Type.String(),
  confidence: Fraction,
  modelName: Type.String(),
  modelVersion: Type.String(),
  receivedAt: Timestamp,
  supersedesId: Nullable(Uuid),
  supersedeReason: NullableString,
  state: Type.Enum(["pending", "accepted", "rejected"]),
  decidedBy: Nullable(Uuid),
  decidedByName: NullableString,
  decidedAt: Nullable(Timestamp),
  rejectReason: NullableString,
  displayedDrawingId: Nullable(Uuid),
});
export type Suggestion = Static<typeof Suggestion>;

export const Drawing = Type.Object({
  ...STUDY_RECORD_FIELDS,
  reference: Type.String(),
  revision: Type.String(),
  title: NullableString,
  storageKey: Type.String(),
  mediaType: Type.Enum(["image/png", "image/jpeg"]),
  sha256: Sha256,
  width: Type.Integer(),
  height: Type.Integer(),
  createdAt: Timestamp,
});
export type Drawing = Static<typeof Drawing>;
