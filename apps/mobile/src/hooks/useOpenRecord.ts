import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import type { StudyTabName } from "../domain/navigation";

type OpenRecord = (studyId: string, tab: StudyTabName, recordId?: string) => void;

/** Opens a study's tab at a record, returning to the study if it is already in the stack. */
export function useOpenRecord(): OpenRecord {
  const navigation = useNavigation();
  return useCallback(
    (studyId, tab, recordId) =>
      navigation.navigate("Study", { studyId, screen: tab, params: { recordId } }, { pop: true }),
    [navigation],
  );
}
