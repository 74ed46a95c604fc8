import { createValidationError, type ValidationIssue } from "@hazroom/domain/errors";
import { TRIM_KEYWORD } from "@hazroom/domain/schemas/primitives";
import type { FastifySchemaCompiler } from "fastify";
import Type, { type Static, type TSchema } from "typebox";
import { Compile, type Validator } from "typebox/compile";
import type { TLocalizedValidationError } from "typebox/error";
import { Convert } from "typebox/value";

const MAX_REPORTED_ISSUES = 20;
const MAX_ISSUE_PATH_LENGTH = 200;

const validators = new WeakMap<TSchema, Validator>();

/** Compiles on first use, so that start-up does not pay for routes that are never called. */
function getValidator(schema: TSchema): Validator {
  let validator = validators.get(schema);
  if (!validator) {
    validator = Compile(schema);
    validators.set(schema, validator);
  }
  return validator;
}

function normalizeString(schema: TSchema, value: string): string {
  if (TRIM_KEYWORD in schema) return value.trim();
  if (!("format" in schema)) return value;
  if (schema.format === "uuid") return value.toLowerCase();
  return schema.format === "date-time" ? new Date(value).toISOString() : value;
}

/**
 * Returns a valid `value` in the form that PostgreSQL gives back, so that a logged record always
 * equals its stored row.
 */
function normalizeValue(schema: TSchema, value: unknown): unknown {
  if (value === null || (typeof value !== "string" && typeof value !== "object")) return value;
  if (Type.IsUnion(schema)) {
    const variant = schema.anyOf.find((candidate) => getValidator(candidate).Check(value));
    return variant ? normalizeValue(variant, value) : value;
  }
  if (typeof value === "string") return normalizeString(schema, value);
  if (Type.IsArray(schema)) {
    return (value as unknown[]).map((item) => normalizeValue(schema.items, item));
  }
  if (!Type.IsObject(schema)) return value;
  const object: Record<string, unknown> = { ...value };
  for (const [key, property] of Object.entries(schema.properties)) {
    if (key in object) object[key] = normalizeValue(property, object[key]);
  }
  return object;
}

function convertError(error: TLocalizedValidationError): ValidationIssue[] {
  const segments = error.instancePath.split("/").slice(1);
  const createIssue = (message: string, ...keys: string[]): ValidationIssue => ({
    path: [...segments, ...keys].join(".").slice(0, MAX_ISSUE_PATH_LENGTH),
    message,
  });
  switch (error.keyword) {
    case "required":
      return error.params.requiredProperties.map((key) => createIssue("is required", key));
    case "additionalProperties":
      return error.params.additionalProperties
        .slice(0, MAX_REPORTED_ISSUES)
        .map((key) => createIssue("is not allowed", key));
    case "boolean":
      return [createIssue("is not allowed")];
    default:
      return [createIssue(error.message)];
  }
}

/** Keeps the first issue of each path: a nullable field also reports that it is not null. */
function listIssues(validator: Validator, value: unknown): ValidationIssue[] {
  return validator
    .Errors(value)
    .flatMap(convertError)
    .filter((issue, index, all) => all.findIndex(({ path }) => path === issue.path) === index)
    .slice(0, MAX_REPORTED_ISSUES);
}

/** TypeBox checks an array's length only after all of its items, however many there are. */
function assertArrayLengths(schema: TSchema, value: unknown, path: string[]): void {
  if (Array.isArray(value)) {
    const { maxItems = Infinity } = schema as { maxItems?: number };
    if (value.length <= maxItems) return;
    const message = `must not have more than ${maxItems} items`;
    throw createValidationError({ path: path.join("."), message });
  }
  if (typeof value !== "object" || value === null || !Type.IsObject(schema)) return;
  for (const [key, property] of Object.entries(schema.properties)) {
    assertArrayLengths(property, (value as Record<string, unknown>)[key], [...path, key]);
  }
}

/** Validates and normalises `value`, or throws `validation_failed`. */
export function parseInput<Schema extends TSchema>(schema: Schema, value: unknown): Static<Schema> {
  assertArrayLengths(schema, value, []);
  const validator = getValidator(schema);
  if (!validator.Check(value)) throw createValidationError(...listIssues(validator, value));
  return normalizeValue(schema, value) as Static<Schema>;
}

/** Coerces query strings and path parameters. A body is never coerced: `null` must not become 0. */
export const compileRequestValidator: FastifySchemaCompiler<TSchema> =
  ({ schema, httpPart }) =>
  (value: unknown) => {
    try {
      return { value: parseInput(schema, httpPart === "body" ? value : Convert(schema, value)) };
    } catch (error) {
      return { error: error as Error };
    }
  };
