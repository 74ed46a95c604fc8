import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../components/Column";
import { ErrorState } from "../../components/ErrorState";
import { LoadingState } from "../../components/LoadingState";
import { ScreenFrame } from "../../components/ScreenFrame";
import { ScrollArea } from "../../components/ScrollArea";
import { useAccount } from "../../hooks/useAccount";
import { SignOutButton } from "./SignOutButton";

/** Shown between signing in and the first response of `/me`. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = useAccount();

  return (
    <ScreenFrame>
      <ScrollArea isCentered maxWidth={420}>
        {error && !isFetching ? (
          <Column>
            <ErrorState error={error} onRetry={() => void refetch()} />
            <SignOutButton variant="text" />
          </Column>
        ) : (
          <LoadingState label={t("auth.loading")} />
        )}
      </ScrollArea>
    </ScreenFrame>
  );
}
