import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ListDetailLayout } from "../../components/ListDetailLayout";
import type { StudyTabProps } from "../../domain/navigation";

type RecordPanesProps = Pick<StudyTabProps, "selectedId" | "onSelect"> & {
  list: ReactNode;
  detail: ReactNode;
  /** The record that `detail` shows, which in a wide window may be an unselected default. */
  detailId: string | undefined;
  placeholder?: ReactNode;
};

/** Working in a default record selects it, so that it stays open when rotation narrows the window. */
export function RecordPanes({
  selectedId,
  onSelect,
  detail,
  detailId,
  ...layoutProps
}: RecordPanesProps): ReactNode {
  const isSelected = detailId === selectedId;
  const selectDetail = isSelected ? undefined : (): void => onSelect(detailId);
  return (
    <ListDetailLayout
      {...layoutProps}
      isDetailOpen={isSelected}
      onCloseDetail={() => onSelect(undefined)}
      detail={
        detailId !== undefined && (
          <View style={styles.detail} onTouchStart={selectDetail} onFocus={selectDetail}>
            {detail}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ detail: { flex: 1 } });
