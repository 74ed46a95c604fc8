import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** Returns `value` while the screen is focused, and otherwise the last value that it showed. */
export function useValueWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [shownValue, setShownValue] = useState(value);
  if (isFocused && shownValue !== value) setShownValue(value);
  return isFocused ? value : shownValue;
}
