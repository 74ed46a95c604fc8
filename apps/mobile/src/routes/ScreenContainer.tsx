import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { Layer } from "../components/Layer";
import { IsScreenVisibleContext } from "../components/screenContexts";
import { useDependencies } from "../hooks/useDependencies";

/** Hides a screen or tab that is not focused, and confines a crash to it. */
export function ScreenContainer({
  isTab = false,
  children,
}: {
  isTab?: boolean;
  children: ReactNode;
}): ReactNode {
  const { reportError } = useDependencies();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { key } = useRoute();
  const isActiveRoute = useNavigationState((state) => state.routes[state.index]?.key === key);
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === key);
  // A native stack shows the previous screen during a transition or a back swipe.
  const isHidden = !isActiveRoute && (isTab || Platform.OS === "web");

  return (
    <Layer isHidden={isHidden}>
      <ErrorBoundary
        onError={reportError}
        isEmbedded={isTab}
        onBack={isTab || isFirstRoute ? undefined : () => navigation.goBack()}
      >
        <IsScreenVisibleContext value={isFocused}>{children}</IsScreenVisibleContext>
      </ErrorBoundary>
    </Layer>
  );
}
