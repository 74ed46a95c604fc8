import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "./Column";
import { SectionLabel } from "./SectionLabel";
import { useBottomInset } from "./useBottomInset";
import { useCanPinControls } from "./useCanPinControls";

export type RecordSection<Item> = {
  key: string;
  title?: string;
  items: readonly Item[];
  footer?: ReactNode;
};

type RecordListProps<Item> = {
  label: string;
  items?: readonly Item[];
  sections?: readonly RecordSection<Item>[];
  /** Rows are recycled: a row's own state passes to the next item that it shows. */
  renderItem: (item: Item) => ReactNode;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** Pinned above the list. */
  toolbar?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** Pinned below the list. */
  action?: ReactNode;
  columnCount?: number;
  gap?: number;
  /** Set inside a card or dialog, which already keeps clear of the tab bar. */
  isNested?: boolean;
  /** The key of an item to scroll into view whenever it changes. */
  revealKey?: string;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
};

type ListRow<Item> =
  | { type: "title"; key: string; title: string }
  | { type: "footer"; key: string; footer: ReactNode }
  | { type: "items"; items: readonly Item[]; startIndex: number };

// FlashList would otherwise hold the first row in place, which hides a record added above it.
const CONTENT_POSITION = { disabled: true };
/** FlashList's default on iOS and Android. In a browser it would render twice as far ahead. */
const DRAW_DISTANCE = 250;

export function RecordList<Item>({
  label,
  items,
  sections,
  renderItem,
  getKey = getItemId,
  toolbar,
  header,
  footer,
  empty,
  action,
  columnCount = 1,
  gap = 8,
  isNested,
  revealKey,
  onEndReached,
  onRefresh,
}: RecordListProps<Item>): ReactNode {
  const screenInset = useBottomInset();
  const bottomInset = isNested ? 0 : screenInset;
  const isPinned = useCanPinControls() || isNested;
  const hasPinnedAction = isPinned && Boolean(action);
  const hasHeader = Boolean(header || (!isPinned && (toolbar || action)));
  const [isRefreshing, setIsRefreshing] = useState(false);
  const rows = useMemo(
    () => buildRows(sections ?? [{ key: "", items: items ?? [] }], columnCount),
    [sections, items, columnCount],
  );

  const listRef = useRef<FlashListRef<ListRow<Item>>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const revealItem = useEffectEvent((key: string) => {
    const index = rows.findIndex(
      (row) =>
        row.type === "items" &&
        row.items
          .slice(row.startIndex, row.startIndex + columnCount)
          .some((item) => getKey(item) === key),
    );
    if (index >= 0 && listRef.current)
      revealRow(listRef.current, index, hasPinnedAction ? 0 : bottomInset);
  });
  useEffect(() => {
    if (isLoaded && revealKey !== undefined) revealItem(revealKey);
  }, [isLoaded, revealKey]);

  const renderRow = useCallback<ListRenderItem<ListRow<Item>>>(
    ({ item: row }) => {
      if (row.type === "title") {
        return (
          <View style={styles.title}>
            <SectionLabel label={row.title} />
          </View>
        );
      }
      if (row.type === "footer") return <View style={{ paddingBottom: gap }}>{row.footer}</View>;
      if (columnCount === 1) {
        return <View style={{ paddingBottom: gap }}>{renderItem(row.items[row.startIndex]!)}</View>;
      }
      return (
        <View style={[styles.row, { gap, paddingBottom: gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const item = row.items[row.startIndex + columnIndex];
            return (
              <View key={columnIndex} style={styles.fill}>
                {item !== undefined && renderItem(item)}
              </View>
            );
          })}
        </View>
      );
    },
    [renderItem, columnCount, gap],
  );

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    // The owner of `onRefresh` reports its failure; the list only ends the indicator.
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  return (
    <View role="region" aria-label={label} style={styles.fill}>
      {isPinned && Boolean(toolbar) && (
        <Column gap={8} style={styles.toolbar}>
          {toolbar}
        </Column>
      )}
      <FlashList
        ref={listRef}
        onLoad={() => setIsLoaded(true)}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) =>
          row.type === "items" ? getKey(row.items[row.startIndex]!) : `${row.type}:${row.key}`
        }
        getItemType={getRowType}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={
          hasHeader ? (
            <Column style={{ paddingBottom: gap }}>
              {!isPinned && action}
              {!isPinned && toolbar}
              {header}
            </Column>
          ) : null
        }
        ListFooterComponent={footer ? <Column>{footer}</Column> : null}
        ListEmptyComponent={empty ? <View>{empty}</View> : null}
        contentContainerStyle={{ paddingBottom: hasPinnedAction ? 0 : bottomInset }}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        onEndReached={onEndReached}
        refreshing={isRefreshing}
        onRefresh={onRefresh && (() => void refreshList())}
      />
      {hasPinnedAction && (
        <Column gap={8} style={[styles.action, { paddingBottom: bottomInset }]}>
          {action}
        </Column>
      )}
    </View>
  );
}

/** Scrolls to a row unless all of it is in view. The tab bar covers `coveredHeight` of the list. */
function revealRow<Row>(list: FlashListRef<Row>, index: number, coveredHeight: number): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const isInView = top >= 0 && top + layout.height <= list.getWindowSize().height - coveredHeight;
  if (!isInView) void list.scrollToIndex({ index, viewPosition: 0.3, animated: false });
}

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
}

function getRowType(row: ListRow<unknown>): string {
  return row.type;
}

function buildRows<Item>(
  sections: readonly RecordSection<Item>[],
  columnCount: number,
): ListRow<Item>[] {
  const rows: ListRow<Item>[] = [];
  for (const { key, title, items, footer } of sections) {
    if (title !== undefined) rows.push({ type: "title", key, title });
    for (let startIndex = 0; startIndex < items.length; startIndex += columnCount) {
      rows.push({ type: "items", items, startIndex });
    }
    if (footer) rows.push({ type: "footer", key, footer });
  }
  return rows;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  title: { paddingTop: 6, paddingBottom: 8, paddingHorizontal: 4 },
  toolbar: { paddingBottom: 8 },
  action: { paddingTop: 8 },
});
