import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../domain/navigation";
import { useStudy } from "../../hooks/useStudy";
import { useLayout } from "../../theme/useLayout";
import { OfflineBanner } from "../sync/OfflineBanner";
import { AuditNotices } from "./AuditNotices";
import { useStudyEventContext } from "./events/useStudyEventContext";
import { DiscrepancyNotice } from "./notices/DiscrepancyNotice";
import { RetainedCopyRows } from "./RetainedCopyRows";
import { SignOffSummary } from "./SignOffSummary";
import { ServerTrail } from "./timeline/ServerTrail";
import { VerificationCard } from "./verification/VerificationCard";

export function AuditTrailScreen({ route, navigation }: ScreenProps<"AuditTrail">): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { studyId } = route.params;
  const studyQuery = useStudy(studyId);
  const context = useStudyEventContext(studyId);
  const ExportButton = isCompact ? IconButton : Button;

  return (
    <Screen
      title={t("audit.title")}
      subtitle={studyQuery.data?.study.title}
      actions={
        <ExportButton
          label={t("audit.exportReport")}
          icon="DocumentDownload"
          variant="surface"
          onPress={() => navigation.navigate("Reports", { studyId })}
        />
      }
      banners={
        <>
          <OfflineBanner studyId={studyId} />
          <AuditNotices studyId={studyId} />
        </>
      }
    >
      <QueryState query={studyQuery}>
        {({ discrepancies }) => (
          <ServerTrail
            context={context}
            overview={
              <>
                <DiscrepancyNotice discrepancies={discrepancies}>
                  <RetainedCopyRows studyId={studyId} />
                </DiscrepancyNotice>
                <VerificationCard studyId={studyId} />
                <SignOffSummary studyId={studyId} />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
