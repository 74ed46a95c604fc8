import { shallowEqual } from "react-redux";
import { useAppSelector } from "../redux/hooks";

type OutboxCounts = { waitingCount: number; failedCount: number; unsyncedCount: number };

/** The user's items that the server does not have, in one study or in all. */
export function useOutboxCounts(studyId?: string): OutboxCounts {
  return useAppSelector(({ outbox }) => {
    let waitingCount = 0;
    let failedCount = studyId === undefined ? outbox.quarantinedItems.length : 0;
    for (const item of outbox.items) {
      if (studyId !== undefined && item.studyId !== studyId) continue;
      if (item.status.state === "pending") waitingCount += 1;
      if (item.status.state === "rejected") failedCount += 1;
    }
    return { waitingCount, failedCount, unsyncedCount: waitingCount + failedCount };
  }, shallowEqual);
}
