import type { Export, ExportFormat } from "@hazroom/domain/schemas/export";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { showErrorToast, showToast } from "../../components/toast";
import { useDependencies } from "../../hooks/useDependencies";
import { i18n } from "../../i18n/i18n";
import { fetchExport, fetchExports, requestExport } from "../../services/exports";

const POLL_INTERVAL_MS = 1_500;

export function useExports(studyId: string): UseQueryResult<Export[]> {
  const { apiClient } = useDependencies();
  return useQuery({
    queryKey: ["exports", studyId],
    queryFn: () => fetchExports(apiClient, studyId),
    refetchInterval: ({ state }) =>
      state.data?.some((record) => record.state === "requested") ? POLL_INTERVAL_MS : false,
  });
}

export function useRequestExport(studyId: string): UseMutationResult<Export, Error, ExportFormat> {
  const { apiClient, generateId } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (format) =>
      requestExport(apiClient, studyId, {
        id: generateId(),
        format,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
    onSuccess({ format }) {
      const name = i18n.t(`reports.formats.${format}.name`);
      showToast({
        title: i18n.t("reports.requested", { name }),
        message: i18n.t("reports.requestedHint"),
      });
      return queryClient.invalidateQueries({ queryKey: ["exports", studyId] });
    },
    onError: (error) => showErrorToast(error, i18n.t("reports.requestFailed")),
  });
}

export function useDownloadExport(exportId: string): UseMutationResult<void, Error, void> {
  const { apiClient } = useDependencies();
  return useMutation({
    async mutationFn() {
      const { downloadUrl } = await fetchExport(apiClient, exportId);
      if (downloadUrl) await openURL(downloadUrl);
      else showToast({ tone: "error", title: i18n.t("reports.unavailableTitle") });
    },
    onError: (error) => showErrorToast(error, i18n.t("reports.downloadFailed")),
  });
}
