import type { ReactNode } from "react";
import { ChoiceRow } from "./ChoiceRow";
import { Field } from "./Field";

export type CheckboxProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
  isDisabled?: boolean;
};

export function Checkbox({
  label,
  description,
  value,
  onChange,
  error,
  isDisabled,
}: CheckboxProps): ReactNode {
  return (
    <Field label={label} error={error} isLabelHidden>
      <ChoiceRow
        role="checkbox"
        option={{ label, description }}
        isChecked={value}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
      />
    </Field>
  );
}
