import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { CardColumns } from "../../components/CardColumns";
import { ScrollArea } from "../../components/ScrollArea";
import { MembersCard } from "../members/MembersCard";
import { PlanCard } from "../plan/PlanCard";
import { SubscriptionBanner } from "../plan/SubscriptionBanner";
import { AppearanceCard } from "./AppearanceCard";
import { RecordsCard } from "./RecordsCard";
import { UserCard } from "./UserCard";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollArea>
      <SubscriptionBanner />
      <CardColumns>
        <>
          <PlanCard onCompare={() => navigation.navigate("Plan")} />
          <AppearanceCard />
        </>
        <MembersCard />
      </CardColumns>
      <CardColumns>
        <RecordsCard />
        <UserCard />
      </CardColumns>
    </ScrollArea>
  );
}
