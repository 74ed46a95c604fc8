import { useState, type ChangeEvent, type CSSProperties, type ReactNode } from "react";
import type { DateInputProps } from "../../domain/DateInput";

const DATE_RANGE = { min: "1900-01-01", max: "9999-12-31" };

export function WebDateInput({
  label,
  mode,
  value,
  onChange,
  isDisabled,
  textStyle,
}: DateInputProps): ReactNode {
  // Typing a year passes through values such as 0002, which stay here until they are valid.
  const [partialValue, setPartialValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setPartialValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value || null);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={partialValue ?? value ?? ""}
      disabled={isDisabled}
      onChange={handleChange}
      onBlur={() => setPartialValue(null)}
      // The input cannot wrap, so a large font size would cut off the year.
      style={{ ...INPUT_STYLE, ...textStyle, fontSize: `min(${textStyle.fontSize}px, 7.5vw)` }}
      {...(mode === "date" && DATE_RANGE)}
    />
  );
}

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  alignSelf: "stretch",
  minWidth: 0,
  padding: 0,
  border: "none",
  outline: "none",
  background: "transparent",
};
