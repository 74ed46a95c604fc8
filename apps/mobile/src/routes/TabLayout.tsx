import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { BlurTargetView } from "expo-blur";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenFrame } from "../components/ScreenFrame";
import { FloatingTabBar, type FloatingTabBarProps } from "./FloatingTabBar";
import { ScreenContainer } from "./ScreenContainer";

/** The props of a tab navigator whose `layout` is a `TabLayout`. */
export const TAB_NAVIGATOR_PROPS = {
  tabBar: (): null => null,
  screenOptions: {
    headerShown: false,
    sceneStyle: { backgroundColor: "transparent" },
  } satisfies BottomTabNavigationOptions,
  screenLayout: ({ children }: { children: ReactNode }): ReactElement => (
    <ScreenContainer isTab>{children}</ScreenContainer>
  ),
};

/** Draws the tab bar outside the navigator, because Android blurs only a sibling view. */
export function TabLayout<Name extends string>({
  children,
  ...tabBarProps
}: FloatingTabBarProps<Name> & { children: ReactNode }): ReactNode {
  const blurTarget = useRef<View>(null);
  return (
    <View style={styles.fill}>
      <BlurTargetView ref={blurTarget} style={styles.fill}>
        <ScreenFrame>{children}</ScreenFrame>
      </BlurTargetView>
      <FloatingTabBar {...tabBarProps} blurTarget={blurTarget} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
