import { useState } from "react";

/**
 * Returns `value`, or its last non-null value. A dialog renders once more after its user has signed
 * out or lost the workspace, because its portal unmounts later than its screen.
 */
export function useSessionValue<Value>(value: Value | null, name: string): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);

  const currentValue = value ?? lastValue;
  if (currentValue === null) throw new Error(`${name} was read outside a signed-in screen`);
  return currentValue;
}
