import type { Drawing, Suggestion } from "../schemas/suggestion";
import { normalizeLabel } from "./labels";

type DrawingIdentity = Pick<Drawing, "reference" | "revision">;

const REVISION_SUFFIX = /^(.+?),? rev(?:ision |\. ?| )(.+)$/;
const REVISION_SERIES = /^([a-z]*)(\d*)$/;

export function formatDrawingRef({ reference, revision }: DrawingIdentity): string {
  return `${reference} rev ${revision}`;
}

export function isSameRevision(first: DrawingIdentity, second: DrawingIdentity): boolean {
  return normalizeLabel(formatDrawingRef(first)) === normalizeLabel(formatDrawingRef(second));
}

/**
 * Returns the drawing that the model read, or null when that is not certain. It never returns
 * another revision. Of several uploads of one revision, the last one corrects the others.
 */
export function findSuggestionDrawing(
  suggestion: Suggestion,
  drawings: readonly Drawing[],
): Drawing | null {
  if (suggestion.drawingId !== null) {
    return drawings.find(({ id }) => id === suggestion.drawingId) ?? null;
  }
  const drawingRef = normalizeLabel(suggestion.drawingRef);
  const identity =
    parseDrawingRef(drawingRef) ?? findOnlyRevision(drawingRef, suggestion, drawings);
  return identity && findLastAdded(drawings.filter((other) => isSameRevision(other, identity)));
}

/** Returns the last added revision that is newer than the one the model read. */
export function findNewerRevision(
  suggestion: Suggestion,
  drawings: readonly Drawing[],
): Drawing | null {
  const drawing = findSuggestionDrawing(suggestion, drawings);
  const identity = drawing ?? parseDrawingRef(normalizeLabel(suggestion.drawingRef));
  if (identity === null) return null;

  const firstUploadSequence = Math.min(
    ...drawings
      .filter((other) => isSameRevision(other, identity))
      .map(({ lastSequence }) => lastSequence),
  );
  const isAddedLater = (other: Drawing): boolean =>
    drawing === null
      ? !existedAtArrival(other, suggestion)
      : other.lastSequence > firstUploadSequence;

  return findLastAdded(
    listRevisions(identity.reference, drawings).filter(
      (other) =>
        !isSameRevision(other, identity) &&
        (isLaterInSeries(other.revision, identity.revision) ?? isAddedLater(other)),
    ),
  );
}

function parseDrawingRef(normalizedDrawingRef: string): DrawingIdentity | null {
  const [, reference, revision] = REVISION_SUFFIX.exec(normalizedDrawingRef) ?? [];
  return reference === undefined || revision === undefined ? null : { reference, revision };
}

function findOnlyRevision(
  reference: string,
  suggestion: Suggestion,
  drawings: readonly Drawing[],
): DrawingIdentity | null {
  const [first, ...others] = listRevisions(reference, drawings).filter((drawing) =>
    existedAtArrival(drawing, suggestion),
  );
  return first && others.every((other) => isSameRevision(other, first)) ? first : null;
}

function existedAtArrival(drawing: Drawing, suggestion: Suggestion): boolean {
  // The sequence breaks a tie between equal timestamps.
  return (
    drawing.createdAt <= suggestion.receivedAt && drawing.lastSequence < suggestion.lastSequence
  );
}

/** Compares revisions of one series (B and C, 9 and 10, P1 and P2). Returns null for any others. */
function isLaterInSeries(revision: string, baseRevision: string): boolean | null {
  const [, letters, digits] = REVISION_SERIES.exec(normalizeLabel(revision)) ?? [];
  const [, baseLetters, baseDigits] = REVISION_SERIES.exec(normalizeLabel(baseRevision)) ?? [];
  if (digits && baseDigits && letters === baseLetters) return Number(digits) > Number(baseDigits);
  if (!digits && !baseDigits && letters?.length === 1 && baseLetters?.length === 1) {
    return letters > baseLetters;
  }
  return null;
}

function listRevisions(reference: string, drawings: readonly Drawing[]): Drawing[] {
  const normalizedReference = normalizeLabel(reference);
  return drawings.filter((drawing) => normalizeLabel(drawing.reference) === normalizedReference);
}

function findLastAdded(drawings: readonly Drawing[]): Drawing | null {
  return [...drawings].sort((first, second) => second.lastSequence - first.lastSequence)[0] ?? null;
}
