import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";

/** Says why an export cannot be requested, or what it would lack. */
export function ExportNotices({ studyId }: { studyId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canExport } = useEntitlement();
  const isOnline = useIsOnline();
  const { unsyncedCount } = useOutboxCounts(studyId);

  if (!canExport) {
    const action = { label: t("plan.seePlan"), onPress: () => navigation.navigate("Plan") };
    return <Notice icon="Crown" message={t("reports.planMessage")} action={action} />;
  }
  if (!isOnline) return <Notice icon="CloudCross" message={t("reports.offlineMessage")} />;
  return (
    unsyncedCount > 0 && (
      <Notice icon="Clock" message={t("reports.unsynced", { count: unsyncedCount })} />
    )
  );
}
