import { useFormikContext } from "formik";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { mixed, type Schema } from "yup";
import { PickerField } from "../../components/PickerField";
import { ProgressBar } from "../../components/ProgressBar";
import { showErrorToast } from "../../components/toast";
import type { PickedDocument } from "../../domain/DocumentPicker";
import { useDependencies } from "../../hooks/useDependencies";

type DocumentFieldProps = {
  placeholder: string;
  extensions: readonly string[];
  maxByteCount: number;
  document: PickedDocument | null;
  onChange: (document: PickedDocument | null) => void;
  /** The uploaded fraction, which is shown while the form submits. */
  progress: number;
};

const BYTES_PER_MEGABYTE = 1_000_000;

/** A form's required file. It is kept outside the form's values, since a draft cannot hold it. */
export function DocumentField({
  placeholder,
  extensions,
  maxByteCount,
  document,
  onChange,
  progress,
}: DocumentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { documentPicker } = useDependencies();
  const { submitCount, isSubmitting, setStatus } = useFormikContext();
  const [isTooLarge, setIsTooLarge] = useState(false);

  async function pickDocument(): Promise<void> {
    const picked = await documentPicker.pickDocument(extensions);
    if (picked === null) return;
    setStatus(undefined);
    setIsTooLarge(picked.byteCount > maxByteCount);
    onChange(picked.byteCount > maxByteCount ? null : picked);
  }

  const missingError =
    submitCount > 0 && document === null ? t("suggestions.file.required") : undefined;
  return (
    <>
      <PickerField
        label={t("suggestions.file.label")}
        icon="DocumentUpload"
        placeholder={placeholder}
        valueText={document?.name}
        error={
          isTooLarge
            ? t("suggestions.file.tooLarge", { megabytes: maxByteCount / BYTES_PER_MEGABYTE })
            : missingError
        }
        isDisabled={isSubmitting}
        onPress={() => void pickDocument().catch(showErrorToast)}
      />
      {isSubmitting && document && (
        <ProgressBar
          progress={progress < 1 ? progress : undefined}
          accessibilityLabel={t("suggestions.file.uploading")}
        />
      )}
    </>
  );
}

/** Returns a schema entry that stops the form's submission until there is a `document`. */
export function createDocumentSchema(document: PickedDocument | null): Schema {
  return mixed().test(() => document !== null);
}
