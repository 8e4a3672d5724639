import { compact } from 'es-toolkit';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { CableQuery } from '@/hooks/cables/useCableQuery';
import type { CableSelection } from '@/hooks/cables/useCableSelection';
import { useCableWrites } from '@/hooks/cables/useCableWrites';
import { useSaveSchedule } from '@/hooks/schedule/useSaveSchedule';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import type { MenuItem } from '@/hooks/useOverlays';
import { listIds } from '@/lib/db/rows';
import type { CablesView } from './ViewTabs';

interface MoreMenuState {
  view: CablesView;
  query: CableQuery;
  selection: CableSelection;
}

/** Returns the items of the header's "More" menu. */
export function useMoreMenuItems({ view, query, selection }: MoreMenuState): MenuItem[] {
  const { saveOwnOrder } = useCableWrites();
  const openScreen = useOpenProjectScreen();
  const saveSchedule = useSaveSchedule();
  const { startMode } = selection.actions;
  const hasRows = view === 'list' && query.matchingCables.length > 0;
  return compact<MenuItem | false>([
    hasRows && {
      label: 'Select cables',
      icon: CircleCheck,
      onPress: () => startMode('select', []),
    },
    hasRows && {
      label: 'Select all',
      icon: CheckCheck,
      onPress: () => startMode('select', listIds(query.matchingCables)),
    },
    hasRows &&
      query.criteria.sortKey !== 'own' && {
        label: 'Keep this as my own order',
        icon: ListOrdered,
        async onPress() {
          if (await saveOwnOrder(query.sortedCables)) query.updateCriteria({ sortKey: 'own' });
        },
      },
    { label: 'Import', icon: FileInput, onPress: () => openScreen('import') },
    query.sortedCables.length > 0 && {
      label: 'Save as CSV',
      icon: FileSpreadsheet,
      onPress: saveSchedule,
    },
  ]);
}
