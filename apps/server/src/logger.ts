import { DomainError } from "@hazroom/domain/errors";
import { LogController, type FastifyReply, type FastifyRequest } from "fastify";
import pg from "pg";
import { pino, type DestinationStream, type Logger } from "pino";
import type { Settings } from "./settings";

/** Combines many lines into one system call, within 100 ms. The buffer is flushed on exit. */
const BUFFERED_OUTPUT = { sync: false, minLength: 4_096, periodicFlush: 100 };

/** Logs one line per request, without its query, which can hold a sign-in code or a signature. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true, requestIdLogLabel: "requestId" });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = {
      method: request.method,
      path: request.url.split("?")[0],
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      address: request.ip,
      actorId: request.principal?.id,
    };
    if (error) request.log.error({ ...fields, err: error }, "response failed");
    else request.log.info(fields, "request completed");
  }
}

/** Logs listed fields only: a PostgreSQL error's `detail`, for one, quotes the failing row. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack, cause, code } = error as NodeJS.ErrnoException;
  const quotesInput =
    (error instanceof pg.DatabaseError && code?.startsWith("22")) ||
    (error instanceof DomainError && code === "validation_failed") ||
    error instanceof SyntaxError;
  return {
    type: name,
    code,
    message: quotesInput ? undefined : message,
    stack: quotesInput ? stack?.replace(message, "") : stack,
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Writes one JSON object per line, to standard output unless `destination` is given. */
export function createLogger(level: Settings["logLevel"], destination?: DestinationStream): Logger {
  const options = {
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: serializeError, error: serializeError },
  };
  return pino(options, destination ?? pino.destination(BUFFERED_OUTPUT));
}
