import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useBottomInset } from "../../components/useBottomInset";
import type { ScreenProps } from "../../domain/navigation";
import { useDependencies } from "../../hooks/useDependencies";
import { useStudy } from "../../hooks/useStudy";
import { fetchExport } from "../../services/exports";
import { createStyles } from "../../theme/createStyles";
import { RADIUS } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { useDownloadExport } from "./useExports";

export function ReportViewerScreen({ route }: ScreenProps<"ReportViewer">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const bottomInset = useBottomInset();
  const { apiClient, DocumentView } = useDependencies();
  const { studyId, exportId } = route.params;
  const { data: snapshot } = useStudy(studyId);
  const download = useDownloadExport(exportId);
  // Fetched once per visit: a new link would reload the viewer and lose the reader's page.
  const exportQuery = useQuery({
    queryKey: ["export", exportId],
    queryFn: () => fetchExport(apiClient, exportId),
    staleTime: "static",
    gcTime: 0,
  });
  const title = t("reports.formats.pdf.name");
  const DownloadButton = isCompact ? IconButton : Button;

  return (
    <Screen
      title={title}
      subtitle={snapshot?.study.title}
      actions={
        <DownloadButton
          label={t("reports.download")}
          icon="DocumentDownload"
          variant="surface"
          isDisabled={download.isPending}
          onPress={() => download.mutate()}
        />
      }
    >
      <QueryState query={exportQuery}>
        {({ viewerUrl, errorCode }) =>
          viewerUrl ? (
            <View style={[styles.frame, { marginBottom: bottomInset }]}>
              <DocumentView url={viewerUrl} title={title} />
            </View>
          ) : (
            <EmptyState
              icon="DocumentText"
              title={t("reports.unavailableTitle")}
              message={errorCode ? t(`reports.errors.${errorCode}`) : t("reports.preparingHint")}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: colors.navigation,
  },
}));
