import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";
import { Platform } from "react-native";
import type { RootStackParamList } from "../domain/navigation";
import type { SignInAccessoryProps } from "../domain/SignInAccessory";
import { useAccountStage } from "../hooks/useAccountStage";
import { AuditTrailScreen } from "../pages/audit/AuditTrailScreen";
import { ReadinessScreen } from "../pages/audit/ReadinessScreen";
import { VerifierScreen } from "../pages/audit/VerifierScreen";
import { WorkspaceTrailScreen } from "../pages/audit/WorkspaceTrailScreen";
import { AccountLoadingScreen } from "../pages/auth/AccountLoadingScreen";
import { CompleteProfileScreen } from "../pages/auth/CompleteProfileScreen";
import { MagicLinkScreen } from "../pages/auth/MagicLinkScreen";
import { SignInScreen } from "../pages/auth/SignInScreen";
import { MembersScreen } from "../pages/members/MembersScreen";
import { PlanScreen } from "../pages/plan/PlanScreen";
import { OpenQuestionsScreen } from "../pages/questions/OpenQuestionsScreen";
import { WorkspaceRecommendationsScreen } from "../pages/recommendations/WorkspaceRecommendationsScreen";
import { ReportsScreen } from "../pages/reports/ReportsScreen";
import { ReportViewerScreen } from "../pages/reports/ReportViewerScreen";
import { AccountScreen } from "../pages/settings/AccountScreen";
import { ApiKeysScreen } from "../pages/settings/ApiKeysScreen";
import { StudyDetailsScreen } from "../pages/study/StudyDetailsScreen";
import { SyncScreen } from "../pages/sync/SyncScreen";
import { WorkspacesScreen } from "../pages/workspaces/WorkspacesScreen";
import { useAppSelector } from "../redux/hooks";
import { HomeTabs } from "./HomeTabs";
import { ScreenContainer } from "./ScreenContainer";
import { StudyTabs } from "./StudyTabs";
import { useSignInCount } from "./useSignInCount";

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // In a browser a card hides the screens below it with `display: none`, which resets their
  // lists. `ScreenContainer` hides them without that.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

type RootNavigatorProps = { signInAccessory?: ComponentType<SignInAccessoryProps> };

/**
 * The first screen of each stage is its initial one. With `getComponent`, a browser evaluates a
 * screen's modules when it first opens.
 */
export function RootNavigator({ signInAccessory }: RootNavigatorProps): ReactNode {
  const stage = useAccountStage();
  const signInCount = useSignInCount();
  const userId = useAppSelector((state) => state.auth.user?.id);

  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <ScreenContainer>{children}</ScreenContainer>}
      // A link that was opened while signed out is followed after sign-in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {stage === "signedOut" && (
        <Stack.Screen name="SignIn">
          {() => <SignInScreen Accessory={signInAccessory} />}
        </Stack.Screen>
      )}
      {stage === "loading" && (
        <Stack.Screen name="AccountLoading" getComponent={() => AccountLoadingScreen} />
      )}
      {stage === "profile" && (
        <Stack.Screen name="CompleteProfile" getComponent={() => CompleteProfileScreen} />
      )}
      {stage === "workspace" && (
        <Stack.Screen name="WorkspaceSetup" getComponent={() => WorkspacesScreen} />
      )}
      {stage === "ready" && (
        <Stack.Group navigationKey={userId}>
          <Stack.Screen name="Home" getComponent={() => HomeTabs} />
          <Stack.Screen name="Workspaces" getComponent={() => WorkspacesScreen} />
          <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
          <Stack.Screen name="Members" getComponent={() => MembersScreen} />
          <Stack.Screen name="ApiKeys" getComponent={() => ApiKeysScreen} />
          <Stack.Screen name="Account" getComponent={() => AccountScreen} />
          <Stack.Screen name="OpenQuestions" getComponent={() => OpenQuestionsScreen} />
          <Stack.Screen
            name="WorkspaceRecommendations"
            getComponent={() => WorkspaceRecommendationsScreen}
          />
          <Stack.Screen name="WorkspaceTrail" getComponent={() => WorkspaceTrailScreen} />
          <Stack.Screen name="Study" getComponent={() => StudyTabs} />
          <Stack.Screen name="StudyDetails" getComponent={() => StudyDetailsScreen} />
          <Stack.Screen name="AuditTrail" getComponent={() => AuditTrailScreen} />
          <Stack.Screen name="Readiness" getComponent={() => ReadinessScreen} />
          <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
          <Stack.Screen name="ReportViewer" getComponent={() => ReportViewerScreen} />
        </Stack.Group>
      )}
      {(stage === "workspace" || stage === "ready") && (
        <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
      )}
      {/* The key closes this screen once its link has started a session. */}
      <Stack.Screen
        name="MagicLink"
        getComponent={() => MagicLinkScreen}
        navigationKey={String(signInCount)}
      />
      <Stack.Screen name="Verifier" getComponent={() => VerifierScreen} />
    </Stack.Navigator>
  );
}
