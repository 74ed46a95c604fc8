import { useAppSelector } from "../redux/hooks";

/** Whether the server is reachable. False behind a captive portal, true without the internet. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => state.ui.isOnline);
}
