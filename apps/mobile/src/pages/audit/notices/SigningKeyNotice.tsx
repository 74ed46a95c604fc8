import { parseVerifierKey } from "@hazroom/audit-log/keys";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { showErrorToast } from "../../../components/toast";
import { useSigningKeys } from "../../../hooks/useIntegrity";
import { nobleCrypto } from "../../../services/auditCrypto";

type SigningKeyNoticeProps = { verifierKey: string; isDeclined?: boolean };

/** Asks whether to pin a key. A notice rather than a prompt, so that it never stops a meeting. */
export function SigningKeyNotice({ verifierKey, isDeclined }: SigningKeyNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { pinKey, declineKey } = useSigningKeys();
  const [isOpen, setIsOpen] = useState(false);

  function submitDecision(decideKey: (key: string) => Promise<void>): void {
    setIsOpen(false);
    decideKey(verifierKey).catch(showErrorToast);
  }

  return (
    <>
      <Notice
        icon="Key"
        title={isDeclined ? undefined : t("audit.key.title")}
        message={t(isDeclined ? "audit.key.declined" : "audit.key.message")}
        action={{ label: t("audit.review"), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Dialog
          icon="Key"
          title={t("audit.key.dialogTitle")}
          subtitle={t("audit.key.explanation")}
          onClose={() => setIsOpen(false)}
          actions={
            <>
              <Button
                label={t("audit.key.decline")}
                variant="outlined"
                size="large"
                isFlexible
                onPress={() => submitDecision(declineKey)}
              />
              <Button
                label={t("audit.key.trust")}
                size="large"
                isFlexible
                onPress={() => submitDecision(pinKey)}
              />
            </>
          }
        >
          <Card variant="inset" gap={4}>
            <Text variant="label" align="center">
              {t("audit.key.fingerprint")}
            </Text>
            <Text variant="titleLarge" align="center" selectable>
              {parseVerifierKey(verifierKey, nobleCrypto).fingerprint}
            </Text>
          </Card>
        </Dialog>
      )}
    </>
  );
}
