import { getToday } from "../i18n/formatDate";
import { useClockValue } from "./useClockValue";

/** The device's calendar date, refreshed at local midnight and on return to the foreground. */
export function useToday(): string {
  return useClockValue(getToday);
}
