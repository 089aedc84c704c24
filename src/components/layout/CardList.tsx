import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/theme/scales';

import { ListSkeleton } from '../skeletons/ListSkeleton';

const HALF_GAP = 5;

interface Props<Item> {
  /** Undefined while the list first loads. */
  items: readonly Item[] | undefined;
  renderItem(item: Item): ReactElement;
  empty?: ReactElement;
  header?: ReactNode;
  columns?: number;
}

/** A list or grid that scrolls clear of the floating button and the keyboard. */
export function CardList<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  header,
  columns = 1,
}: Props<Item>): ReactNode {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const buttonHeight = useSafeAreaInsets().bottom + size.floatingButton;
  const paddingBottom = Math.max(keyboardHeight, buttonHeight) + space.xl;
  if (!items) return <ListSkeleton />;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      numColumns={columns}
      renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      // By default FlashList holds the visible rows in place, which shifts a list that re-sorts.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: space.md - HALF_GAP, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
});
