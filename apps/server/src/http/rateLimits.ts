import rateLimit from "@fastify/rate-limit";
import { DomainError } from "@hazroom/domain/errors";
import type { FastifyRequest } from "fastify";
import type { ApiServer } from "./apiServer";

const WINDOW_MS = 60_000;
const MAX_TRACKED_KEYS = 50_000;
/** A meeting room shares one IP address, so its sign-in allowance is generous. */
const AUTH_SHARE_OF_LIMIT = 0.1;

type RateLimiter = (request: FastifyRequest) => Promise<void>;

function getCredentialId({ principal }: FastifyRequest): string {
  return (principal?.type === "user" ? principal.tokenId : principal?.id) ?? "";
}

/** Each limiter counts in this process's memory and throws `rate_limited` over its limit. */
export async function createRateLimiters(
  server: ApiServer,
  limitPerMinute: number,
): Promise<{ limitByCredential: RateLimiter; limitByAddress: RateLimiter }> {
  await server.register(rateLimit, {
    global: false,
    timeWindow: WINDOW_MS,
    cache: MAX_TRACKED_KEYS,
  });

  function createLimiter(options: Parameters<ApiServer["createRateLimit"]>[0]): RateLimiter {
    const countRequest = server.createRateLimit(options);
    return async (request) => {
      const usage = await countRequest(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      throw new DomainError("rate_limited", `more than ${usage.max} requests in one minute`, {
        retryAfterSeconds: usage.ttlInSeconds,
      });
    };
  }

  return {
    limitByCredential: createLimiter({ max: limitPerMinute, keyGenerator: getCredentialId }),
    limitByAddress: createLimiter({ max: Math.ceil(limitPerMinute * AUTH_SHARE_OF_LIMIT) }),
  };
}
