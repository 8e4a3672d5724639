import FunnelX from 'lucide-react-native/icons/funnel-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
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
import { CableSearchBar } from './CableSearchBar';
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

const LIST_PROPS = {
  getItemType: (item: object) => ('cables' in item ? 'group' : 'cable'),
};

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
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [resetCount, setResetCount] = useState(0);
  const { criteria, appliedCriteria, updateCriteria } = query;
  const isFiltered = isFilterActive(appliedCriteria.filter);
  const isSorted = isSortable && criteria.sortKey !== 'own';
  const filterTitle = isSortable ? 'Sort and filter' : 'Filter';

  function showAllCables(): void {
    updateCriteria({ searchText: '', filter: EMPTY_FILTER });
    setResetCount((count) => count + 1);
  }

  const listRef = useListScroll(items, query, showAllCables);

  return (
    <>
      <ListBody
        listRef={listRef}
        listProps={LIST_PROPS}
        items={items}
        renderItem={(item) => ('cables' in item ? renderGroup(item) : renderCable(item))}
        toolbar={
          <CableSearchBar
            key={resetCount}
            initialText={criteria.searchText}
            total={describeCableSum(sumCables(query.sortedCables), unit)}
            onSearch={(searchText) => updateCriteria({ searchText })}
            trailing={
              <IconButton
                icon={SlidersHorizontal}
                label={filterTitle}
                size={18}
                color={isFiltered || isSorted ? 'accent' : 'quiet'}
                onPress={() => setIsFilterOpen(true)}
              />
            }
          />
        }
        listHeader={
          isFiltered || appliedCriteria.searchText ? <MatchSummary query={query} /> : listHeader
        }
        emptyState={{
          drawing: <IconDrawing icon={FunnelX} />,
          title: 'No matches',
          message: isFiltered
            ? 'No cable matches all of this.'
            : 'Search by label, cable, connector, colour, room or note.',
          action: { label: 'Show all', onPress: showAllCables },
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
