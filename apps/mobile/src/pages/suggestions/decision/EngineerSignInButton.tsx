import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { CredentialsForm } from "../../auth/CredentialsForm";
import type { Decider } from "./useDecider";

export function EngineerSignInButton({
  label,
  decider,
}: {
  label: string;
  decider: Decider;
}): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label={label} variant="text" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t("suggestions.signIn.title")}
          subtitle={t("suggestions.signIn.message", { name: displayName })}
          onClose={() => setIsOpen(false)}
        >
          <CredentialsForm
            submitLabel={t("suggestions.signIn.submit")}
            onSignedIn={async ({ token }) => {
              await decider.startTemporarySession(token);
              setIsOpen(false);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
