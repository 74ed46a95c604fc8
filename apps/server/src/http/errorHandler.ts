import { createValidationError, DomainError, STATUS_BY_ERROR_CODE } from "@hazroom/domain/errors";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseUnavailable, isUniqueViolation } from "../database/errors";
import { discardBody } from "./requestBody";

/** Maps any failure to an API error. The message of an unexpected one is never sent to a client. */
function convertToDomainError(error: FastifyError | DomainError): DomainError {
  if (error instanceof DomainError) return error;
  if (isUniqueViolation(error)) {
    return new DomainError("id_conflict", "an id in the request belongs to another record");
  }
  if (error.statusCode === 413) return new DomainError("payload_too_large", error.message);
  if (error.statusCode === 415) return new DomainError("unsupported_media_type", error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return createValidationError({ path: "", message: error.message });
  }
  if (isDatabaseUnavailable(error)) {
    return new DomainError("unavailable", "a service that the server depends on is unavailable");
  }
  return new DomainError("internal_error", "unexpected error; X-Request-Id locates it in the log");
}

export function handleError(
  error: FastifyError | DomainError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const domainError = convertToDomainError(error);
  const status = STATUS_BY_ERROR_CODE[domainError.code];
  if (status >= 500) request.log.error({ err: error }, "request failed");

  const retryAfterSeconds = domainError.details?.retryAfterSeconds;
  if (typeof retryAfterSeconds === "number") reply.header("retry-after", retryAfterSeconds);
  discardBody(request.raw);
  // Fastify asks to close the connection when it refuses a body.
  if (reply.hasHeader("connection")) reply.removeHeader("connection");
  // A file route may have set its own headers before it failed.
  reply
    .code(status)
    .removeHeader("content-disposition")
    .removeHeader("etag")
    .header("cache-control", "no-store")
    .type("application/json")
    .send({ error: domainError.toBody() });
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): void {
  handleError(new DomainError("not_found", "no route has this method and path"), request, reply);
}
