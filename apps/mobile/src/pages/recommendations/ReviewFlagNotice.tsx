import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useOpenRecord } from "../../hooks/useOpenRecord";

export function ReviewFlagNotice({ rejection }: { rejection: Suggestion }): ReactNode {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { id, studyId, decidedByName, rejectReason } = rejection;
  return (
    <Notice
      tone="neutral"
      icon="Flag"
      title={t("recommendations.flagged.title")}
      message={t("recommendations.flagged.message", {
        name: decidedByName ?? "",
        reason: rejectReason ?? "",
      })}
      action={{
        label: t("recommendations.flagged.open"),
        onPress: () => openRecord(studyId, "Suggestions", id),
      }}
    />
  );
}
