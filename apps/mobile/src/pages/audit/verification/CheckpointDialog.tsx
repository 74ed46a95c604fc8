import { AuditLogError } from "@hazroom/audit-log/errors";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/Dialog";
import { Hint } from "../../../components/Hint";
import { useSigningKeys, useStudyCheckpoint } from "../../../hooks/useIntegrity";
import { CopyableValue } from "../../../components/CopyableValue";
import { openWithPinnedKeys } from "../events/verifyEvent";
import { SigningKeyNotice } from "../notices/SigningKeyNotice";
import { Fingerprints } from "./Fingerprints";

type CheckpointDialogProps = { studyId: string; onClose: () => void };

export function CheckpointDialog({ studyId, onClose }: CheckpointDialogProps): ReactNode {
  const { t } = useTranslation();
  const { pinnedKeys, declinedKeys } = useSigningKeys();
  const signedNote = useStudyCheckpoint(studyId)?.verifiedCheckpoint ?? "";
  const checkpoint = useMemo(
    () => openWithPinnedKeys(signedNote, { kind: "study", id: studyId }, pinnedKeys),
    [signedNote, studyId, pinnedKeys],
  );

  return (
    <Dialog
      title={t("audit.checkpoint.title")}
      subtitle={t("audit.checkpoint.explanation")}
      onClose={onClose}
    >
      {declinedKeys.map((key) => (
        <SigningKeyNotice key={key} verifierKey={key} isDeclined />
      ))}
      {checkpoint instanceof AuditLogError ? (
        <Hint message={t("audit.checkpoint.missing")} />
      ) : (
        <>
          <Fingerprints checkpoint={checkpoint} />
          <CopyableValue label={t("audit.checkpoint.checkpointText")} value={signedNote} />
          <CopyableValue
            label={t("audit.checkpoint.keyText")}
            value={checkpoint.verifierKey.text}
          />
        </>
      )}
    </Dialog>
  );
}
