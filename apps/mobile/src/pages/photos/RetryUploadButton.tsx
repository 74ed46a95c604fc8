import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { showErrorToast } from "../../components/toast";
import { useOutbox } from "../../hooks/useOutbox";

export function RetryUploadButton({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation();
  const { retryItem } = useOutbox();
  return (
    <Button
      label={t("photos.state.retry")}
      icon="Refresh"
      onPress={() => void retryItem(photoId).catch(showErrorToast)}
    />
  );
}
