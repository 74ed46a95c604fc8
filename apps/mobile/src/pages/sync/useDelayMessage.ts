import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { useAppSelector } from "../../redux/hooks";

/** Why items are waiting although the server is reachable, or null if they are being sent. */
export function useDelayMessage(): string | null {
  const { t } = useTranslation();
  const code = useAppSelector(
    ({ outbox }) => outbox.delayCauseByKind.mutation ?? outbox.delayCauseByKind.photo,
  );
  if (code === null) return null;
  if (code === "audit_log_corrupt") return getErrorMessage({ code });
  const isBusy = code === "rate_limited" || code === "unavailable";
  return t(isBusy ? "sync.delay.busy" : "sync.delay.failing");
}
