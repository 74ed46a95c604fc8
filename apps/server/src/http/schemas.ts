import { STATUS_BY_ERROR_CODE } from "@hazroom/domain/errors";
import { Nullable, Uuid } from "@hazroom/domain/schemas/primitives";
import Type from "typebox";

export const IdParams = Type.Object({ id: Uuid });

export const NoContent = Type.Unsafe<void>({ type: "null", description: "No content" });

/** A Buffer or a stream, which Fastify sends without serialising it. */
export const BinaryContent = Type.Unsafe<unknown>({ type: "string", format: "binary" });

export const ErrorBodySchema = Type.Object({
  code: Type.String({ enum: Object.keys(STATUS_BY_ERROR_CODE) }),
  message: Type.String({ description: "For developers; choose users' wording from `code`" }),
  details: Nullable(
    Type.Unsafe<Record<string, unknown>>({ type: "object", additionalProperties: true }),
  ),
});

export const ErrorResponse = Type.Object({ error: ErrorBodySchema }, { description: "Error" });
