import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import type { Option } from "./Option";
import { OptionListDialog } from "./OptionListDialog";
import { PickerField, type PickerFieldProps } from "./PickerField";

export type MultiSelectFieldProps = PickerFieldProps & {
  options: readonly Option<string>[];
  values: readonly string[];
  onChange: (values: string[]) => void;
};

export function MultiSelectField({
  options,
  values,
  onChange,
  ...fieldProps
}: MultiSelectFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);
  const valueText =
    values.length > 1
      ? t("forms.selectedCount", { count: values.length })
      : options.find((option) => option.value === values[0])?.label;

  function toggleValue(value: string): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <>
      <PickerField {...fieldProps} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionListDialog
          title={fieldProps.label}
          role="checkbox"
          options={options}
          isChecked={(value) => values.includes(value)}
          onSelect={toggleValue}
          onClose={closePicker}
          actions={
            <Button label={t("common.done")} size="large" isFlexible onPress={closePicker} />
          }
        />
      )}
    </>
  );
}
