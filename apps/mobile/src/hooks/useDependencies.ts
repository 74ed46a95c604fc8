import { createContext, useContext } from "react";
import type { AppDependencies } from "../domain/AppDependencies";

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error("useDependencies must be called inside DataProvider");
  return dependencies;
}
