import type { ReactNode } from "react";
import type { Option } from "./Option";
import { OptionListDialog } from "./OptionListDialog";

export type SingleChoiceProps<Value> = {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
  /** Adds a first row that selects null. */
  clearLabel?: string;
  /** Offers the typed text as a new value. */
  onCreate?: (text: string) => void;
};

type OptionPickerProps<Value> = SingleChoiceProps<Value> & { title: string; onClose: () => void };

export function OptionPicker<Value extends string>({
  title,
  options,
  value,
  onChange,
  clearLabel,
  onCreate,
  onClose,
}: OptionPickerProps<Value>): ReactNode {
  return (
    <OptionListDialog<Value | null>
      title={title}
      role="radio"
      options={
        clearLabel === undefined ? options : [{ value: null, label: clearLabel }, ...options]
      }
      isChecked={(optionValue) => optionValue === value}
      onSelect={(optionValue) => {
        onClose();
        onChange(optionValue);
      }}
      onCreate={
        onCreate &&
        ((text) => {
          onClose();
          onCreate(text);
        })
      }
      onClose={onClose}
    />
  );
}
