import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { Provider as StoreProvider } from "react-redux";
import type { AppDependencies } from "../domain/AppDependencies";
import { DependenciesContext } from "../hooks/useDependencies";
import { SyncEngineContext } from "../hooks/useSyncEngine";
import { startSyncEngine, type SyncEngine } from "../sync/syncEngine";

type DataProviderProps = {
  dependencies: AppDependencies;
  /** Shown until the device's stored state has been read. */
  fallback?: ReactNode;
  children: ReactNode;
};

type StartResult = { engine: SyncEngine } | { error: unknown };

export function DataProvider({ dependencies, fallback, children }: DataProviderProps): ReactNode {
  const [result, setResult] = useState<StartResult | null>(null);

  useEffect(() => {
    let isMounted = true;
    const starting = startSyncEngine(dependencies).then<StartResult, StartResult>(
      (engine) => ({ engine }),
      (error: unknown) => ({ error }),
    );
    void starting.then((startResult) => isMounted && setResult(startResult));
    return () => {
      isMounted = false;
      void starting.then((startResult) => "engine" in startResult && startResult.engine.stop());
    };
  }, [dependencies]);

  if (!result) return fallback;
  if ("error" in result) throw result.error;
  const { engine } = result;
  return (
    <DependenciesContext value={dependencies}>
      <SyncEngineContext value={engine}>
        <StoreProvider store={engine.store}>
          <QueryClientProvider client={engine.queryClient}>{children}</QueryClientProvider>
        </StoreProvider>
      </SyncEngineContext>
    </DependenciesContext>
  );
}
