import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { ChipGroup } from "./ChipGroup";
import { FormTextField } from "./form/fields";
import { FormSheet } from "./form/FormSheet";
import { createTextSchema } from "./form/validation";

type ReasonDialogProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  draftKey: string | null;
  label?: string;
  placeholder?: string;
  requiredMessage?: string;
  /** Common reasons, each of which fills the field in one tap. */
  presets?: readonly string[];
  isDestructive?: boolean;
  children?: ReactNode;
  onConfirm: (reason: string) => unknown;
  onClose: () => void;
};

export function ReasonDialog({
  message,
  confirmLabel,
  label,
  placeholder,
  requiredMessage,
  presets,
  isDestructive,
  children,
  onConfirm,
  ...sheetProps
}: ReasonDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...sheetProps}
      subtitle={message}
      submitLabel={confirmLabel}
      submitVariant={isDestructive ? "danger" : "secondary"}
      initialValues={{ reason: "" }}
      validationSchema={object({
        reason: createTextSchema(TEXT_LIMITS.medium, requiredMessage ?? t("forms.reasonRequired")),
      })}
      onSubmit={({ reason }) => onConfirm(reason)}
    >
      {({ values, setValues }) => (
        <>
          {children}
          {presets && (
            <ChipGroup
              label={t("forms.commonChoices")}
              isLabelHidden
              options={presets.map((preset) => ({ value: preset, label: preset }))}
              value={values.reason}
              onChange={(reason) => void setValues({ reason })}
            />
          )}
          <FormTextField
            name="reason"
            label={label ?? t("common.reason")}
            placeholder={placeholder}
            isMultiline
            autoFocus={!presets}
          />
        </>
      )}
    </FormSheet>
  );
}
