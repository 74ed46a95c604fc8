import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Notice } from "../../../components/Notice";
import { Row } from "../../../components/Row";
import { useToday } from "../../../hooks/useToday";
import { formatDateTimeInSentence } from "../../../i18n/formatDate";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { i18n } from "../../../i18n/i18n";
import { CheckpointDialog } from "./CheckpointDialog";
import { getFailureTitle } from "./describeFailure";
import { FailureList } from "./FailureList";
import { useStudyVerification, type VerificationState } from "./useStudyVerification";
import { Verdict, type VerdictProps } from "./Verdict";

/** The rest of the ring stands for the server's check, which reports no progress. */
const DEVICE_PROGRESS_SHARE = 0.9;

function getVerdict(
  { progress, result, newerEventCount }: VerificationState,
  today: string,
): VerdictProps {
  const { t } = i18n;
  if (progress) {
    const isDeviceDone = progress.done >= progress.total;
    return {
      state: "running",
      title: t("audit.verification.running"),
      message: isDeviceDone
        ? t("audit.verification.serverProgress")
        : t("audit.verification.deviceProgress", progress),
      progress: (DEVICE_PROGRESS_SHARE * progress.done) / progress.total,
    };
  }
  if (!result) {
    const title = t("audit.verification.unchecked");
    return { state: "unchecked", title, message: t("audit.verification.uncheckedHint") };
  }

  const time = formatDateTimeInSentence(result.checkedAt, today);
  const checkedAt = t("audit.verification.checkedAt", { time });
  if (result.failures.length === 1 && result.failures[0]?.code === "signer_untrusted") {
    const title = t("audit.verification.unconfirmed");
    return { state: "unconfirmed", title, message: t("audit.verification.unconfirmedHint") };
  }
  if (result.failures.length > 0) {
    const message = `${checkedAt} ${t("audit.verification.failedHint")}`;
    return { state: "failed", title: getFailureTitle(result.failures), message };
  }
  const sentences =
    newerEventCount > 0
      ? [
          t("audit.verification.prefixIntact", { sequence: result.eventCount }),
          checkedAt,
          t("audit.verification.newerEvents", { count: newerEventCount }),
        ]
      : [t("audit.verification.allIntact", { count: result.eventCount }), checkedAt];
  return {
    state: "verified",
    title: t("audit.verification.verified"),
    message: sentences.join(" "),
  };
}

export function VerificationCard({ studyId }: { studyId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const verification = useStudyVerification(studyId);
  const { result, progress, error, startVerification } = verification;
  const verdict = getVerdict(verification, today);
  const [isCheckpointOpen, setIsCheckpointOpen] = useState(false);

  return (
    <Card>
      <Verdict {...verdict} />
      {result && verdict.state === "failed" && <FailureList failures={result.failures} />}
      {error && (
        <Notice title={t("audit.verification.incomplete")} message={getErrorMessage(error)} />
      )}
      <Row isWrapping>
        <Button
          label={t(result ? "audit.verification.verifyAgain" : "audit.verification.verify")}
          icon={result ? "Refresh" : "ShieldSearch"}
          variant={result ? "tonal" : "secondary"}
          isLoading={progress !== null}
          isFlexible
          onPress={startVerification}
        />
        <IconButton
          icon="FingerScan"
          label={t("audit.checkpoint.open")}
          variant="tonal"
          onPress={() => setIsCheckpointOpen(true)}
        />
      </Row>
      {isCheckpointOpen && (
        <CheckpointDialog studyId={studyId} onClose={() => setIsCheckpointOpen(false)} />
      )}
    </Card>
  );
}
