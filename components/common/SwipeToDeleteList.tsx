import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { useListProps } from '@/components/layout/useListProps';
import { colors, radii, sizes, space } from '@/constants/theme';

import { cardSurfaceStyle } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type SwipeToDeleteListProps<Item> = {
  items: Item[];
  header: ReactElement;
  emptyState: ReactElement;
  /** Enough rows to fill the first screen under `header`. */
  initialRowCount: number;
  renderContent: (item: Item, index: number) => ReactNode;
  /** With position keys, a new search updates the rows instead of remounting. */
  getKey: (item: Item, index: number) => string;
  getTestId?: (item: Item) => string;
  getDeleteLabel: (item: Item) => string;
  onOpen: (item: Item) => void;
  onDelete: (item: Item) => void;
};

const ACTION_WIDTH = 72;

export function SwipeToDeleteList<Item>(props: SwipeToDeleteListProps<Item>) {
  const { renderContent, getKey, getTestId, getDeleteLabel, onOpen, onDelete } = props;
  const [swipedKey, setSwipedKey] = useState<string | null>(null);
  const isSwipingRef = useRef(false);
  const listRef = useRef<SwipeListView<Item>>(null);

  // An open row must not offer to delete an item that has taken its key.
  useEffect(() => listRef.current?.closeAllOpenRows(), [props.items]);

  function removeDeleteButton(closedKey: string) {
    // A new swipe interrupts the closing animation, which then also reports the row as closed.
    if (!isSwipingRef.current) setSwipedKey((key) => (key === closedKey ? null : key));
  }

  return (
    <SwipeListView
      ref={listRef}
      {...useListProps()}
      data={props.items}
      extraData={swipedKey}
      keyExtractor={getKey}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      initialNumToRender={props.initialRowCount}
      disableRightSwipe
      rightOpenValue={-(ACTION_WIDTH + space.xs)}
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      useNativeDriver={Platform.OS !== 'web'}
      swipeGestureBegan={(key) => {
        isSwipingRef.current = true;
        setSwipedKey(key);
      }}
      onRowDidClose={removeDeleteButton}
      // Releasing a mouse drag also presses the row, in the same task as this event.
      swipeGestureEnded={() => setTimeout(() => (isSwipingRef.current = false))}
      renderItem={({ item, index }) => (
        <View style={styles.rowBackground}>
          <Touchable
            testID={getTestId?.(item)}
            style={[cardSurfaceStyle, styles.row]}
            onPress={() => {
              if (!isSwipingRef.current) onOpen(item);
            }}
          >
            {renderContent(item, index)}
          </Touchable>
        </View>
      )}
      renderHiddenItem={({ item, index }, rows) => (
        <View style={styles.actions}>
          {getKey(item, index) === swipedKey && (
            <Touchable
              aria-label={getDeleteLabel(item)}
              style={styles.deleteButton}
              onPress={() => {
                rows[getKey(item, index)]?.closeRow();
                onDelete(item);
              }}
            >
              <Icon name="trash-outline" color={colors.ground} size={sizes.iconLarge} />
            </Touchable>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Hides the delete button behind a row that is translucent while pressed.
  rowBackground: { backgroundColor: colors.ground, borderRadius: radii.md },
  row: { padding: space.sm, userSelect: 'none' },
  actions: { flex: 1, alignItems: 'flex-end', padding: sizes.border },
  deleteButton: {
    flex: 1,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.danger,
  },
});
