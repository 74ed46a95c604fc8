import type { ErrorCode } from "@hazroom/domain/errors";

const codes = {
  network_error: "No network. Check the connection and try again.",
  timeout: "The server took too long to answer. Try again.",
  unexpected_response:
    "The server can’t be reached. If this Wi-Fi has a sign-in page, open that first.",
  storage_full:
    "This device has no space left, so nothing was saved. Free some space and try again.",
  validation_failed: "Something you entered wasn’t accepted. Check it and try again.",
  invalid_credentials: "Wrong credentials. Check your email and password.",
  invalid_code: "That code is wrong or has expired. Check it, or ask for a new one.",
  unauthenticated: "You have been signed out. Sign in again to continue.",
  forbidden: "Your role doesn’t allow this. Ask the study chair or an admin.",
  engineer_required: "Only engineers can decide on suggestions.",
  study_limit_reached: "This workspace has used all the studies in its plan.",
  plan_required: "This needs a Professional or Team plan.",
  not_found: "This can’t be found, or you no longer have access to it.",
  already_answered: "Someone has already answered this question.",
  already_decided: "Someone has already decided this suggestion.",
  already_superseded: "This suggestion has already been raised again.",
  id_conflict: "This clashes with something already saved. Enter it again.",
  last_admin: "A workspace needs an admin. Make someone else an admin first.",
  register_changed: "The register changed after you checked it. Check it again.",
  register_invalid: "A session needs exactly one chair and at least one scribe.",
  session_closed: "This session has ended and its register is locked.",
  study_archived: "This study is archived. Restore it to make changes.",
  study_changed: "The study has changed since you looked. Check it and try again.",
  update_conflict: "Someone else changed this at the same time. Check it and try again.",
  payload_too_large: "This is too large to upload.",
  unsupported_media_type: "This kind of file can’t be used here.",
  checksum_mismatch: "The file was damaged on its way to the server. Try again.",
  invalid_image: "This image can’t be read. Choose another.",
  invalid_import: "This file can’t be imported. Check it against the template.",
  rate_limited: "Too many attempts. Wait a few minutes and try again.",
  internal_error: "The server had a problem. Try again in a moment.",
  audit_log_corrupt: "The audit trail failed a check, so changes are paused. Tell your admin.",
  unavailable: "The server is unavailable. Try again in a moment.",
} as const satisfies Record<ErrorCode | (string & {}), string>;

export const errors = {
  codes,
  unknown: "Something went wrong. Try again.",
  actionFailed: "That didn’t work",
  loadFailed: "This couldn’t be loaded",
  crashTitle: "Hazroom hit a problem",
  crashMessage: "Your saved work, and anything waiting to sync, is still on this device.",
} as const;
