import type { Study } from "@hazroom/domain/schemas/study";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../components/StatusBadge";

export function StudyStatusBadge({ status }: Pick<Study, "status">): ReactNode {
  const { t } = useTranslation();
  const isActive = status === "active";
  return (
    <StatusBadge
      label={t(`study.status.${status}`)}
      tone={isActive ? "info" : "neutral"}
      icon={isActive ? "RecordCircle" : "Lock"}
    />
  );
}
