import type { AuditEvent } from "@hazroom/audit-log/event";
import type { VerificationFailure } from "@hazroom/audit-log/failures";
import type { SignOff } from "@hazroom/domain/schemas/audit";
import type {
  AuditCheckpoint,
  AuditCheckpointQuery,
  AuditEventQuery,
  AuditSummary,
  AuditVerification,
  SignOffRequest,
} from "@hazroom/domain/schemas/auditEvent";
import type { ApiClient } from "../api/apiClient";

export type LogReference = { kind: "study" | "workspace"; id: string };

export type EventPage = { events: AuditEvent[]; hasMore: boolean };

type Verification = Omit<AuditVerification, "failures"> & { failures: VerificationFailure[] };

function getLogPath({ kind, id }: LogReference): string {
  return `/${kind === "study" ? "studies" : "workspaces"}/${id}`;
}

export function fetchEvents(
  apiClient: ApiClient,
  log: LogReference,
  params: AuditEventQuery,
  signal?: AbortSignal,
): Promise<EventPage> {
  return apiClient.get(`${getLogPath(log)}/audit-events`, {
    params,
    signal,
    expectedField: "events",
  });
}

export function fetchAuditSummary(apiClient: ApiClient, log: LogReference): Promise<AuditSummary> {
  return apiClient.get(`${getLogPath(log)}/audit-summary`, { expectedField: "actions" });
}

export function fetchCheckpoint(
  apiClient: ApiClient,
  log: LogReference,
  params: AuditCheckpointQuery,
): Promise<AuditCheckpoint> {
  return apiClient.get(`${getLogPath(log)}/audit-checkpoint`, {
    params,
    expectedField: "checkpoint",
  });
}

export function requestVerification(
  apiClient: ApiClient,
  studyId: string,
  id: string,
): Promise<Verification> {
  return apiClient.post(
    `/studies/${studyId}/audit-verifications`,
    { id },
    { expectedField: "failures" },
  );
}

export function fetchVerification(
  apiClient: ApiClient,
  id: string,
  signal: AbortSignal,
): Promise<Verification> {
  return apiClient.get(`/audit-verifications/${id}`, { signal, expectedField: "failures" });
}

export function createSignOff(
  apiClient: ApiClient,
  studyId: string,
  request: SignOffRequest,
): Promise<SignOff> {
  return apiClient.post(`/studies/${studyId}/sign-offs`, request, { expectedField: "signedAt" });
}
