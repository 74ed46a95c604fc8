/** Inclusive bounds on a text's length, in Unicode code points after trimming. */
export type TextLimit = { readonly min: number; readonly max: number };

export const TEXT_LIMITS = {
  workspaceName: { min: 2, max: 80 },
  studyTitle: { min: 3, max: 120 },
  /** A person's name, facility, company, discipline, node, deviation, tag or reference. */
  short: { min: 1, max: 200 },
  /** A question, caption or reason. */
  medium: { min: 1, max: 1_000 },
  /** An answer, comment, scope, suggestion, basis, recommendation or closing note. */
  long: { min: 1, max: 4_000 },
  password: { min: 10, max: 200 },
} as const satisfies Record<string, TextLimit>;

export const MAX_NODES_PER_STUDY = 1_000;
export const MAX_ATTENDEES_PER_SESSION = 500;
export const MAX_EVIDENCE_PHOTOS = 100;
export const MAX_MUTATIONS_PER_REQUEST = 500;
export const MAX_SUGGESTIONS_PER_REQUEST = 10_000;
export const MAX_PHOTO_BYTES = 5_000_000;
export const MAX_PHOTO_EDGE_PIXELS = 2_048;
export const MAX_DRAWING_BYTES = 50_000_000;
export const MAX_DRAWING_PIXELS = 150_000_000;
export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_UNZIPPED_BYTES = 100_000_000;
export const MAX_JSON_BYTES = 4_000_000;
export const MAX_JSON_VALUES = 250_000;

/** Inclusive bounds on the year of a date or time in a request. */
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2999;
