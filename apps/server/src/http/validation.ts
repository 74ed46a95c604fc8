import { createValidationError, type ValidationIssue } from "@hazroom/domain/errors";
import { TRIM_KEYWORD } from "@hazroom/domain/schemas/primitives";
import type { FastifySchemaCompiler } from "fastify";
import Type, { type Static, type TObject, type TSchema } from "typebox";
import { Compile, type Validator } from "typebox/compile";
import { Convert } from "typebox/value";

const MAX_REPORTED_ISSUES = 20;
const MAX_ISSUE_PATH_LENGTH = 200;

type FieldPath = (string | number)[];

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

function isValid(schema: TSchema, value: unknown): boolean {
  return getValidator(schema).Check(value);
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
    const variant = schema.anyOf.find((candidate) => isValid(candidate, value));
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

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/**
 * Lists one issue for each invalid field. TypeBox's error report interprets the whole value, which
 * takes a second for a large one, so compiled checks find the invalid parts first.
 */
function listIssues(rootSchema: TSchema, rootValue: unknown): ValidationIssue[] {
  const issues: ValidationIssue[] = [];

  function addIssue(path: FieldPath, message: string): void {
    if (issues.length === MAX_REPORTED_ISSUES) return;
    issues.push({ path: path.join(".").slice(0, MAX_ISSUE_PATH_LENGTH), message });
  }

  function inspectFields(schema: TObject, value: Record<string, unknown>, path: FieldPath): void {
    for (const [key, property] of Object.entries(schema.properties)) {
      if (value[key] !== undefined) inspectValue(property, value[key], [...path, key]);
      else if (schema.required?.includes(key)) addIssue([...path, key], "is required");
    }
    if ((schema as { additionalProperties?: unknown }).additionalProperties !== false) return;
    const unknownKeys = Object.keys(value).filter((key) => !Object.hasOwn(schema.properties, key));
    for (const key of unknownKeys.slice(0, MAX_REPORTED_ISSUES))
      addIssue([...path, key], "is not allowed");
  }

  function inspectValue(schema: TSchema, value: unknown, path: FieldPath): void {
    const previousCount = issues.length;
    if (previousCount === MAX_REPORTED_ISSUES || isValid(schema, value)) return;

    if (Type.IsObject(schema) && isObject(value)) inspectFields(schema, value, path);
    if (Type.IsArray(schema) && Array.isArray(value)) {
      value.forEach((item, index) => inspectValue(schema.items, item, [...path, index]));
    }
    if (issues.length > previousCount) return;
    const [error] = getValidator(schema).Errors(value);
    if (error) addIssue([...path, ...error.instancePath.split("/").slice(1)], error.message);
  }

  inspectValue(rootSchema, rootValue, []);
  return issues;
}

/** TypeBox checks an array's length only after all of its items, however many there are. */
function assertArrayLengths(schema: TSchema, value: unknown, path: string[]): void {
  if (Array.isArray(value)) {
    const { maxItems = Infinity } = schema as { maxItems?: number };
    if (value.length <= maxItems) return;
    const message = `must not have more than ${maxItems} items`;
    throw createValidationError({ path: path.join("."), message });
  }
  if (!isObject(value) || !Type.IsObject(schema)) return;
  for (const [key, property] of Object.entries(schema.properties)) {
    assertArrayLengths(property, value[key], [...path, key]);
  }
}

/** Validates and normalises `value`, or throws `validation_failed`. */
export function parseInput<Schema extends TSchema>(schema: Schema, value: unknown): Static<Schema> {
  assertArrayLengths(schema, value, []);
  if (!isValid(schema, value)) throw createValidationError(...listIssues(schema, value));
  return normalizeValue(schema, value) as Static<Schema>;
}

/** A missing body counts as empty, and null as omitted in an optional field that cannot hold it. */
function omitAbsentFields(schema: TSchema, body: unknown): unknown {
  const fields = body ?? {};
  if (!Type.IsObject(schema) || !isObject(fields)) return body;
  for (const [key, property] of Object.entries(schema.properties)) {
    const isOptionalNull = fields[key] === null && !schema.required?.includes(key);
    if (isOptionalNull && !isValid(property, null)) delete fields[key];
  }
  return fields;
}

/** Coerces query strings and path parameters. A body is never coerced: `null` must not become 0. */
export const compileRequestValidator: FastifySchemaCompiler<TSchema> =
  ({ schema, httpPart }) =>
  (value: unknown) => {
    try {
      const input = httpPart === "body" ? omitAbsentFields(schema, value) : Convert(schema, value);
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  };
