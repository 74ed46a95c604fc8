import type { VerificationFailure } from "@hazroom/audit-log/failures";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Column } from "../../../components/Column";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import { describeFailure } from "./describeFailure";

const MAX_INLINE_FAILURES = 3;

function renderFailure(failure: VerificationFailure, index: number): ReactNode {
  return <Notice key={index} tone="error" message={describeFailure(failure)} />;
}

export function FailureList({ failures }: { failures: readonly VerificationFailure[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (failures.length === 0) return null;

  return (
    <Column gap={8}>
      {failures.slice(0, MAX_INLINE_FAILURES).map(renderFailure)}
      {failures.length > MAX_INLINE_FAILURES && (
        <Button
          label={t("audit.verification.showFailures", { count: failures.length })}
          variant="text"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Dialog title={t("audit.verification.failuresTitle")} onClose={() => setIsOpen(false)}>
          <Column gap={8}>{failures.map(renderFailure)}</Column>
        </Dialog>
      )}
    </Column>
  );
}
