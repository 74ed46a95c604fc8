import type { ReactNode } from "react";
import { Chip } from "./Chip";
import { Field } from "./Field";
import type { RadioGroupProps } from "./RadioGroup";
import { Row } from "./Row";

/** A radio group drawn as wrapping chips. */
export function ChipGroup<const Value>({
  options,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: RadioGroupProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} isWrapping>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
