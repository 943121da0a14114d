import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { use, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ScreenInsetsContext } from '@/components/Screen/screenInsets';
import { SectionHeader, type SectionHeaderProps } from '@/components/Section';
import { spacing } from '@/lib/theme';

import { useStyles } from './style';

export interface ListGroup<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent' | 'onEndReached'
> {
  groups: readonly ListGroup<Item>[];
  getItemKey: (item: Item) => string;
  /** Rows are recycled, so a row's own state must not describe its item. */
  renderItem: (item: Item) => ReactElement;
}

function listCells<Item>(group: ListGroup<Item>, getItemKey: (item: Item) => string): Cell<Item>[] {
  const { key, header, items } = group;
  const rows = items.map((item, index) => ({
    type: 'row' as const,
    key: `${key}:${getItemKey(item)}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header && rows.length > 0 ? [{ type: 'header', key, header }, ...rows] : rows;
}

/** The virtualized body of a `Screen`. Each non-empty group is drawn as one card of rows. */
export function GroupedList<Item>({
  groups,
  getItemKey,
  renderItem,
  ...listProps
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const { bottomPadding } = use(ScreenInsetsContext);
  // The window is not resized for the keyboard, which would otherwise hide the last results.
  const keyboardHeight = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  const cells = useMemo(
    () => groups.flatMap((group) => listCells(group, getItemKey)),
    [groups, getItemKey],
  );

  return (
    <FlashList
      data={cells}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      renderItem={({ item: cell }) =>
        cell.type === 'header' ? (
          <View style={styles.header}>
            <SectionHeader {...cell.header} />
          </View>
        ) : (
          <View style={[styles.row, cell.isFirst && styles.first, cell.isLast && styles.last]}>
            {renderItem(cell.item)}
          </View>
        )
      }
      // A row added at the top must be visible, not inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={styles.listHeader}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomPadding + keyboardHeight,
      }}
      {...listProps}
    />
  );
}
