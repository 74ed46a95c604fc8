import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "./StatusBadge";

export function PendingSyncBadge(): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t("common.pendingSync")} tone="info" icon="Clock" />;
}
