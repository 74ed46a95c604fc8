import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Column } from "../../components/Column";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { FormError } from "../../components/form/FormError";
import { IconContainer } from "../../components/IconContainer";
import type { IconName } from "../../components/icons";
import { ListItem } from "../../components/ListItem";
import { Notice } from "../../components/Notice";
import { SectionLabel } from "../../components/SectionLabel";
import { showToast } from "../../components/toast";
import type { StudyTabName } from "../../domain/navigation";
import { useApiClient } from "../../hooks/useApiClient";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";
import { useRefreshStudy } from "../../hooks/useRefreshStudy";
import { archiveStudy } from "../../services/studies";

type ArchiveStudyDialogProps = { snapshot: StudySnapshot; onClose: () => void };

type OpenWork = { tab: Exclude<StudyTabName, "Photos">; icon: IconName; count: number };

export function ArchiveStudyDialog({ snapshot, onClose }: ArchiveStudyDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const refreshStudy = useRefreshStudy();
  const openRecord = useOpenRecord();
  const studyId = snapshot.study.id;
  const { unsyncedCount } = useOutboxCounts(studyId);
  const openWork = countOpenWork(snapshot).filter(({ count }) => count > 0);

  async function confirmArchive(): Promise<void> {
    // The server would reject this device's queued changes to an archived study.
    if (unsyncedCount > 0)
      throw new FormError(t("study.archive.unsynced", { count: unsyncedCount }));
    await archiveStudy(apiClient, studyId);
    await refreshStudy(studyId);
    showToast({ title: t("study.archive.done"), icon: "Lock" });
  }

  return (
    <ConfirmDialog
      title={t("study.archive.title")}
      message={t("study.archive.message")}
      confirmLabel={t("study.archive.action")}
      confirmIcon="Lock"
      onConfirm={confirmArchive}
      onClose={onClose}
    >
      {openWork.length === 0 ? (
        <Notice tone="neutral" message={t("study.archive.nothingOpen")} />
      ) : (
        <Column gap={0}>
          <SectionLabel label={t("study.archive.stillOpen")} />
          {openWork.map(({ tab, icon, count }) => (
            <ListItem
              key={tab}
              variant="plain"
              leading={<IconContainer icon={icon} tone="info" />}
              title={t(`study.archive.${tab}`, { count })}
              hasChevron
              onPress={() => {
                onClose();
                openRecord(studyId, tab);
              }}
            />
          ))}
        </Column>
      )}
      {/* The dialog stays mounted, so it is shown again on return from the export. */}
      <Button
        label={t("study.archive.exportFirst")}
        icon="DocumentDownload"
        variant="outlined"
        onPress={() => navigation.navigate("Reports", { studyId })}
      />
    </ConfirmDialog>
  );
}

function countOpenWork({
  sessions,
  questions,
  suggestions,
  recommendations,
}: StudySnapshot): OpenWork[] {
  return [
    {
      tab: "Sessions",
      icon: "Profile2User",
      count: sessions.filter(({ state }) => state === "open").length,
    },
    {
      tab: "Parked",
      icon: "MessageQuestion",
      count: questions.filter(({ state }) => state === "open").length,
    },
    {
      tab: "Suggestions",
      icon: "Cpu",
      count: suggestions.filter(({ state }) => state === "pending").length,
    },
    {
      tab: "Recommendations",
      icon: "TaskSquare",
      count: recommendations.filter(({ status }) => status !== "closed").length,
    },
  ];
}
