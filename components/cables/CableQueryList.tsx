import FunnelX from 'lucide-react-native/icons/funnel-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconDrawing } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListBody } from '@/components/ui/screen/ListBody';
import type { CableQuery } from '@/hooks/cables/useCableQuery';
import { useListScroll } from '@/hooks/cables/useListScroll';
import { useLengthUnit } from '@/hooks/useProject';
import { EMPTY_FILTER, isFilterActive } from '@/lib/cableList/filterCables';
import { describeCableSum } from '@/lib/cableList/wording';
import type { Cable } from '@/lib/cables/cable';
import { sumCables } from '@/lib/totals/lengthTotals';
import type { CableGroup } from '@/lib/totals/lengthTotals';
import { FilterPanel } from './FilterPanel';
import { MatchSummary } from './MatchSummary';

interface CableQueryListProps<Group extends CableGroup> {
  query: CableQuery;
  /** The matching cables. A group among them is drawn as a heading. */
  items: readonly (Cable | Group)[];
  renderCable(cable: Cable): ReactElement;
  renderGroup(group: Group): ReactElement;
  isSortable?: boolean;
  listHeader?: ReactNode;
}

/** In a narrower window, "Search" would push the total out of the search bar. */
const FULL_PLACEHOLDER_MIN_WIDTH = 360;

const LIST_PROPS = { getItemType: (item: object) => ('cables' in item ? 'group' : 'cable') };

/** Puts each group before its own cables. */
export function flattenGroups<Group extends CableGroup>(
  groups: readonly Group[],
): (Cable | Group)[] {
  return groups.flatMap((group) => [group, ...group.cables]);
}

/** A list of cables under the search bar and filter that the List and Bench views share. */
export function CableQueryList<Group extends CableGroup>({
  query,
  items,
  renderCable,
  renderGroup,
  isSortable = false,
  listHeader,
}: CableQueryListProps<Group>): ReactElement {
  const unit = useLengthUnit();
  const { width, fontScale } = useWindowDimensions();
  const listRef = useListScroll(items, query);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { criteria, appliedCriteria, updateCriteria } = query;
  const isFiltered = isFilterActive(appliedCriteria.filter);
  const isSorted = isSortable && criteria.sortKey !== 'own';
  const total = describeCableSum(sumCables(query.sortedCables), unit);
  const filterTitle = isSortable ? 'Sort and filter' : 'Filter';

  return (
    <>
      <ListBody
        listRef={listRef}
        listProps={LIST_PROPS}
        items={items}
        renderItem={(item) => ('cables' in item ? renderGroup(item) : renderCable(item))}
        search={{
          query: criteria.searchText,
          placeholder: width / fontScale < FULL_PLACEHOLDER_MIN_WIDTH ? total : `Search ${total}`,
          onChangeQuery: (searchText) => updateCriteria({ searchText }),
          trailing: (
            <IconButton
              icon={SlidersHorizontal}
              label={filterTitle}
              size={18}
              color={isFiltered || isSorted ? 'accent' : 'quiet'}
              onPress={() => setIsFilterOpen(true)}
            />
          ),
        }}
        listHeader={
          isFiltered || appliedCriteria.searchText ? <MatchSummary query={query} /> : listHeader
        }
        emptyState={{
          drawing: <IconDrawing icon={FunnelX} />,
          title: 'No matches',
          message: 'No cable matches all of these filters.',
          action: {
            label: 'Clear filters',
            onPress: () => updateCriteria({ filter: EMPTY_FILTER }),
          },
        }}
      />
      {isFilterOpen ? (
        <FilterPanel
          title={filterTitle}
          query={query}
          isSortable={isSortable}
          onClosed={() => setIsFilterOpen(false)}
        />
      ) : null}
    </>
  );
}
