import moment from "moment";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** A timer does not run while the device sleeps, and does not follow a change of clock or zone. */
const MAX_REFRESH_DELAY_MS = 60_000;

function getToday(): string {
  return moment().format(moment.HTML5_FMT.DATE);
}

/** The device's calendar date, refreshed at local midnight and on return to the foreground. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshToday(): void {
      clearTimeout(timer);
      setToday(getToday());
      const midnightDelayMs = moment().add(1, "day").startOf("day").diff(moment());
      timer = setTimeout(refreshToday, Math.min(midnightDelayMs, MAX_REFRESH_DELAY_MS));
    }

    refreshToday();
    const subscription = AppState.addEventListener("change", refreshToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
