import type { AuditEvent } from "@hazroom/audit-log/event";
import type { AuditEventQuery, AuditSummary } from "@hazroom/domain/schemas/auditEvent";
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { PERSISTED_QUERY } from "../../../api/queryClient";
import { useApiClient } from "../../../hooks/useApiClient";
import {
  type EventPage,
  fetchAuditSummary,
  fetchEvents,
  type LogReference,
} from "../../../services/audit";

const RECENT_EVENT_COUNT = 200;

function flattenPages({ pages }: InfiniteData<EventPage>): AuditEvent[] {
  return pages.flatMap((page) => page.events);
}

/** The newest events, which stay on the device for reading and searching offline. */
export function useRecentEvents(log: LogReference): UseQueryResult<EventPage> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ["recentAuditEvents", log.id],
    queryFn: () => fetchEvents(apiClient, log, { limit: RECENT_EVENT_COUNT }),
    refetchOnMount: "always",
    ...PERSISTED_QUERY,
  });
}

/** The events that match `query`, newest first, a page at a time. */
export function useEventPages(
  log: LogReference,
  query: AuditEventQuery,
  isEnabled: boolean,
): UseInfiniteQueryResult<AuditEvent[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: ["auditEvents", log.id, query],
    queryFn: ({ pageParam, signal }) =>
      fetchEvents(apiClient, log, { ...query, beforeSequence: pageParam }, signal),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ events, hasMore }) => (hasMore ? events.at(-1)?.sequence : undefined),
    select: flattenPages,
    enabled: isEnabled,
  });
}

export function useAuditSummary(log: LogReference, isEnabled = true): AuditSummary | undefined {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ["auditSummary", log.id],
    queryFn: () => fetchAuditSummary(apiClient, log),
    refetchOnMount: "always",
    enabled: isEnabled,
    ...PERSISTED_QUERY,
  }).data;
}
