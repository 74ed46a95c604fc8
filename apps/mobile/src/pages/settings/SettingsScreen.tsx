import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ScrollArea } from "../../components/ScrollArea";
import { MembersCard } from "../members/MembersCard";
import { PlanCard } from "../plan/PlanCard";
import { SubscriptionBanner } from "../plan/SubscriptionBanner";
import { InvitationBanner } from "../workspaces/InvitationBanner";
import { AppearanceCard } from "./AppearanceCard";
import { CardColumns } from "./CardColumns";
import { RecordsCard } from "./RecordsCard";
import { UserCard } from "./UserCard";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollArea gap={16}>
      <SubscriptionBanner />
      <InvitationBanner />
      <CardColumns>
        <>
          <PlanCard>
            <Button
              label={t("plan.compare")}
              variant="tonal"
              onPress={() => navigation.navigate("Plan")}
            />
          </PlanCard>
          <AppearanceCard />
          <RecordsCard />
        </>
        <>
          <MembersCard />
          <UserCard />
        </>
      </CardColumns>
    </ScrollArea>
  );
}
