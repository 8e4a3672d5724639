import X from 'lucide-react-native/icons/x';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { ScreenProps } from '@/components/ui/screen/Screen';
import type { CableQuery } from '@/hooks/cables/useCableQuery';
import type { CableSelection } from '@/hooks/cables/useCableSelection';
import { describeCables, describeCableSum } from '@/lib/cableList/wording';
import { listIds } from '@/lib/db/rows';
import { sumCables } from '@/lib/totals/lengthTotals';
import type { ProjectUnit } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';
import { BulkActions } from './BulkActions';
import { MoveActions } from './MoveActions';

/** Returns the header and footer of the Cables tab while rows are being selected or moved. */
export function getSelectionScreenProps(
  selection: CableSelection,
  query: CableQuery,
  unit: ProjectUnit,
): Omit<ScreenProps, 'children'> {
  const { mode, selectedIds, selectedCables, actions } = selection;
  if (mode === 'move') {
    return {
      title: `Move ${describeCables(selectedCables)}`,
      subtitle: 'Tap a row to move above it',
      leading: <IconButton icon={X} label="Cancel move" onPress={actions.exitMode} />,
      footer: (
        <MoveActions selection={selection} firstCableId={query.sortedCables[0]?.id ?? null} />
      ),
    };
  }

  const isAllSelected = query.matchingCables.every((cable) => selectedIds.has(cable.id));
  const toggleAll = (): void =>
    actions.startMode(
      'select',
      isAllSelected ? [] : [...selectedIds, ...listIds(query.matchingCables)],
    );
  return {
    title: `${formatNumber(selectedCables.length)} selected`,
    subtitle:
      selectedCables.length > 0
        ? describeCableSum(sumCables(selectedCables), unit)
        : 'Tap rows to select them',
    leading: <IconButton icon={X} label="Stop selecting" onPress={actions.exitMode} />,
    actions: (
      <Button
        variant="text"
        label={isAllSelected ? 'Select none' : 'Select all'}
        onPress={toggleAll}
      />
    ),
    footer: <BulkActions selection={selection} isOwnOrder={query.criteria.sortKey === 'own'} />,
  };
}
