import { LegendList } from '@legendapp/list/react-native';
import { dequal } from 'dequal/lite';
import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from './card';
import { ContentColumn, OverlaySpacer, ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { SPACE } from './theme';

const DEFAULT_ROW_HEIGHT = 70;

interface ListScreenProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Returns a row without a card: consecutive rows are drawn as one card. */
  renderItem: (item: Item) => ReactNode;
  /** With a stable `renderItem`, a row whose item is equal does not render again. */
  areItemsEqual?: (previous: Item, next: Item) => boolean;
  /** Marks the items, such as section headings, that stand between cards. */
  isOutsideCard?: (item: Item) => boolean;
  estimatedItemSize?: number;
  /** Keeps the first frame from rendering the rows that the header pushes out of view. */
  estimatedHeaderSize?: number;
  /** Scrolls with the list, above the rows. */
  header?: ReactNode;
  /** Replaces the rows while `items` is empty. */
  empty?: ReactNode;
  /** Scrolls with the list, below the rows. */
  listFooter?: ReactNode;
}

interface ListEntry<Item> {
  item: Item;
  /** Null for an item outside a card. */
  segment: { isFirst: boolean; isLast: boolean } | null;
}

type ListCellProps<Item> = ListEntry<Item> &
  Required<Pick<ListScreenProps<Item>, 'renderItem' | 'areItemsEqual'>>;

/** A screen whose rows are virtualized. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  areItemsEqual = Object.is,
  isOutsideCard,
  estimatedItemSize = DEFAULT_ROW_HEIGHT,
  estimatedHeaderSize,
  header,
  empty,
  listFooter,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const entries = useMemo(() => listEntries(items, isOutsideCard), [items, isOutsideCard]);

  return (
    <ScreenFrame {...frameProps}>
      <LegendList
        data={entries}
        // Mounted rows render again when the state that `renderItem` captures changes.
        extraData={renderItem}
        keyExtractor={(entry) => getKey(entry.item)}
        renderItem={({ item: entry }) => (
          <ListCell {...entry} renderItem={renderItem} areItemsEqual={areItemsEqual} />
        )}
        // A recycled row would keep its swipe open.
        recycleItems={false}
        estimatedItemSize={estimatedItemSize}
        estimatedHeaderSize={estimatedHeaderSize}
        style={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <ContentColumn>
              {header}
              {items.length === 0 && empty}
            </ContentColumn>
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <ContentColumn>{listFooter}</ContentColumn>
            <OverlaySpacer hasFloatingButton={Boolean(frameProps.floatingAction)} />
          </View>
        }
      />
    </ScreenFrame>
  );
}

function UnmemoizedListCell<Item>({ item, segment, renderItem }: ListCellProps<Item>): ReactNode {
  return (
    <ContentColumn>
      {segment ? (
        <CardSegment {...segment}>{renderItem(item)}</CardSegment>
      ) : (
        <View style={styles.outsideCard}>{renderItem(item)}</View>
      )}
    </ContentColumn>
  );
}

// The cast restores the type parameter, which `memo` drops.
const ListCell = memo(
  UnmemoizedListCell,
  (previous, next) =>
    previous.renderItem === next.renderItem &&
    dequal(previous.segment, next.segment) &&
    next.areItemsEqual(previous.item, next.item),
) as typeof UnmemoizedListCell;

function listEntries<Item>(
  items: readonly Item[],
  isOutsideCard?: (item: Item) => boolean,
): ListEntry<Item>[] {
  const isInCard = items.map((item) => !isOutsideCard?.(item));
  return items.map((item, index) => ({
    item,
    segment: isInCard[index]
      ? { isFirst: !isInCard[index - 1], isLast: !isInCard[index + 1] }
      : null,
  }));
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  footer: { paddingTop: SPACE.md },
  outsideCard: { paddingVertical: SPACE.sm },
});
