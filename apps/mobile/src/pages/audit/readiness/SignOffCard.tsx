import { hasPermission } from "@hazroom/domain/permissions";
import type { SignOff } from "@hazroom/domain/schemas/audit";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../../components/Avatar";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Dialog } from "../../../components/Dialog";
import { Hint } from "../../../components/Hint";
import { LabeledValue } from "../../../components/LabeledValue";
import { ListItem } from "../../../components/ListItem";
import { StatusBadge } from "../../../components/StatusBadge";
import { Text } from "../../../components/Text";
import { usePrincipal } from "../../../hooks/usePrincipal";
import { useToday } from "../../../hooks/useToday";
import { formatDateTime } from "../../../i18n/formatDate";
import { OpenItemsCard } from "./OpenItemsCard";
import { useSignOffs } from "./useSignOffs";

type SignOffCardProps = { snapshot: StudySnapshot; onSignOff: () => void };

export function SignOffCard({ snapshot, onSignOff }: SignOffCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const { id: studyId, status } = snapshot.study;
  const canSignOff = hasPermission(usePrincipal(snapshot), "study.sign_off");
  const { signOffs, changesLabel } = useSignOffs(studyId);
  const [openSignOff, setOpenSignOff] = useState<SignOff | null>(null);
  const isSigned = signOffs.length > 0;
  const badgeLabel = isSigned ? changesLabel : t("audit.signOff.none");

  const describeCoverage = ({ signedAt, signedSequence }: SignOff): string =>
    t("audit.signOff.coverage", {
      time: formatDateTime(signedAt, today),
      sequence: signedSequence,
    });

  function renderAction(): ReactNode {
    if (status === "archived")
      return <Hint icon="Archive" message={t("common.archivedReadOnly")} />;
    if (!canSignOff) return <Hint icon="Lock" message={t("audit.signOff.restricted")} />;
    const label = t(isSigned ? "audit.signOff.startAgain" : "audit.signOff.start");
    return <Button label={label} icon="Edit2" size="large" onPress={onSignOff} />;
  }

  return (
    <Card
      title={t("audit.signOff.title")}
      action={badgeLabel && <StatusBadge label={badgeLabel} />}
    >
      {!isSigned && <Text color="onSurfaceVariant">{t("audit.signOff.noneHint")}</Text>}
      {signOffs.map((signOff) => (
        <ListItem
          key={signOff.id}
          variant="inset"
          leading={<Avatar name={signOff.signedByName} />}
          title={signOff.signedByName}
          subtitle={describeCoverage(signOff)}
          hasChevron
          onPress={() => setOpenSignOff(signOff)}
        />
      ))}
      {renderAction()}
      {isSigned && (
        <Button
          label={t("audit.exportReport")}
          icon="DocumentDownload"
          variant="tonal"
          onPress={() => navigation.navigate("Reports", { studyId })}
        />
      )}
      <Hint message={t("audit.readiness.methodology")} />
      {openSignOff && (
        <Dialog
          title={t("audit.signOff.signedBy", { name: openSignOff.signedByName })}
          subtitle={describeCoverage(openSignOff)}
          onClose={() => setOpenSignOff(null)}
        >
          <LabeledValue label={t("audit.signOff.statement")} value={openSignOff.statement} />
          <OpenItemsCard items={openSignOff.openItems} />
        </Dialog>
      )}
    </Card>
  );
}
