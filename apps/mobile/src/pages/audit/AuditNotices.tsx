import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Notice";
import type { RetainedCopy } from "../../domain/integrity";
import { useRetainedCopies, useSigningKeys, useStudyCheckpoint } from "../../hooks/useIntegrity";
import { useWorkspace } from "../../hooks/useWorkspace";
import { RetainedCopyDialog } from "./notices/RetainedCopyDialog";
import { SigningKeyNotice } from "./notices/SigningKeyNotice";

function RetainedCopyNotice({ copy }: { copy: RetainedCopy }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="error"
        title={t(`audit.copy.${copy.kind}Title`)}
        message={t(`audit.copy.${copy.kind}Message`, { title: copy.studyTitle })}
        action={{ label: t("audit.review"), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <RetainedCopyDialog copy={copy} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/**
 * The most serious finding of the per-sync checks, for one study or the whole workspace. A restore
 * can affect every study at once, so findings are shown one at a time.
 */
export const AuditNotices = memo(function AuditNotices({
  studyId,
}: {
  studyId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const [newKey] = useSigningKeys().newKeys;
  const checkpoint = useStudyCheckpoint(studyId ?? "");
  const copy = useRetainedCopies(useWorkspace().workspace.id).find(
    (candidate) => !candidate.isAcknowledged && (!studyId || candidate.studyId === studyId),
  );

  if (copy) return <RetainedCopyNotice key={copy.id} copy={copy} />;
  if (checkpoint?.status === "signature_invalid") {
    return (
      <Notice
        tone="error"
        title={t("audit.key.invalidTitle")}
        message={t("audit.key.invalidMessage")}
      />
    );
  }
  return newKey !== undefined && <SigningKeyNotice key={newKey} verifierKey={newKey} />;
});
