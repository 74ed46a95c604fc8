import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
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
  /** Makes a grid of a list without `sections`. */
  columnCount?: number;
  gap?: number;
  /** Set inside a card or dialog, which already keeps clear of the tab bar. */
  isNested?: boolean;
  /** The key of an item to scroll into view whenever it changes. */
  revealKey?: string;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
};

/** A section's title or footer. Items are rows themselves, so an unchanged one keeps its identity. */
class SectionRow {
  readonly type: "title" | "footer";
  readonly key: string;
  readonly content: ReactNode;

  constructor(type: SectionRow["type"], sectionKey: string, content: ReactNode) {
    this.type = type;
    this.key = `${type}:${sectionKey}`;
    this.content = content;
  }
}

type ListRow<Item> = Item | SectionRow;

// FlashList would otherwise hold the first row in place, which hides a record added above it.
const CONTENT_POSITION = { disabled: true };
/** FlashList's default on iOS and Android. In a browser it would render twice as far ahead. */
const DRAW_DISTANCE = 250;
/**
 * FlashList's columns for each of a grid's. At `numColumns={1}` it would change to its list layout,
 * and keep the row heights from before a rotation.
 */
const CELL_SPAN = 2;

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
  columnCount,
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
  const rows = sections ? buildRows(sections) : (items ?? []);

  const getRowKey = (row: ListRow<Item>): string =>
    row instanceof SectionRow ? row.key : getKey(row);

  const listRef = useRef<FlashListRef<ListRow<Item>>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const revealItem = useEffectEvent((key: string) => {
    const index = rows.findIndex((row) => getRowKey(row) === key);
    if (index >= 0 && listRef.current)
      revealRow(listRef.current, index, hasPinnedAction ? 0 : bottomInset);
  });
  useEffect(() => {
    if (isLoaded && revealKey !== undefined) revealItem(revealKey);
  }, [isLoaded, revealKey]);

  const renderRow: ListRenderItem<ListRow<Item>> = ({ item: row, index }) =>
    row instanceof SectionRow ? (
      <View style={row.type === "title" ? styles.title : { paddingBottom: gap }}>
        {row.content}
      </View>
    ) : (
      <View style={getCellStyle(index, columnCount, gap)}>{renderItem(row)}</View>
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
        numColumns={columnCount && columnCount * CELL_SPAN}
        overrideItemLayout={setCellSpan}
        keyExtractor={getRowKey}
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

function getRowType(row: unknown): string {
  return row instanceof SectionRow ? row.type : "item";
}

function setCellSpan(layout: { span?: number }): void {
  layout.span = CELL_SPAN;
}

/** FlashList's columns are equally wide, so each cell holds an equal share of the gaps. */
function getCellStyle(index: number, columnCount: number | undefined, gap: number): ViewStyle {
  if (columnCount === undefined) return { paddingBottom: gap };
  const columnIndex = index % columnCount;
  return {
    flexGrow: 1,
    paddingBottom: gap,
    paddingLeft: (gap * columnIndex) / columnCount,
    paddingRight: (gap * (columnCount - 1 - columnIndex)) / columnCount,
  };
}

function buildRows<Item>(sections: readonly RecordSection<Item>[]): readonly ListRow<Item>[] {
  const rows: ListRow<Item>[] = [];
  for (const { key, title, items, footer } of sections) {
    if (title !== undefined)
      rows.push(new SectionRow("title", key, <SectionLabel label={title} />));
    for (const item of items) rows.push(item);
    if (footer) rows.push(new SectionRow("footer", key, footer));
  }
  return rows;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { paddingTop: 6, paddingBottom: 8, paddingHorizontal: 4 },
  toolbar: { paddingBottom: 8 },
  action: { paddingTop: 8 },
});
