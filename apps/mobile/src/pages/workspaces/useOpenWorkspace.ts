import { useNavigation } from "@react-navigation/native";
import { selectWorkspace } from "../../redux/authSlice";
import { useAppDispatch } from "../../redux/hooks";

export function useOpenWorkspace(): (workspaceId: string) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (workspaceId) => {
    dispatch(selectWorkspace(workspaceId));
    // Drops the previous workspace's screens. With none selected, the navigator switches by itself.
    if (navigation.getState()?.routeNames.includes("Home")) {
      navigation.reset({ index: 0, routes: [{ name: "Home" }] });
    }
  };
}
