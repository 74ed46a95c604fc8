import { CommonActions, useNavigation } from "@react-navigation/native";

/** Returns to the previous screen, or to the first one when a link opened the current screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    const name = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (name) navigation.dispatch(CommonActions.reset({ routes: [{ name }] }));
  };
}
