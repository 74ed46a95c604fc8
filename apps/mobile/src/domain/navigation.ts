import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { StudyView } from "./StudyView";

export type HomeTabParamList = { Studies: undefined; Settings: undefined };

export type StudyTabName = "Sessions" | "Parked" | "Suggestions" | "Recommendations" | "Photos";
export type StudyTabParamList = Record<StudyTabName, { recordId?: string } | undefined>;

type StudyParams = { studyId: string };

export type RootStackParamList = {
  SignIn: undefined;
  MagicLink: { email?: string; code?: string } | undefined;
  AccountLoading: undefined;
  CompleteProfile: undefined;
  WorkspaceSetup: undefined;
  Workspaces: undefined;
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  Plan: undefined;
  Members: undefined;
  ApiKeys: undefined;
  Account: undefined;
  Sync: undefined;
  OpenQuestions: undefined;
  WorkspaceRecommendations: { filter: "mine" | "late" };
  WorkspaceTrail: undefined;
  Verifier: undefined;
  Study: StudyParams & NavigatorScreenParams<StudyTabParamList>;
  StudyDetails: StudyParams;
  AuditTrail: StudyParams;
  Readiness: StudyParams;
  Reports: StudyParams;
  ReportViewer: StudyParams & { exportId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type StudyTabProps = {
  studyId: string;
  /** The cached study with the device's pending changes applied. */
  snapshot: StudyView;
  /** The tab route's `recordId` parameter. It may name a record that does not exist. */
  selectedId: string | undefined;
  onSelect: (recordId: string | undefined) => void;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
