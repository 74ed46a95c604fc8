import buildSerializer, { type Schema } from "fast-json-stringify";
import type { FastifySerializerCompiler } from "fastify";

type SchemaNode = { type?: unknown; anyOf?: SchemaNode[] };

/**
 * A `JSON.stringify` replacer that rewrites `anyOf: [T, null]` as a nullable T. For `anyOf`,
 * fast-json-stringify runs a full validator on each value to choose the variant.
 */
function flattenNullable(_key: string, node: SchemaNode | null): unknown {
  const [variant, nullVariant, ...otherVariants] = node?.anyOf ?? [];
  const isNullable = nullVariant?.type === "null" && otherVariants.length === 0;
  return isNullable && !variant?.anyOf ? { ...variant, nullable: true } : node;
}

/** Strips each response to its schema. The serialiser is compiled on first use. */
export const compileResponseSerializer: FastifySerializerCompiler<Schema> = ({ schema }) => {
  let serialize: ((data: unknown) => string) | undefined;
  return (data) => {
    serialize ??= buildSerializer(JSON.parse(JSON.stringify(schema, flattenNullable)) as Schema);
    return serialize(data);
  };
};
