import { validateRegister } from "@hazroom/domain/register";
import type { Attendance } from "@hazroom/domain/schemas/session";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../components/StatusBadge";

const SATISFIED = { tone: "info", icon: "TickCircle" } as const;
const UNSATISFIED = { tone: "neutral", icon: "InfoCircle" } as const;

/** The live state of the two rules that a register must satisfy before it can close. */
export function RegisterRuleBadges({
  attendances,
}: {
  attendances: readonly Attendance[];
}): ReactNode {
  const { t } = useTranslation();
  const violations = validateRegister(attendances);
  return (
    <>
      {violations.includes("multiple_chairs") ? (
        <StatusBadge label={t("sessions.summary.multipleChairs")} tone="error" icon="Danger" />
      ) : violations.includes("chair_missing") ? (
        <StatusBadge label={t("sessions.summary.noChair")} {...UNSATISFIED} />
      ) : (
        <StatusBadge label={t("sessions.summary.oneChair")} {...SATISFIED} />
      )}
      {violations.includes("scribe_missing") ? (
        <StatusBadge label={t("sessions.summary.noScribe")} {...UNSATISFIED} />
      ) : (
        <StatusBadge label={t("sessions.summary.hasScribe")} {...SATISFIED} />
      )}
    </>
  );
}
