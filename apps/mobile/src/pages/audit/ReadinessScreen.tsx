import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../domain/navigation";
import { useStudy } from "../../hooks/useStudy";
import { useLayout } from "../../theme/useLayout";
import { OfflineBanner } from "../sync/OfflineBanner";
import { ReadinessList } from "./readiness/ReadinessList";
import { SignOffCard } from "./readiness/SignOffCard";
import { SignOffSheet } from "./readiness/SignOffSheet";
import { SidebarLayout } from "./SidebarLayout";

export function ReadinessScreen({ route }: ScreenProps<"Readiness">): ReactNode {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const { studyId } = route.params;
  const studyQuery = useStudy(studyId);
  // Held here because the card moves between panes when the device rotates.
  const [isSigning, setIsSigning] = useState(false);

  return (
    <Screen
      title={t("audit.readiness.title")}
      subtitle={studyQuery.data?.study.title}
      banners={<OfflineBanner studyId={studyId} />}
    >
      <QueryState query={studyQuery}>
        {(snapshot) => {
          const card = <SignOffCard snapshot={snapshot} onSignOff={() => setIsSigning(true)} />;
          return (
            <SidebarLayout sidebar={card}>
              <ReadinessList snapshot={snapshot} header={!isExpanded && card} />
              {isSigning && (
                <SignOffSheet snapshot={snapshot} onClose={() => setIsSigning(false)} />
              )}
            </SidebarLayout>
          );
        }}
      </QueryState>
    </Screen>
  );
}
