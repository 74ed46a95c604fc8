import { Fragment, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { DataProvider } from "./components/DataProvider";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { KeyboardProvider } from "./components/keyboardViews";
import { nativeLibraries } from "./components/nativeLibraries";
import type { AppDependencies } from "./domain/AppDependencies";
import { i18n } from "./i18n/i18n";
import { useAppSelector } from "./redux/hooks";
import { ThemeProvider } from "./theme/ThemeProvider";

type AppProvidersProps = {
  dependencies: AppDependencies;
  onError: (error: unknown) => void;
  children: ReactNode;
};

const GestureRoot = nativeLibraries?.gestureHandler.GestureHandlerRootView ?? Fragment;

export function AppProviders({ dependencies, onError, children }: AppProvidersProps): ReactNode {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary onError={onError}>
              <DataProvider dependencies={dependencies}>
                <PreferredThemeProvider>{children}</PreferredThemeProvider>
              </DataProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

function PreferredThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppSelector((state) => state.ui.appearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
