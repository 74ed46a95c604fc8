import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isConnectionError } from "../api/ApiError";
import { getErrorMessage } from "../i18n/getErrorMessage";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

type ErrorStateProps = {
  error: unknown;
  onRetry?: () => unknown;
  title?: string;
  isPlain?: boolean;
};

export function ErrorState({ error, onRetry, title, isPlain }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = isConnectionError(error);
  return (
    <EmptyState
      icon={isOffline ? "CloudCross" : "Danger"}
      tone={isOffline ? "info" : "error"}
      title={title ?? t("errors.loadFailed")}
      message={getErrorMessage(error)}
      isPlain={isPlain}
    >
      {onRetry && (
        <Button label={t("common.retry")} icon="RotateLeft" variant="tonal" onPress={onRetry} />
      )}
    </EmptyState>
  );
}
