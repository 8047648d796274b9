import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { useScrollProps } from '@/components/layout/ScrollContent';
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
  getTestId?: (item: Item) => string;
  getDeleteLabel: (item: Item) => string;
  onOpen: (item: Item) => void;
  onDelete: (item: Item) => void;
};

const ACTION_WIDTH = 72;

export function SwipeToDeleteList<Item extends { id: string }>(
  props: SwipeToDeleteListProps<Item>,
) {
  const { renderContent, getTestId, getDeleteLabel, onOpen, onDelete } = props;
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const isSwipingRef = useRef(false);

  return (
    <SwipeListView
      {...useScrollProps(space.xs)}
      data={props.items}
      extraData={swipedId}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.emptyState}
      initialNumToRender={props.initialRowCount}
      windowSize={3}
      disableRightSwipe
      rightOpenValue={-(ACTION_WIDTH + space.xs)}
      recalculateHiddenLayout
      closeOnRowPress={false}
      useNativeDriver={Platform.OS !== 'web'}
      swipeGestureBegan={(id) => {
        isSwipingRef.current = true;
        setSwipedId(id);
      }}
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
      renderHiddenItem={({ item }, rows) => (
        <View style={styles.actions}>
          {item.id === swipedId && (
            <Touchable
              aria-label={getDeleteLabel(item)}
              style={styles.deleteButton}
              onPress={() => {
                rows[item.id]?.closeRow();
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
