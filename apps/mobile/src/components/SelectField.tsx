import { useState, type ReactNode } from "react";
import { OptionPicker, type SingleChoiceProps } from "./OptionPicker";
import { PickerField, type PickerFieldProps } from "./PickerField";

export type SelectFieldProps<Value> = PickerFieldProps & SingleChoiceProps<Value>;

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  clearLabel,
  onCreate,
  placeholder = clearLabel,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        placeholder={placeholder}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          clearLabel={clearLabel}
          onCreate={onCreate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
