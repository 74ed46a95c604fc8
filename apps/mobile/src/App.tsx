import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import type { ComponentType, ReactNode } from "react";
import { AppProviders } from "./AppProviders";
import type { AppDependencies } from "./domain/AppDependencies";
import type { SignInAccessoryProps } from "./domain/SignInAccessory";
import { useOrientationPolicy } from "./hooks/useOrientationPolicy";
import { SyncNotifier } from "./pages/sync/SyncNotifier";
import { NavigationRoot } from "./routes/NavigationRoot";
import { RootNavigator } from "./routes/RootNavigator";

type AppProps = {
  dependencies: AppDependencies;
  /** Rendered below the sign-in form. */
  signInAccessory?: ComponentType<SignInAccessoryProps>;
};

const FONTS = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies, signInAccessory }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  useOrientationPolicy();

  function handleError(error: unknown): void {
    SplashScreen.hide();
    dependencies.reportError(error);
  }

  return (
    <AppProviders dependencies={dependencies} onError={handleError}>
      {(areFontsLoaded || fontError !== null) && (
        <NavigationRoot onReady={SplashScreen.hide}>
          <RootNavigator signInAccessory={signInAccessory} />
          <SyncNotifier />
        </NavigationRoot>
      )}
    </AppProviders>
  );
}
