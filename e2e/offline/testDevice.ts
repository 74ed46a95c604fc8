import { EventEmitter, setMaxListeners } from "node:events";
import { createApiClient } from "@hazroom/mobile/src/api/apiClient";
import type { PhotoUploader } from "@hazroom/mobile/src/domain/PhotoUploader";
import type { SyncDependencies } from "@hazroom/mobile/src/domain/SyncDependencies";
import type { TabChannel } from "@hazroom/mobile/src/domain/TabChannel";
import { createProcessLockManager } from "@hazroom/mobile/src/infrastructure/processLockManager";
import { createSocketRealtimeClient } from "@hazroom/mobile/src/services/realtime/socketRealtimeClient";
import { startSyncEngine } from "@hazroom/mobile/src/sync/syncEngine";
import {
  createMemoryFileStore,
  type MemoryFileStore,
} from "@hazroom/mobile/test/sync/memoryFileStore";
import { createMemoryStorage } from "@hazroom/mobile/test/sync/memoryStorage";
import { createTestDependencies } from "@hazroom/mobile/test/sync/testDependencies";
import { dropRequest, startFaultProxy } from "./faultProxy";
import { createTestApp, type TestApp } from "./testApp";

// Each of the engine's tasks listens to one abort signal, and Node warns from the eleventh.
setMaxListeners(20);

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

function createFetchUploader(fileStore: MemoryFileStore): PhotoUploader {
  return {
    async uploadFile({ url, headers, fields, filePath, signal }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.set(name, value);
      body.set(
        "file",
        new Blob([fileStore.readFile(filePath)], { type: "image/jpeg" }),
        "photo.jpg",
      );
      const response = await fetch(url, { method: "POST", headers, body, signal });
      const { status } = response;
      return { status, headers: Object.fromEntries(response.headers), body: await response.text() };
    },
  };
}

/** One run of the app's process. Once it is killed, none of its port calls starts or returns. */
function createProcess() {
  const controller = new AbortController();
  const process = {
    lockManager: createProcessLockManager(),
    signal: controller.signal,
    remainingStepCount: Infinity,
    kill: () => controller.abort(),
    guardPort,
  };

  async function takeStep(isCounted: boolean) {
    if (isCounted && (process.remainingStepCount -= 1) < 0) process.kill();
    if (process.signal.aborted) await new Promise(() => {});
  }

  /** A kill can fall before and after each of `writeMethods`. */
  function guardPort<Port extends object>(
    port: Port,
    writeMethods: string[],
    readMethods: string[] = [],
  ): Port {
    const guardedMethods = [...writeMethods, ...readMethods].map((name) => [
      name,
      async (...parameters: unknown[]) => {
        const isCounted = writeMethods.includes(name);
        await takeStep(isCounted);
        return Reflect.get(port, name)(...parameters).finally(() => takeStep(isCounted));
      },
    ]);
    return { ...port, ...Object.fromEntries(guardedMethods) };
  }

  return process;
}

/** A tablet that runs the real sync engine in this process, behind a fault proxy of its own. */
export async function createTestDevice(serverUrl: string) {
  const proxy = await startFaultProxy(serverUrl);
  const events = new EventEmitter().setMaxListeners(0);
  let process = createProcess();
  let isConnected = true;

  function subscribe(eventName: string, listener: (...values: never[]) => void) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  function createTabChannel(): TabChannel {
    const tab = Symbol();
    return {
      publish: (topic) => void events.emit("tab", topic, tab),
      subscribe: (listener) =>
        subscribe("tab", (topic, sender) => sender !== tab && listener(topic)),
    };
  }

  const device = {
    proxy,
    storage: createMemoryStorage(),
    fileStore: createMemoryFileStore(),
    reportedErrors: [] as unknown[],
    clockOffsetMs: 0,

    /** Starts the app, or another tab of it if it is running. */
    async startApp(overrides: Partial<SyncDependencies> = {}): Promise<TestApp> {
      if (process.signal.aborted) process = createProcess();
      const { guardPort, lockManager, signal } = process;
      const engine = await startSyncEngine(
        createTestDependencies({
          apiClient: guardPort(createApiClient(proxy.url), ["post"], ["get"]),
          storage: guardPort(device.storage, ["setItems", "removeItems"], ["getItems", "getKeys"]),
          fileStore: guardPort(device.fileStore, ["writeFile", "moveFile", "deleteFile"]),
          photoUploader: guardPort(createFetchUploader(device.fileStore), ["uploadFile"]),
          realtimeClient: createSocketRealtimeClient(proxy.url),
          lockManager,
          tabChannel: createTabChannel(),
          networkMonitor: {
            getIsConnected: async () => isConnected,
            subscribe: (listener) => subscribe("link", listener),
          },
          foregroundMonitor: { subscribe: (listener) => subscribe("foreground", listener) },
          getTime: () => Date.now() + device.clockOffsetMs,
          reportError: (error) => signal.aborted || device.reportedErrors.push(error),
          ...overrides,
        }),
      );
      signal.addEventListener("abort", engine.stop);
      return createTestApp(engine, signal);
    },

    killApp: () => process.kill(),
    /** Kills the app once it has started or finished `stepCount` more writes and requests. */
    scheduleKill: (stepCount: number) => void (process.remainingStepCount = stepCount),
    emitForeground: () => void events.emit("foreground", true),

    /** Reports the state of the link, whether or not requests get through. */
    emitLinkChange(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      events.emit("link", isConnected);
    },
    disconnect() {
      proxy.intercept(dropRequest, { blocksWebSockets: true });
      device.emitLinkChange(false);
    },
    reconnect() {
      proxy.intercept();
      device.emitLinkChange(true);
    },
    close() {
      process.kill();
      proxy.close();
    },
  };
  return device;
}
