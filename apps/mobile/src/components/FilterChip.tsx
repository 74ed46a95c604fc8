import { useState, type ReactNode } from "react";
import { Chip } from "./Chip";
import type { IconName } from "./icons";
import { OptionPicker, type SingleChoiceProps } from "./OptionPicker";

type FilterChipProps<Value> = Pick<SingleChoiceProps<Value>, "options" | "value" | "onChange"> & {
  label: string;
  /** The text for a null `value`, which means no filter. */
  allLabel: string;
  icon?: IconName;
  variant?: "inset" | "surface";
};

export function FilterChip<Value extends string>({
  label,
  allLabel,
  icon,
  variant = "surface",
  ...choiceProps
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = choiceProps;
  const valueText = options.find((option) => option.value === value)?.label ?? value ?? allLabel;

  return (
    <>
      <Chip
        label={valueText}
        accessibilityLabel={`${label}: ${valueText}`}
        icon={icon}
        trailingIcon="ArrowDown2"
        variant={variant}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          {...choiceProps}
          title={label}
          clearLabel={allLabel}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
