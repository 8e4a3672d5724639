import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/screen/Screen';
import { useCableQuery } from '@/hooks/cables/useCableQuery';
import { useCableSelection } from '@/hooks/cables/useCableSelection';
import type { DetailPane } from '@/hooks/cables/useDetailPane';
import { useOverlays } from '@/hooks/useOverlays';
import { useProject } from '@/hooks/useProject';
import type { Cable } from '@/lib/cables/cable';
import { BenchView } from './bench/BenchView';
import { getSelectionScreenProps } from './bulk/selectionScreenProps';
import { ListView } from './list/ListView';
import { NoCables } from './NoCables';
import { TotalsView } from './totals/TotalsView';
import { useMoreMenuItems } from './useMoreMenuItems';
import { ViewTabs } from './ViewTabs';
import type { CablesView } from './ViewTabs';

interface CablesPaneProps {
  cables: readonly Cable[];
  view: CablesView;
  onChangeView(view: CablesView): void;
  detailPane: DetailPane;
}

/** The Cables tab without its detail pane: the header, and the List, Totals or Bench view. */
export function CablesPane({
  cables,
  view,
  onChangeView,
  detailPane,
}: CablesPaneProps): ReactElement {
  const project = useProject();
  const { showMenu } = useOverlays();
  const query = useCableQuery(cables);
  const selection = useCableSelection(cables, detailPane.actions.requestClose);
  const menuItems = useMoreMenuItems({ view, query, selection });
  const isBrowsing = selection.mode === 'browse';
  const addCable = (): void => detailPane.actions.openCable(NEW_RECORD_ID);
  const openMenu = (): void => showMenu({ title: 'Cables', items: menuItems });

  const actions = (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={openMenu} />
      {view === 'bench' ? null : <IconButton icon={Plus} label="Add cable" onPress={addCable} />}
    </>
  );
  const screenProps = isBrowsing
    ? { title: 'Cables', subtitle: project.name, actions }
    : getSelectionScreenProps(selection, query, project.lengthUnit);

  if (cables.length === 0) {
    return (
      <Screen {...screenProps}>
        <NoCables onAdd={addCable} />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps}>
      {isBrowsing ? <ViewTabs view={view} onChange={onChangeView} /> : null}
      {view === 'list' ? (
        <ListView query={query} selection={selection} detailPane={detailPane} />
      ) : null}
      {view === 'totals' ? <TotalsView cables={cables} /> : null}
      {view === 'bench' ? <BenchView query={query} /> : null}
    </Screen>
  );
}
