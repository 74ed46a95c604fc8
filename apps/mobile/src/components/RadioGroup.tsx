import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { ChoiceRow } from "./ChoiceRow";
import { Divider } from "./Divider";
import { Field, type FieldProps } from "./Field";
import type { Option } from "./Option";

export type RadioGroupProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function RadioGroup<const Value>({
  options,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: RadioGroupProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option, index) => (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <ChoiceRow
              role="radio"
              option={option}
              isChecked={option.value === value}
              isDisabled={isDisabled}
              onPress={() => onChange(option.value)}
            />
          </Fragment>
        ))}
      </View>
    </Field>
  );
}
