import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/icons";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useAppSelector } from "../../redux/hooks";
import { useLayout } from "../../theme/useLayout";
import { getConflictingRecord } from "./listResolutions";
import { useDelayMessage } from "./useDelayMessage";

/** An ordinary save syncs within this time, and must not move the screen under the user's finger. */
const SYNCING_DELAY_MS = 4_000;

type BannerContent = {
  title: string;
  message: string;
  icon: IconName;
  tone: "info" | "error";
  isSolid?: boolean;
};

function useIsWaitingLong(isWaiting: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setHasElapsed(true), SYNCING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isWaiting]);
  return isWaiting && hasElapsed;
}

/** Null while there is nothing to say. */
export function useBannerContent(
  studyId: string | undefined,
  { waitingCount, failedCount }: { waitingCount: number; failedCount: number },
): BannerContent | null {
  const { t } = useTranslation(undefined, { keyPrefix: "sync.banner" });
  const { isCompact } = useLayout();
  const isOnline = useIsOnline();
  const delayMessage = useDelayMessage();
  const isWaitingLong = useIsWaitingLong(waitingCount > 0);
  const hasConflict = useAppSelector(({ outbox }) =>
    outbox.items.some(
      (item) => item.studyId === (studyId ?? item.studyId) && getConflictingRecord(item) !== null,
    ),
  );

  if (!isOnline) {
    const message = t(isCompact ? "offlineShortMessage" : "offlineMessage");
    return { title: t("offlineTitle"), message, icon: "CloudCross", tone: "info", isSolid: true };
  }
  if (failedCount > 0) {
    const kind = hasConflict ? "conflict" : "failed";
    return {
      title: t(`${kind}Title`),
      message: t(`${kind}Message`),
      icon: "Danger",
      tone: "error",
    };
  }
  if (!isWaitingLong) return null;
  const message = delayMessage ?? t("syncingMessage");
  return { title: t("syncingTitle"), message, icon: "CloudChange", tone: "info" };
}
