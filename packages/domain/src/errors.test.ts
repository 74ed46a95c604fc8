import { expect, it } from "vitest";
import { STATUS_BY_ERROR_CODE } from "./errors";

it.each([
  [400, "validation_failed"],
  [401, "invalid_credentials invalid_code unauthenticated"],
  [403, "forbidden engineer_required study_limit_reached plan_required"],
  [404, "not_found"],
  [409, "already_decided already_superseded id_conflict study_changed study_archived last_admin"],
  [413, "payload_too_large"],
  [415, "unsupported_media_type"],
  [422, "invalid_image checksum_mismatch invalid_import"],
  [429, "rate_limited"],
  [503, "unavailable audit_log_corrupt"],
])("keeps the published status %i of %s", (status, codes) => {
  expect(STATUS_BY_ERROR_CODE).toMatchObject(
    Object.fromEntries(codes.split(" ").map((code) => [code, status])),
  );
});
