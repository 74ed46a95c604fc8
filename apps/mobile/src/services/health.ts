import type { ApiClient } from "../api/apiClient";

export const HEALTH_PATH = "/health";

/** False also when a captive portal or a proxy answers in the server's place. */
export function fetchIsServerHealthy(apiClient: ApiClient): Promise<boolean> {
  return apiClient
    .get<{ service?: string; status?: string } | undefined>(HEALTH_PATH, { token: null })
    .then((health) => health?.service === "hazroom" && health.status === "ok")
    .catch(() => false);
}
