import { useNavigation } from "@react-navigation/native";

/** Returns to the previous screen, or to the first one when a link opened the current screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const firstRouteName = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (firstRouteName) navigation.reset({ routes: [{ name: firstRouteName }] });
  };
}
