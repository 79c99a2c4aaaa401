import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useContext, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import type { Failure } from "@/src/api/errors";
import { ScreenBack } from "@/src/context/screen";
import { makeStyles, space, useColumns, useSidePadding } from "@/src/theme";
import { useBottomInset } from "./bottom-inset";
import type { Action } from "./Button";
import { SideBySide } from "./Card";
import { EmptyState, type EmptyStateProps } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { FLOATING_ACTION_ROOM, FloatingAction } from "./FloatingAction";
import { KeyboardSafe } from "./KeyboardSafe";
import { Notice } from "./Notice";
import { OrderedCell } from "./OrderedCell";
import { usePullToRefresh } from "./pull-to-refresh";
import { Screen } from "./Screen";
import { focusClearOf, SCROLL_MANNERS } from "./Scroller";
import { Skeletons, type SkeletonShape } from "./Skeletons";
import { Spinner } from "./Spinner";

const HALF_GAP = space.cards / 2;

/** FlashList would hold the old first card in place, and so hide one that arrives above it. */
const SHOW_ARRIVALS = { disabled: true };

interface Props<Item> extends Failure {
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  /** Cards are recycled: one that keeps state needs its own `key`. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Scrolls with the list: title, tiles, search. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: EmptyStateProps | null;
  loading?: boolean;
  /** Pull to refresh, and "Try again". */
  onRefresh?: () => unknown;
  onLoadMore?: () => void;
  loadingMore?: boolean;
  skeleton?: SkeletonShape;
  maxColumns?: 1 | 2 | 3;
  /** Items that take a whole row, such as headings. */
  isFullWidth?: (item: Item) => boolean;
  action?: Action;
}

export function CardList<Item>(props: Props<Item>): ReactNode {
  const {
    items = [],
    header,
    footer,
    empty,
    error,
    offline,
    refused,
    onRefresh,
    maxColumns = 3,
    isFullWidth,
    action,
  } = props;
  const styles = useStyles();
  const columns = Math.min(useColumns(), maxColumns);
  const side = useSidePadding(maxColumns === 1 ? "regular" : "wide");
  const paddingBottom = useBottomInset() + (action ? FLOATING_ACTION_ROOM : 0);
  const refreshControl = usePullToRefresh(onRefresh);
  const canLeave = useContext(ScreenBack) !== undefined;

  // The list would keep the heights of its rows when their number of columns changes.
  const list = useRef<FlashListRef<Item>>(null);
  const laidOutIn = useRef(columns);
  useLayoutEffect(() => {
    if (laidOutIn.current !== columns) list.current?.clearLayoutCacheOnUpdate();
    laidOutIn.current = columns;
  }, [columns]);

  function whenEmpty(): ReactNode {
    if (error || (offline && (props.loading || !props.items)))
      return <ErrorState error={error} offline={offline} refused={refused} onRetry={onRefresh} />;
    if (props.loading)
      return <Skeletons shape={props.skeleton} count={3 * columns} maxColumns={maxColumns} />;
    return empty && <EmptyState {...empty} />;
  }

  // A screen that is refused as a whole has no use for its search or its add button.
  if (refused && canLeave && items.length === 0) return <Screen>{whenEmpty()}</Screen>;

  const stale = !!error && !offline && items.length > 0 && (
    <Notice
      tone="warn"
      message={error}
      action={onRefresh && !refused ? { label: "Try again", onPress: onRefresh } : undefined}
    />
  );

  return (
    <KeyboardSafe style={styles.page}>
      <FlashList
        ref={list}
        {...SCROLL_MANNERS}
        data={items}
        keyExtractor={props.keyOf}
        renderItem={({ item, index }) => (
          <View style={[styles.cell, styles.grow]}>
            <SideBySide value={columns > 1}>{props.renderItem(item, index)}</SideBySide>
          </View>
        )}
        CellRendererComponent={OrderedCell}
        numColumns={columns}
        getItemType={(item) => (isFullWidth?.(item) ? "row" : "card")}
        overrideItemLayout={(layout, item) => {
          layout.span = isFullWidth?.(item) ? columns : 1;
        }}
        ListHeaderComponent={
          header || stale ? (
            <View style={styles.cell}>
              {header}
              {stale}
            </View>
          ) : null
        }
        ListEmptyComponent={<View style={styles.cell}>{whenEmpty()}</View>}
        ListFooterComponent={
          <View style={styles.cell}>
            {props.loadingMore && <Spinner label="Loading more" />}
            {footer}
          </View>
        }
        onEndReached={props.onLoadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={SHOW_ARRIVALS}
        // `style` would go to a wrapper, and not to the view that scrolls.
        overrideProps={{ style: focusClearOf(paddingBottom) }}
        contentContainerStyle={{
          paddingTop: space.lg - HALF_GAP,
          paddingHorizontal: side - HALF_GAP,
          paddingBottom,
        }}
      />
      {action && <FloatingAction right={side} {...action} />}
    </KeyboardSafe>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  cell: { padding: HALF_GAP, gap: space.cards },
}));
