import { createBottomTabNavigator, type BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { usePrefetchQuery } from "@tanstack/react-query";
import {
  createContext,
  memo,
  use,
  useCallback,
  useDeferredValue,
  useMemo,
  type ComponentProps,
  type ComponentType,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { PinnedArea } from "../components/PinnedArea";
import { ZOOM_MODULE_QUERY } from "../components/ZoomableView";
import type {
  ScreenProps,
  StudyTabName,
  StudyTabParamList,
  StudyTabProps,
} from "../domain/navigation";
import type { StudyView } from "../domain/StudyView";
import { AuditNotices } from "../pages/audit/AuditNotices";
import { PhotoCaptureProvider } from "../pages/photos/PhotoCaptureProvider";
import { PhotosScreen } from "../pages/photos/PhotosScreen";
import { StudyCameraButton } from "../pages/photos/StudyCameraButton";
import { QuestionsScreen } from "../pages/questions/QuestionsScreen";
import { RecommendationsScreen } from "../pages/recommendations/RecommendationsScreen";
import { SessionsScreen } from "../pages/sessions/SessionsScreen";
import { StudyHeader } from "../pages/study/StudyHeader";
import { StudyLoader } from "../pages/study/StudyLoader";
import { SuggestionsScreen } from "../pages/suggestions/SuggestionsScreen";
import { OfflineBanner } from "../pages/sync/OfflineBanner";
import { useLayout } from "../theme/useLayout";
import type { TabItem } from "./FloatingTabBar";
import { TAB_NAVIGATOR_PROPS, TabLayout } from "./TabLayout";
import { useRecordSelection } from "./useRecordSelection";
import { useValueWhileFocused } from "./useValueWhileFocused";

const Tab = createBottomTabNavigator<StudyTabParamList>();

const TAB_SCREENS: [StudyTabName, ComponentType<StudyTabProps>][] = [
  ["Sessions", SessionsScreen],
  ["Parked", QuestionsScreen],
  ["Suggestions", SuggestionsScreen],
  ["Recommendations", RecommendationsScreen],
  ["Photos", PhotosScreen],
];

/** Carries the study past the navigator, so that a write does not render the navigator's scenes. */
const SnapshotContext = createContext<StudyView | null>(null);

function useSnapshot(): StudyView {
  const snapshot = use(SnapshotContext);
  if (!snapshot) throw new Error("useSnapshot requires a StudyTabs ancestor");
  return snapshot;
}

export function StudyTabs({ route }: ScreenProps<"Study">): ReactNode {
  const { studyId } = route.params;
  // A plain-HTTP origin has no service worker, so a later download could meet a lost connection.
  usePrefetchQuery(ZOOM_MODULE_QUERY);
  return (
    <StudyLoader key={studyId} studyId={studyId}>
      {(snapshot) => (
        <PhotoCaptureProvider studyId={studyId}>
          <SnapshotContext value={snapshot}>
            <StudyTabNavigator />
          </SnapshotContext>
        </PhotoCaptureProvider>
      )}
    </StudyLoader>
  );
}

const StudyTabNavigator = memo(function StudyTabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      {...TAB_NAVIGATOR_PROPS}
      backBehavior="none"
      layout={(layoutProps) => <StudyTabLayout {...layoutProps} />}
    >
      {TAB_SCREENS.map(([name, Screen]) => (
        <Tab.Screen key={name} name={name}>
          {(screenProps) => <StudyTab {...screenProps} Screen={Screen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
});

type LayoutProps = Parameters<NonNullable<ComponentProps<typeof Tab.Navigator>["layout"]>>[0];

function StudyTabLayout({ state, navigation, children }: LayoutProps): ReactNode {
  const { isCompact } = useLayout();
  const snapshot = useSnapshot();
  const tabs = useTabItems(snapshot);
  // A write rarely changes the header, so the tab shows it first.
  const headerSnapshot = useDeferredValue(snapshot);
  const studyId = snapshot.study.id;
  const activeName = state.routes[state.index]?.name ?? "Sessions";
  // Another tab keeps its selection; the active tab returns to its list.
  const selectTab = useCallback(
    (name: StudyTabName, isActive: boolean) => navigation.navigate(name, {}, { merge: !isActive }),
    [navigation],
  );

  return (
    <TabLayout
      tabs={tabs}
      activeName={activeName}
      onSelect={selectTab}
      action={!isCompact && <StudyCameraButton studyId={studyId} />}
    >
      <PinnedArea>
        <StudyHeader snapshot={headerSnapshot} tabName={isCompact ? activeName : null} />
        <OfflineBanner studyId={studyId} />
        <AuditNotices studyId={studyId} />
      </PinnedArea>
      {children}
    </TabLayout>
  );
}

type StudyTabHostProps = BottomTabScreenProps<StudyTabParamList> & {
  Screen: ComponentType<StudyTabProps>;
};

/** A hidden tab keeps its last snapshot, so that a write renders only the tab in view. */
function StudyTab({ Screen, ...screenProps }: StudyTabHostProps): ReactNode {
  const snapshot = useValueWhileFocused(useSnapshot());
  const selection = useRecordSelection(screenProps);
  return <Screen studyId={snapshot.study.id} snapshot={snapshot} {...selection} />;
}

function useTabItems({ questions, suggestions }: StudyView): TabItem<StudyTabName>[] {
  const { t } = useTranslation();
  const openCount = useMemo(
    () => questions.filter(({ state }) => state === "open").length,
    [questions],
  );
  const pendingCount = useMemo(
    () => suggestions.filter(({ state }) => state === "pending").length,
    [suggestions],
  );

  return [
    { name: "Sessions", label: t("study.tabs.Sessions"), icon: "Profile2User" },
    { name: "Parked", label: t("study.tabs.Parked"), icon: "MessageQuestion", count: openCount },
    { name: "Suggestions", label: t("study.tabs.Suggestions"), icon: "Cpu", count: pendingCount },
    {
      name: "Recommendations",
      label: t("study.tabs.Recommendations"),
      shortLabel: t("study.tabs.recommendationsShort"),
      icon: "TaskSquare",
    },
    { name: "Photos", label: t("study.tabs.Photos"), icon: "Gallery" },
  ];
}
