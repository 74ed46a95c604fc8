import { hasPermission } from "@hazroom/domain/permissions";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionMenu } from "../../components/ActionMenu";
import { Button } from "../../components/Button";
import { Hint } from "../../components/Hint";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { ScalePressable } from "../../components/ScalePressable";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useGoBack } from "../../components/useGoBack";
import type { StudyTabName } from "../../domain/navigation";
import { usePrincipal } from "../../hooks/usePrincipal";
import { RADIUS, TOUCH_TARGET } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { ArchiveStudyDialog } from "./ArchiveStudyDialog";
import { RestoreStudyDialog } from "./RestoreStudyDialog";
import { StudyStatusBadge } from "./StudyStatusBadge";
import { WorksheetDialog } from "./WorksheetDialog";

type StudyHeaderProps = {
  snapshot: StudySnapshot;
  /** The tab whose label replaces the title. */
  tabName: StudyTabName | null;
};

/** In a narrower window the audit trail moves into the menu, to leave room for the title. */
const MIN_WIDTH_FOR_AUDIT_BUTTON = 380;

export const StudyHeader = memo(function StudyHeader({
  snapshot,
  tabName,
}: StudyHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { isCompact, isExpanded, hasLargeText, width } = useLayout();
  const canArchive = hasPermission(usePrincipal(snapshot), "study.archive");
  const [dialog, setDialog] = useState<"worksheet" | "archive" | "restore" | null>(null);

  const { id: studyId, title, facility, nodes, status } = snapshot.study;
  const isArchived = status === "archived";
  const hasAuditButton = width >= MIN_WIDTH_FOR_AUDIT_BUTTON && !hasLargeText;
  const hasWorksheetNote = !isCompact && !hasLargeText;
  const subtitleParts = isCompact
    ? [t(`study.status.${status}`), title]
    : [facility, t("study.nodeCount", { count: nodes.length })];
  const closeDialog = (): void => setDialog(null);

  const auditAction = {
    label: t("study.menu.auditTrail"),
    icon: "ShieldTick",
    onPress: () => navigation.navigate("AuditTrail", { studyId }),
  } as const;
  const worksheetAction = {
    label: t("study.worksheet.note"),
    icon: "Monitor",
    onPress: () => setDialog("worksheet"),
  } as const;

  return (
    <>
      <ScreenHeader
        title={tabName ? t(`study.tabs.${tabName}`) : title}
        subtitle={subtitleParts.filter(Boolean).join(" · ")}
        badge={!isCompact && <StudyStatusBadge status={status} />}
        onBack={goBack}
        actions={
          <>
            {hasWorksheetNote && (
              <ScalePressable onPress={worksheetAction.onPress} style={styles.worksheetNote}>
                <Hint icon={worksheetAction.icon} message={worksheetAction.label} />
              </ScalePressable>
            )}
            {hasAuditButton &&
              (isExpanded ? (
                <Button {...auditAction} variant="surface" />
              ) : (
                <IconButton {...auditAction} />
              ))}
            <ActionMenu
              label={t("study.menu.label")}
              variant="surface"
              items={[
                {
                  label: t("study.details.title"),
                  icon: "InfoCircle",
                  onPress: () => navigation.navigate("StudyDetails", { studyId }),
                },
                !hasAuditButton && auditAction,
                {
                  label: t("study.menu.readiness"),
                  icon: "ClipboardTick",
                  onPress: () => navigation.navigate("Readiness", { studyId }),
                },
                {
                  label: t("study.menu.reports"),
                  icon: "DocumentDownload",
                  onPress: () => navigation.navigate("Reports", { studyId }),
                },
                !hasWorksheetNote && worksheetAction,
                canArchive && {
                  label: t(isArchived ? "study.restore.action" : "study.archive.action"),
                  icon: isArchived ? "RotateLeft" : "Lock",
                  onPress: () => setDialog(isArchived ? "restore" : "archive"),
                },
              ]}
            />
          </>
        }
      />
      {isArchived && (
        <Notice
          tone="strong"
          icon="Lock"
          message={t("common.archivedReadOnly")}
          action={
            canArchive
              ? { label: t("study.restore.shortAction"), onPress: () => setDialog("restore") }
              : undefined
          }
        />
      )}
      {dialog === "worksheet" && <WorksheetDialog onClose={closeDialog} />}
      {dialog === "archive" && <ArchiveStudyDialog snapshot={snapshot} onClose={closeDialog} />}
      {dialog === "restore" && <RestoreStudyDialog studyId={studyId} onClose={closeDialog} />}
    </>
  );
});

const styles = StyleSheet.create({
  worksheetNote: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
});
