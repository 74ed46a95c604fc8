import { DomainError } from "@hazroom/domain/errors";
import { expect, it } from "vitest";
import { ApiError } from "../api/ApiError";
import { getErrorMessage } from "./getErrorMessage";

it("words an error by its code, not its message", () => {
  expect(getErrorMessage(new ApiError("network_error", "ECONNREFUSED"))).toMatch(/^No network/);
  expect(getErrorMessage(new DomainError("invalid_credentials", "hash mismatch"))).toMatch(
    /^Wrong credentials/,
  );
});

it.each([null, "text", new TypeError("x is undefined"), { code: "constructor" }, { code: 22 }])(
  "uses the generic message for %j",
  (error) => {
    expect(getErrorMessage(error)).toBe("Something went wrong. Try again.");
  },
);
