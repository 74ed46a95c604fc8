import { type ErrorBody, STATUS_BY_ERROR_CODE } from "@hazroom/domain/errors";
import { ApiError } from "./ApiError";
import { isObject, parseJsonObject } from "./parseJsonObject";

/** Header names are in lower case. */
export type RawResponse = { status: number; headers: Record<string, string>; body: string };

const EMPTY_BODY_STATUSES = [202, 204];

/** A date is measured against the response's own `Date`, since the device's clock may be wrong. */
function parseRetryAfterMs({ "retry-after": value, date }: RawResponse["headers"]): number | null {
  if (!value) return null;
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1_000
    : Date.parse(value) - Date.parse(date ?? "");
  return delayMs >= 0 ? delayMs : null;
}

/** A code that this release does not know is accepted if the body has every field of ours. */
function isErrorBody(value: unknown): value is ErrorBody {
  if (!isObject(value) || typeof value.code !== "string") return false;
  return value.code in STATUS_BY_ERROR_CODE || ("message" in value && "details" in value);
}

/** Returns the JSON body of a successful response, and throws an ApiError for any other. */
export function parseResponse<Result>(
  { status, headers, body }: RawResponse,
  expectedField?: string,
): Result {
  const json = parseJsonObject(body);
  const isExpected =
    expectedField === undefined
      ? json !== null || EMPTY_BODY_STATUSES.includes(status)
      : json?.[expectedField] !== undefined;
  if (status >= 200 && status < 300 && isExpected) return (json ?? undefined) as Result;

  const retryAfterMs = parseRetryAfterMs(headers);
  if (isErrorBody(json?.error)) {
    const { code, message, details } = json.error;
    throw new ApiError(code, message, { status, details, retryAfterMs });
  }
  const message = `Response with status ${status} is not in the API's format`;
  throw new ApiError("unexpected_response", message, { status, retryAfterMs });
}
