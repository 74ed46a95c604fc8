import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Platform } from "react-native";
import type { RootStackParamList } from "../domain/navigation";

// These ids become part of a request path, so a link may supply nothing but a UUID.
const ID_PATTERN = "[0-9a-f-]{36}";
const STUDY_PATH = `studies/:studyId(${ID_PATTERN})`;

/** The same paths follow `hazroom://` on a device and the build's base URL in a browser. */
export function createLinkingOptions(): LinkingOptions<RootStackParamList> {
  const basePath = Platform.OS === "web" ? String(process.env.EXPO_BASE_URL ?? "") : "";
  return {
    prefixes: [createURL("/")],
    config: {
      path: basePath || undefined,
      initialRouteName: "Home",
      screens: {
        SignIn: "sign-in",
        MagicLink: "magic-link",
        AccountLoading: "loading",
        CompleteProfile: "welcome",
        WorkspaceSetup: "choose-workspace",
        Workspaces: "workspaces",
        Home: { screens: { Studies: "studies", Settings: "settings" } },
        Plan: "plan",
        Members: "members",
        ApiKeys: "api-keys",
        Account: "account",
        Sync: "sync",
        OpenQuestions: "questions",
        WorkspaceRecommendations: "recommendations/:filter(mine|late)",
        WorkspaceTrail: "workspace-trail",
        Verifier: "verify",
        Study: {
          path: STUDY_PATH,
          screens: {
            Sessions: "sessions/:recordId?",
            Parked: "parked/:recordId?",
            Suggestions: "suggestions/:recordId?",
            Recommendations: "recommendations/:recordId?",
            Photos: "photos/:recordId?",
          },
        },
        StudyDetails: `${STUDY_PATH}/details`,
        AuditTrail: `${STUDY_PATH}/audit`,
        Readiness: `${STUDY_PATH}/readiness`,
        Reports: `${STUDY_PATH}/reports`,
        ReportViewer: `${STUDY_PATH}/reports/:exportId(${ID_PATTERN})`,
      },
    },
  };
}
