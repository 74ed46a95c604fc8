import type { RegisterViolation } from "@hazroom/domain/register";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";

type ViolationNoticeProps = { violations: readonly RegisterViolation[]; onAddScribe: () => void };

export function ViolationNotice({ violations, onAddScribe }: ViolationNoticeProps): ReactNode {
  const { t } = useTranslation();
  const joinPhrases = (kind: "problems" | "remedies"): string =>
    violations
      .map((violation): string => t(`sessions.close.${kind}.${violation}`))
      .reduce((first, second) => t("sessions.close.conjunction", { first, second }));

  return (
    <Notice
      tone="error"
      icon="CloseCircle"
      title={t("sessions.close.violationTitle", { problems: joinPhrases("problems") })}
      message={t("sessions.close.violationMessage", { remedies: joinPhrases("remedies") })}
      action={
        violations.includes("scribe_missing")
          ? { label: t("sessions.close.addScribe"), onPress: onAddScribe }
          : undefined
      }
    />
  );
}
