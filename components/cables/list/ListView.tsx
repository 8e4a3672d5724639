import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { CableQuery } from '@/hooks/cables/useCableQuery';
import type { CableSelection } from '@/hooks/cables/useCableSelection';
import type { DetailPane } from '@/hooks/cables/useDetailPane';
import { useLengthUnit } from '@/hooks/useProject';
import { describeCableSum } from '@/lib/cableList/wording';
import { describeFromTo } from '@/lib/cables/wording';
import { groupByCableSpec } from '@/lib/totals/lengthTotals';
import type { CableGroup } from '@/lib/totals/lengthTotals';
import { CableQueryList, flattenGroups } from '../CableQueryList';
import { CableRow } from './CableRow';
import { useRowHandlers } from './useRowHandlers';

interface ListViewProps {
  query: CableQuery;
  selection: CableSelection;
  detailPane: DetailPane;
}

export function ListView({ query, selection, detailPane }: ListViewProps): ReactElement {
  const unit = useLengthUnit();
  const { matchingCables } = query;
  const { sortKey } = query.appliedCriteria;
  const { catalog, rooms, warningsByCableId } = query.context;
  const rowHandlers = useRowHandlers(selection, detailPane.actions, sortKey === 'own');
  const items = useMemo(
    () =>
      sortKey === 'cable'
        ? flattenGroups(groupByCableSpec(matchingCables, catalog))
        : matchingCables,
    [sortKey, matchingCables, catalog],
  );

  return (
    <CableQueryList<CableGroup>
      isSortable={selection.mode !== 'move'}
      query={query}
      items={items}
      renderGroup={(group) => (
        <SectionHeading title={group.name} value={describeCableSum(group, unit)} />
      )}
      renderCable={(cable) => (
        <CableRow
          cable={cable}
          catalog={catalog}
          unit={unit}
          fromTo={describeFromTo(cable, rooms)}
          warnings={warningsByCableId.get(cable.id)}
          mode={selection.mode}
          isSelected={selection.selectedIds.has(cable.id) || cable.id === detailPane.cableId}
          {...rowHandlers}
        />
      )}
    />
  );
}
