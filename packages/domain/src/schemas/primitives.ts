import Type, { type TNull, type TSchema, type TString, type TUnion } from "typebox";
import { MAX_YEAR, MIN_YEAR, TEXT_LIMITS, type TextLimit } from "../limits";
import { validateText } from "../text";

// Schema constructors are PascalCase nouns, following TypeBox's own convention.

export function Nullable<Schema extends TSchema>(schema: Schema): TUnion<[Schema, TNull]> {
  return Type.Union([schema, Type.Null()]);
}

/** Marks a string schema whose value the server trims. */
export const TRIM_KEYWORD = "x-trim";

/** A request string that obeys `validateText`. The server trims it before it is stored. */
export function Text(limit: TextLimit): TString {
  return Type.Refine(
    Type.String({
      description: `${limit.min} to ${limit.max} code points after trimming`,
      [TRIM_KEYWORD]: true,
    }),
    (value) => validateText(value, limit) === null,
    (value) =>
      validateText(value, limit) === "invalid_character"
        ? "must not contain NUL or a lone surrogate"
        : `must have ${limit.min} to ${limit.max} characters`,
  );
}

/** The year check also refuses a leap second, which RFC 3339 allows and `Date` cannot hold. */
function TimeString(format: "date" | "date-time"): TString {
  return Type.Refine(
    Type.String({ format }),
    (value) => {
      const year = new Date(value).getUTCFullYear();
      return year >= MIN_YEAR && year <= MAX_YEAR;
    },
    () => `must be a valid ${format} in the years ${MIN_YEAR} to ${MAX_YEAR}`,
  );
}

export const ShortText = Text(TEXT_LIMITS.short);
export const MediumText = Text(TEXT_LIMITS.medium);
export const LongText = Text(TEXT_LIMITS.long);

export const Uuid = Type.String({ format: "uuid" });
export const Timestamp = TimeString("date-time");
export const CalendarDate = TimeString("date");
export const Sha256 = Type.String({ pattern: "^[0-9a-f]{64}$" });

export const NullableString = Nullable(Type.String());

/** The fields of every record that belongs to a study. */
export const STUDY_RECORD_FIELDS = {
  id: Uuid,
  studyId: Uuid,
  lastSequence: Type.Integer({ description: "Sequence of the event that last changed the record" }),
};

/** The per-study number. It is null only on a device, while the record has not synced. */
export const RecordNumber = Nullable(Type.Integer());

/** Object options that make an unknown property a validation error. */
export const CLOSED_OBJECT = { additionalProperties: false };
