import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { useStudy } from "../../hooks/useStudy";
import { useReadinessItems } from "./readiness/useReadinessItems";
import { useSignOffs } from "./readiness/useSignOffs";

/** The latest sign-off, the changes after it and the open items. Opens audit readiness. */
export function SignOffSummary({ studyId }: { studyId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: snapshot } = useStudy(studyId);
  const items = useReadinessItems(snapshot);
  const { signOffs, changesLabel } = useSignOffs(studyId);
  const [latest] = signOffs;
  const parts = [
    latest ? t("audit.signOff.signedBy", { name: latest.signedByName }) : t("audit.signOff.none"),
    changesLabel,
    t("audit.readiness.count", { count: items.length }),
  ];

  return (
    <ListItem
      leading={<IconContainer icon="ClipboardTick" />}
      title={t("audit.readiness.open")}
      subtitle={parts.filter(Boolean).join(" · ")}
      hasChevron
      onPress={() => navigation.navigate("Readiness", { studyId })}
    />
  );
}
