import type { TabChannel, TabTopic } from "../../domain/TabChannel";

export function createWebTabChannel(): TabChannel {
  const channel = new BroadcastChannel("hazroom");
  return {
    publish: (topic) => channel.postMessage(topic),
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<TabTopic>): void => listener(event.data);
      channel.addEventListener("message", handleMessage);
      return () => channel.removeEventListener("message", handleMessage);
    },
  };
}
