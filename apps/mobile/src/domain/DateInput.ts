import type { ComponentType } from "react";

export type DateInputProps = {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time. Neither has a time zone. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The text to show where the platform's control does not format `value` itself. */
  displayText: string;
  confirmLabel: string;
  cancelLabel: string;
  isDisabled: boolean;
  textStyle: { color: string; fontFamily: string; fontSize: number };
  colors: { primary: string; surface: string; scrim: string };
};

/** The platform's own date or time picker, without a label or frame. */
export type DateInput = ComponentType<DateInputProps>;
