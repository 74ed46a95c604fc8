import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "../../../components/ErrorState";
import { LoadingState } from "../../../components/LoadingState";
import { Notice } from "../../../components/Notice";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import type { LogReference } from "../../../services/audit";
import type { EventContext } from "../events/EventContext";
import { STUDY_EVENT_KINDS, WORKSPACE_EVENT_KINDS } from "../events/eventKinds";
import { useAuditSummary, useEventPages, useRecentEvents } from "../events/eventQueries";
import { buildEventQuery, EMPTY_FILTER, filterEvents } from "./eventFilter";
import { Trail } from "./Trail";

type ServerTrailProps = { context: EventContext & { log: LogReference }; overview?: ReactNode };

const SEARCH_DEBOUNCE_MS = 300;

/**
 * A log on the server. The recent events on the device answer a filter at once, and offline; the
 * server's answer over the whole log then replaces theirs.
 */
export function ServerTrail({ context, overview }: ServerTrailProps): ReactNode {
  const { t } = useTranslation();
  const { log } = context;
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [debouncedSearch, setDebouncedSearch] = useState(filter.search);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearch(filter.search), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [filter.search]);

  const summary = useAuditSummary(log);
  const recent = useRecentEvents(log);
  const recentEvents = recent.data?.events;
  const isPaged = recent.data?.hasMore === true;
  const isTyping = filter.search !== debouncedSearch;
  const pages = useEventPages(log, buildEventQuery(filter), isPaged && !isTyping);
  const pagedEvents = isPaged ? pages.data : undefined;
  const events = useMemo(
    () => pagedEvents ?? filterEvents(recentEvents ?? [], filter),
    [pagedEvents, recentEvents, filter],
  );
  const source = isPaged ? pages : recent;

  function renderStatus(): ReactNode {
    if (source.error && !recentEvents) {
      return <ErrorState error={source.error} onRetry={source.refetch} isPlain />;
    }
    if (source.error) {
      return (
        <Notice
          icon="CloudCross"
          title={getErrorMessage(source.error)}
          message={t("audit.timeline.cachedOnly")}
          action={{ label: t("common.retry"), onPress: () => void source.refetch() }}
        />
      );
    }
    return (!source.data || pages.isFetchingNextPage) && <LoadingState />;
  }

  return (
    <Trail
      events={events}
      context={context}
      kinds={log.kind === "study" ? STUDY_EVENT_KINDS : WORKSPACE_EVENT_KINDS}
      summary={summary}
      filter={filter}
      onFilterChange={setFilter}
      overview={overview}
      status={renderStatus()}
      onEndReached={() => {
        if (pages.hasNextPage && !pages.isFetchingNextPage) void pages.fetchNextPage();
      }}
    />
  );
}
