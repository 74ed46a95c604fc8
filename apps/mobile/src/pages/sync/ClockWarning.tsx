import moment from "moment";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useAppSelector } from "../../redux/hooks";

export function ClockWarning(): ReactNode {
  const { t } = useTranslation();
  const offsetMinutes = useAppSelector((state) => state.ui.clockOffsetMinutes);
  if (offsetMinutes === 0) return null;
  const duration = moment.duration(offsetMinutes, "minutes").humanize();
  return (
    <Notice
      tone="error"
      icon="Clock"
      title={t(offsetMinutes > 0 ? "sync.clock.aheadTitle" : "sync.clock.behindTitle", {
        duration,
      })}
      message={t("sync.clock.message")}
    />
  );
}
