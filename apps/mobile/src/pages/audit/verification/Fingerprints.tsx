import { getCheckpointFingerprint, type SignedCheckpoint } from "@hazroom/audit-log/checkpoint";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LabeledValue } from "../../../components/LabeledValue";

export function Fingerprints({ checkpoint }: { checkpoint: SignedCheckpoint }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <LabeledValue
        label={t("audit.checkpoint.record", { count: checkpoint.treeSize })}
        value={getCheckpointFingerprint(checkpoint)}
      />
      <LabeledValue label={t("audit.checkpoint.key")} value={checkpoint.verifierKey.fingerprint} />
    </>
  );
}
