import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PinnedArea } from "../components/PinnedArea";
import type { HomeTabParamList } from "../domain/navigation";
import { useWorkspace } from "../hooks/useWorkspace";
import { SettingsScreen } from "../pages/settings/SettingsScreen";
import { HomeHeader } from "../pages/studies/HomeHeader";
import { NewStudyButton } from "../pages/studies/NewStudyButton";
import { StudiesScreen } from "../pages/studies/StudiesScreen";
import { OfflineBanner } from "../pages/sync/OfflineBanner";
import type { TabItem } from "./FloatingTabBar";
import { TAB_NAVIGATOR_PROPS, TabLayout } from "./TabLayout";

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabs(): ReactNode {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const tabs: TabItem<keyof HomeTabParamList>[] = [
    { name: "Studies", label: t("studies.tabs.Studies"), icon: "Category" },
    { name: "Settings", label: t("studies.tabs.Settings"), icon: "Setting2" },
  ];

  return (
    <Tab.Navigator
      {...TAB_NAVIGATOR_PROPS}
      layout={({ state, navigation, children }) => {
        const activeName = state.routes[state.index]?.name ?? "Studies";
        return (
          <TabLayout
            tabs={tabs}
            activeName={activeName}
            onSelect={(name) => navigation.navigate(name)}
            action={activeName === "Studies" && <NewStudyButton isFloating />}
          >
            <PinnedArea>
              <HomeHeader tabName={activeName} />
              <OfflineBanner />
            </PinnedArea>
            {children}
          </TabLayout>
        );
      }}
    >
      <Tab.Screen name="Studies">{() => <StudiesScreen key={workspace.id} />}</Tab.Screen>
      <Tab.Screen name="Settings">{() => <SettingsScreen key={workspace.id} />}</Tab.Screen>
    </Tab.Navigator>
  );
}
