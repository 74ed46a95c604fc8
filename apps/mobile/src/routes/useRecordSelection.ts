import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { startTransition, useOptimistic } from "react";
import type { StudyTabParamList, StudyTabProps } from "../domain/navigation";

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/**
 * The tab's `recordId` parameter. A change of parameters renders every navigator, so a selection is
 * drawn first and enters the navigation state one frame later.
 */
export function useRecordSelection({
  route,
  navigation,
}: BottomTabScreenProps<StudyTabParamList>): Pick<StudyTabProps, "selectedId" | "onSelect"> {
  const [selectedId, showSelection] = useOptimistic(route.params?.recordId);

  function selectRecord(recordId: string | undefined): void {
    startTransition(async () => {
      showSelection(recordId);
      await waitForPaint();
      navigation.setParams({ recordId });
    });
  }

  return { selectedId, onSelect: selectRecord };
}
