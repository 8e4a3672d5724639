import { FlashList } from '@shopify/flash-list';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { EmptyState, IconDrawing } from '../EmptyState';
import type { EmptyStateProps } from '../EmptyState';
import { SearchBar } from '../SearchBar';
import type { SearchBarProps } from '../SearchBar';
import { CONTENT_GAP, layoutStyles, useContentPadding } from './layout';

export interface ListBodyProps<Item> {
  items: readonly Item[];
  /** Rows are recycled, so a row must keep no state of its own. */
  renderItem(item: Item, index: number): ReactElement;
  /** Omitted for a list that always has rows. */
  emptyState?: EmptyStateProps;
  search?: SearchBarProps;
  /** Controls that stay above the list and its search bar. */
  toolbar?: ReactNode;
  /** Content that scrolls with the rows, before and after them. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** The space below each row. */
  rowGap?: number;
  listRef?: Ref<FlashListRef<Item>>;
  listProps?: Partial<FlashListProps<Item>>;
}

const getItemKey = (item: { id: string }): string => item.id;

// The default keeps the old first row in place, which hides a row added or restored above it.
const SCROLL_ANCHORING = { disabled: true };

// Most rows hold a drawing, so fewer than the default are kept ready off screen.
const DRAW_DISTANCE = 160;

function NoMatches({ query, onChangeQuery }: SearchBarProps): ReactElement {
  return (
    <EmptyState
      drawing={<IconDrawing icon={SearchX} />}
      title="No matches"
      message={`Nothing here matches “${query.trim()}”.`}
      action={{ label: 'Show all', onPress: () => onChangeQuery('') }}
    />
  );
}

/** A virtualized list with its search bar and empty states, for the body of a `Screen` or a `Panel`. */
export function ListBody<Item extends { id: string }>({
  items,
  renderItem,
  emptyState,
  search,
  toolbar,
  listHeader,
  listFooter,
  rowGap = CONTENT_GAP,
  listRef,
  listProps,
}: ListBodyProps<Item>): ReactElement {
  const padding = useContentPadding();
  const searchBar = search && (items.length > 0 || search.query) ? <SearchBar {...search} /> : null;
  const hasControls = Boolean(toolbar || searchBar);

  return (
    <View style={[layoutStyles.fill, layoutStyles.column]}>
      {hasControls ? (
        <View style={styles.controls}>
          {toolbar}
          {searchBar}
        </View>
      ) : null}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: rowGap }}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          listHeader ? <View style={styles.listHeader}>{listHeader}</View> : null
        }
        ListFooterComponent={
          listFooter ? <View style={layoutStyles.spaced}>{listFooter}</View> : null
        }
        ListEmptyComponent={
          search?.query.trim() ? (
            <NoMatches {...search} />
          ) : (
            emptyState && <EmptyState {...emptyState} />
          )
        }
        contentContainerStyle={hasControls ? { ...padding, paddingTop: 0 } : padding}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        drawDistance={DRAW_DISTANCE}
        tabIndex={0}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: CONTENT_GAP,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: CONTENT_GAP,
  },
  listHeader: { gap: CONTENT_GAP, paddingBottom: CONTENT_GAP },
});
