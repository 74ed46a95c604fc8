import type { Membership } from "@hazroom/domain/schemas/workspace";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmptyState } from "../../components/EmptyState";
import { Hint } from "../../components/Hint";
import { useMembers } from "../../hooks/useMembers";
import { useWorkspace } from "../../hooks/useWorkspace";
import { DividedList } from "../../components/DividedList";
import { InviteButton } from "./InviteButton";
import { MemberDialog } from "./MemberDialog";
import { MemberRow } from "./MemberRow";
import { SentInvitationRow } from "./SentInvitationRow";
import { useSentInvitations } from "./useSentInvitations";

const MAX_ROWS = 6;
const MAX_INVITATION_ROWS = 2;

/** The first members and the newest invitations. The Members screen lists them all. */
export function MembersCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useWorkspace();
  const { activeMembers, isPending, error } = useMembers();
  const invitations = useSentInvitations().slice(-MAX_INVITATION_ROWS);
  const [openMember, setOpenMember] = useState<Membership | null>(null);
  const isAlone = !isPending && !error && activeMembers.length + invitations.length === 1;

  return (
    <Card
      title={t("members.title")}
      subtitle={t("members.engineersOnly")}
      action={isAdmin && <InviteButton />}
      style={styles.growing}
    >
      <DividedList>
        {activeMembers.slice(0, MAX_ROWS - invitations.length).map((member) => (
          <MemberRow key={member.id} member={member} variant="plain" onOpen={setOpenMember} />
        ))}
        {invitations.map((invitation) => (
          <SentInvitationRow key={invitation.id} invitation={invitation} variant="plain" />
        ))}
      </DividedList>
      <View style={[styles.growing, styles.centered]}>
        {isAlone && (
          <EmptyState
            icon="People"
            title={t("members.aloneTitle")}
            message={t("members.aloneMessage")}
            isPlain
          />
        )}
      </View>
      {!isAdmin && <Hint message={t("members.adminOnly")} />}
      <Button
        label={t("members.seeAll")}
        variant="tonal"
        onPress={() => navigation.navigate("Members")}
      />
      {openMember && <MemberDialog member={openMember} onClose={() => setOpenMember(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  centered: { justifyContent: "center" },
});
