import { useFormikContext, type FormikValues } from "formik";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { ChipGroup } from "../ChipGroup";
import { DateField, type DateFieldProps } from "../DateField";
import { Field } from "../Field";
import { MultiSelectField, type MultiSelectFieldProps } from "../MultiSelectField";
import { NodeField, type NodeFieldProps } from "../NodeField";
import { RadioGroup, type RadioGroupProps } from "../RadioGroup";
import { SegmentedControl, type SegmentedControlProps } from "../SegmentedControl";
import { SelectField, type SelectFieldProps } from "../SelectField";
import { Switch, type SwitchProps } from "../Switch";
import { TextField, type TextFieldProps } from "../TextField";

/** A control's props, with the Formik field `name` in place of its value, handler and error. */
type BoundProps<Props> = Omit<Props, "value" | "values" | "onChange" | "onChangeText" | "error"> & {
  name: string;
};

type FieldBinding<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
};

/** Errors appear after the first submission, and then follow each keystroke. */
function useFieldBinding<Value>(name: string): FieldBinding<Value> {
  const { getFieldMeta, setFieldValue, submitCount } = useFormikContext();
  const { value, error } = getFieldMeta<Value>(name);
  return {
    value,
    onChange: (nextValue) => void setFieldValue(name, nextValue),
    error: submitCount > 0 ? error : undefined,
  };
}

export function FormTextField({
  name,
  submitsOnEnter,
  ...props
}: BoundProps<TextFieldProps> & { submitsOnEnter?: boolean }): ReactNode {
  const { value, onChange, error } = useFieldBinding<string>(name);
  const { values, errors, isSubmitting, submitCount, submitForm } =
    useFormikContext<FormikValues>();
  const inputRef = useRef<TextInput>(null);

  // Focus brings the first invalid field into view after a refused submission.
  const focusIfFirstInvalid = useEffectEvent(() => {
    if (error && Object.keys(values).find((key) => errors[key]) === name) inputRef.current?.focus();
  });
  useEffect(() => {
    if (!isSubmitting) focusIfFirstInvalid();
  }, [isSubmitting, submitCount]);

  return (
    <TextField
      ref={inputRef}
      {...(submitsOnEnter && { enterKeyHint: "go", onSubmitEditing: () => void submitForm() })}
      {...props}
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

export function FormSelectField<Value extends string>({
  name,
  ...props
}: BoundProps<SelectFieldProps<Value>>): ReactNode {
  return <SelectField {...props} {...useFieldBinding<Value | null>(name)} />;
}

export function FormMultiSelectField({
  name,
  ...props
}: BoundProps<MultiSelectFieldProps>): ReactNode {
  const { value, ...binding } = useFieldBinding<string[]>(name);
  return <MultiSelectField {...props} {...binding} values={value} />;
}

export function FormNodeField({ name, ...props }: BoundProps<NodeFieldProps>): ReactNode {
  return <NodeField {...props} {...useFieldBinding<string | null>(name)} />;
}

export function FormDateField({ name, ...props }: BoundProps<DateFieldProps>): ReactNode {
  return <DateField {...props} {...useFieldBinding<string | null>(name)} />;
}

export function FormSwitch({ name, ...props }: BoundProps<SwitchProps>): ReactNode {
  return <Switch {...props} {...useFieldBinding<boolean>(name)} />;
}

export function FormRadioGroup<Value>({
  name,
  ...props
}: BoundProps<RadioGroupProps<Value>>): ReactNode {
  return <RadioGroup {...props} {...useFieldBinding<Value>(name)} />;
}

export function FormChipGroup<Value>({
  name,
  ...props
}: BoundProps<RadioGroupProps<Value>>): ReactNode {
  return <ChipGroup {...props} {...useFieldBinding<Value>(name)} />;
}

export function FormSegmentedControl<Value>({
  name,
  ...props
}: BoundProps<SegmentedControlProps<Value>>): ReactNode {
  const { error, ...binding } = useFieldBinding<Value>(name);
  return (
    <Field label={props.label} error={error}>
      <SegmentedControl variant="inset" {...props} {...binding} />
    </Field>
  );
}
