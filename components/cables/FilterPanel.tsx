import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { toOptions } from '@/components/ui/option';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { CableQuery } from '@/hooks/cables/useCableQuery';
import {
  EMPTY_FILTER,
  isFilterActive,
  listFacetOptions,
  toggleFilterOption,
} from '@/lib/cableList/filterCables';
import { SORT_LABELS } from '@/lib/cableList/sortCables';
import { formatCount } from '@/lib/text/phrases';
import { sumCables } from '@/lib/totals/lengthTotals';

const SORT_OPTIONS = toOptions(SORT_LABELS);

function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title}>
      <SectionHeading title={title} />
      <ChipRow wrap>{children}</ChipRow>
    </View>
  );
}

interface FilterPanelProps {
  title: string;
  query: CableQuery;
  isSortable: boolean;
  onClosed(): void;
}

/** Each choice applies at once, so the main button only closes the panel. */
export function FilterPanel({
  title,
  query,
  isSortable,
  onClosed,
}: FilterPanelProps): ReactElement {
  const { criteria, context, sortedCables, matchingCables, updateCriteria } = query;
  const { filter, sortKey } = criteria;
  // Computed once, so that a chip never disappears from under the finger that clears it.
  const [facets] = useState(() => listFacetOptions(sortedCables, filter, context));

  const renderFooter = (close: () => void): ReactElement => (
    <Columns>
      {isFilterActive(filter) ? (
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={() => updateCriteria({ filter: EMPTY_FILTER })}
        />
      ) : null}
      <Button
        label={`Show ${formatCount(sumCables(matchingCables).pieceCount, 'cable')}`}
        onPress={close}
      />
    </Columns>
  );

  return (
    <Overlay title={title} onClosed={onClosed}>
      {(close) => (
        <Panel title={title} onClose={close} footer={renderFooter(close)}>
          <ScrollBody>
            {isSortable ? (
              <ChipGroup title="Sort by">
                {SORT_OPTIONS.map(({ value, label }) => (
                  <Chip
                    key={value}
                    label={label}
                    isSelected={value === sortKey}
                    onPress={() => updateCriteria({ sortKey: value })}
                  />
                ))}
              </ChipGroup>
            ) : null}
            {facets.map((facet) => (
              <ChipGroup key={facet.key} title={facet.title}>
                {facet.options.map(({ id, name }) => (
                  <Chip
                    key={id}
                    label={name}
                    isMultiSelect
                    isSelected={filter[facet.key].includes(id)}
                    onPress={() =>
                      updateCriteria({ filter: toggleFilterOption(filter, facet.key, id) })
                    }
                  />
                ))}
              </ChipGroup>
            ))}
          </ScrollBody>
        </Panel>
      )}
    </Overlay>
  );
}
