import type { ReadinessItem } from "@hazroom/domain/schemas/audit";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { IconContainer } from "../../../components/IconContainer";
import type { IconName } from "../../../components/icons";
import { ListItem } from "../../../components/ListItem";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { i18n } from "../../../i18n/i18n";
import { listFieldValues } from "../events/recordFields";
import { TAB_BY_RECORD_TYPE, type TypedRecord } from "../events/recordLookup";

export type ReadinessEntry = ReadinessItem & { target: TypedRecord | null };

const ICON_BY_CODE: Partial<Record<ReadinessItem["code"], IconName>> = {
  scope_missing: "ClipboardText",
  node_not_covered: "Hierarchy",
  session_open: "Profile2User",
  question_open: "MessageQuestion",
  suggestion_pending: "Cpu",
  recommendation_flagged: "Flag",
  lopa_reference_missing: "Layer",
};

function getTexts({ code, label, target }: ReadinessEntry): { title: string; subtitle: string } {
  if (code === "scope_missing") {
    return {
      title: i18n.t("audit.events.fields.scope"),
      subtitle: i18n.t("audit.readiness.scopeHint"),
    };
  }
  if (code === "node_not_covered" || !target) {
    return { title: label ?? "", subtitle: i18n.t("audit.readiness.nodeHint") };
  }
  const { text, date, raisedByName, ownerName, dueDate } = target.record;
  const name = label ?? i18n.t("common.pendingSync");
  return {
    title: typeof text === "string" ? `${name} · ${text}` : name,
    subtitle: listFieldValues({ date, raisedByName, ownerName, dueDate }, () => null)
      .map((field) => `${field.label}: ${field.value}`)
      .join(" · "),
  };
}

export function ReadinessRow({
  studyId,
  entry,
}: {
  studyId: string;
  entry: ReadinessEntry;
}): ReactNode {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const { code, target, targetId } = entry;

  function openEntry(): void {
    const tab = target && TAB_BY_RECORD_TYPE[target.recordType];
    if (tab) openRecord(studyId, tab, targetId);
    else if (code === "node_not_covered") openRecord(studyId, "Sessions");
    else navigation.navigate("StudyDetails", { studyId }, { pop: true });
  }

  return (
    <ListItem
      {...getTexts(entry)}
      leading={
        <IconContainer
          icon={ICON_BY_CODE[code] ?? "TaskSquare"}
          tone={code === "recommendation_late" ? "error" : "neutral"}
        />
      }
      hasChevron
      onPress={openEntry}
    />
  );
}
