import type { TabChannel } from "../../domain/TabChannel";

/** A native app is the only user of its storage, so it has nobody to notify. */
export function createNativeTabChannel(): TabChannel {
  return { publish: () => undefined, subscribe: () => () => undefined };
}
