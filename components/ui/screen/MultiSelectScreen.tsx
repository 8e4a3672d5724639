import { xor } from 'es-toolkit';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useSubmitOnce } from '@/hooks/forms/useSubmitOnce';
import { navigateBack } from '@/hooks/navigateBack';
import { listIds } from '@/lib/db/rows';
import { SPACING } from '@/theme/metrics';
import { Button } from '../Button';
import type { EmptyStateProps } from '../EmptyState';
import { OptionRow } from '../OptionRow';
import { ListScreen } from './ListScreen';

interface MultiSelectScreenProps<Item> {
  title: string;
  subtitle: string;
  /** Shown only while there are items. */
  listHeader: ReactNode;
  items: readonly Item[];
  describeItem(item: Item): string;
  initialItems?: readonly Item[];
  emptyState: EmptyStateProps;
  getSubmitLabel(selectedItems: readonly Item[]): string;
  /** The screen closes when this resolves to true. */
  onSubmit(selectedItems: readonly Item[]): Promise<boolean>;
}

/** A list of checkboxes with Select all, and one action on the selection. */
export function MultiSelectScreen<Item extends { id: string; name: string }>({
  items,
  listHeader,
  describeItem,
  initialItems = [],
  getSubmitLabel,
  onSubmit,
  ...screenProps
}: MultiSelectScreenProps<Item>): ReactElement {
  const [selectedIds, setSelectedIds] = useState(() => listIds(initialItems));
  const selectedIdSet = new Set(selectedIds);
  const selectedItems = items.filter(({ id }) => selectedIdSet.has(id));
  const isAllSelected = selectedItems.length === items.length;
  const hasItems = items.length > 0;
  const submitSelection = useSubmitOnce(() => onSubmit(selectedItems), navigateBack);

  return (
    <ListScreen
      {...screenProps}
      actions={
        items.length > 1 && (
          <Button
            variant="text"
            label={isAllSelected ? 'Select none' : 'Select all'}
            onPress={() => setSelectedIds(isAllSelected ? [] : listIds(items))}
          />
        )
      }
      listHeader={hasItems && listHeader}
      items={items}
      rowGap={SPACING.xs}
      renderItem={(item) => (
        <OptionRow
          label={item.name}
          description={describeItem(item)}
          isMultiSelect
          isSelected={selectedIdSet.has(item.id)}
          onPress={() => setSelectedIds((ids) => xor(ids, [item.id]))}
        />
      )}
      footer={
        hasItems && (
          <Button
            label={getSubmitLabel(selectedItems)}
            disabled={selectedItems.length === 0}
            onPress={submitSelection}
          />
        )
      }
    />
  );
}
