import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { useRetainedCopies } from "../../hooks/useIntegrity";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatDateTimeInSentence } from "../../i18n/formatDate";
import { RetainedCopyDialog } from "./notices/RetainedCopyDialog";

/** Opens the copies that the device has retained, also after their notices were dismissed. */
export function RetainedCopyRows({ studyId }: { studyId?: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const copies = useRetainedCopies(useWorkspace().workspace.id);
  const [openCopyId, setOpenCopyId] = useState<string | null>(null);
  const openCopy = copies.find(({ id }) => id === openCopyId);

  return (
    <>
      {copies
        .filter((copy) => !studyId || copy.studyId === studyId)
        .map(({ id, studyTitle, detectedAt }) => (
          <ListItem
            key={id}
            variant="plain"
            leading={<IconContainer icon="Copy" tone="neutral" />}
            title={t("audit.copy.title")}
            subtitle={t("audit.copy.keptAt", {
              title: studyTitle,
              time: formatDateTimeInSentence(detectedAt, today),
            })}
            hasChevron
            onPress={() => setOpenCopyId(id)}
          />
        ))}
      {openCopy && <RetainedCopyDialog copy={openCopy} onClose={() => setOpenCopyId(null)} />}
    </>
  );
}
