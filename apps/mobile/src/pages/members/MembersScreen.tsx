import type { Invitation, Membership } from "@hazroom/domain/schemas/workspace";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Hint } from "../../components/Hint";
import { NoResults } from "../../components/NoResults";
import { RecordList } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { useMembers } from "../../hooks/useMembers";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { useSearch } from "../../hooks/useSearch";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatRights } from "./formatRights";
import { InviteButton } from "./InviteButton";
import { MemberDialog } from "./MemberDialog";
import { MemberRow } from "./MemberRow";
import { SentInvitationRow } from "./SentInvitationRow";
import { useSentInvitations } from "./useSentInvitations";

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace, isAdmin } = useWorkspace();
  const refreshWorkspace = useRefreshWorkspace();
  const [query, setQuery] = useState("");
  const [openMember, setOpenMember] = useState<Membership | null>(null);
  const members = useSearch(useMembers().members, query, getMemberSearchFields);
  const invitations = useSearch(useSentInvitations(), query, getInvitationSearchFields);

  const groups = [
    { key: "invited", items: invitations },
    { key: "active", items: members.filter((member) => member.active) },
    { key: "former", items: members.filter((member) => !member.active) },
  ] as const;
  const sections = groups
    .filter(({ items }) => items.length > 0)
    .map(({ key, items }) => ({ key, items, title: t(`members.${key}`, { count: items.length }) }));

  return (
    <Screen
      title={t("members.title")}
      subtitle={workspace.name}
      actions={isAdmin && <InviteButton />}
      maxWidth={720}
    >
      <RecordList<Membership | Invitation>
        label={t("members.title")}
        sections={sections}
        toolbar={<SearchField label={t("members.search")} value={query} onChangeText={setQuery} />}
        renderItem={(item) =>
          "userId" in item ? (
            <MemberRow member={item} variant="card" onOpen={setOpenMember} />
          ) : (
            <SentInvitationRow key={item.id} invitation={item} variant="card" />
          )
        }
        empty={<NoResults />}
        footer={<Hint message={t(isAdmin ? "members.trailHint" : "members.adminOnly")} />}
        onRefresh={refreshWorkspace}
      />
      {openMember && <MemberDialog member={openMember} onClose={() => setOpenMember(null)} />}
    </Screen>
  );
}

function getMemberSearchFields(member: Membership): (string | null)[] {
  return [
    member.displayName,
    member.email,
    member.company,
    member.discipline,
    formatRights(member),
  ];
}

function getInvitationSearchFields(invitation: Invitation): (string | null)[] {
  return [invitation.email, formatRights(invitation)];
}
