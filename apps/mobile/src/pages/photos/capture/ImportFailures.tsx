import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import { FAILURE_REASONS, type ImportFailure } from "./photoDrafts";

type FailureProps = { failures: readonly ImportFailure[] };

/** Names every file, with one paragraph for each reason. */
function useFailureText(failures: FailureProps["failures"]): { title: string; message: string } {
  const { t } = useTranslation();
  const paragraphs = FAILURE_REASONS.flatMap((reason) => {
    const names = failures.flatMap((failure) =>
      failure.reason === reason ? failure.fileName : [],
    );
    return names.length > 0 ? t(`photos.failures.${reason}`, { names: names.join(", ") }) : [];
  });
  return {
    title: t("photos.failures.title", { count: failures.length }),
    message: paragraphs.join("\n"),
  };
}

export function ImportFailureNotice({ failures }: FailureProps): ReactNode {
  return <Notice tone="error" icon="GallerySlash" {...useFailureText(failures)} />;
}

export function ImportFailureDialog({
  failures,
  onClose,
}: FailureProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { title, message } = useFailureText(failures);
  return (
    <Dialog
      icon="GallerySlash"
      title={title}
      subtitle={message}
      onClose={onClose}
      actions={<Button label={t("common.close")} size="large" isFlexible onPress={onClose} />}
    />
  );
}
