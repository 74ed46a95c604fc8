import type { ApiClient } from "../api/apiClient";
import { useDependencies } from "./useDependencies";

export function useApiClient(): ApiClient {
  return useDependencies().apiClient;
}
