import { useState } from 'react';
import type { ReactElement } from 'react';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { SplitView } from '@/components/ui/screen/SplitView';
import { useCables } from '@/hooks/cables/useCables';
import { useDetailPane } from '@/hooks/cables/useDetailPane';
import { CableDetailPane } from './CableDetailPane';
import { CablesPane } from './CablesPane';
import type { CablesView } from './ViewTabs';

export function CablesScreen(): ReactElement {
  const cables = useCables();
  const detailPane = useDetailPane();
  const [view, setView] = useState<CablesView>('list');
  const isAdding = detailPane.cableId === NEW_RECORD_ID;
  const hasDetail = isAdding || (view === 'list' && cables.length > 0);

  function changeView(nextView: CablesView): void {
    if (nextView !== view) detailPane.actions.requestClose(() => setView(nextView));
  }

  return (
    <SplitView
      list={
        <CablesPane cables={cables} view={view} onChangeView={changeView} detailPane={detailPane} />
      }
      detail={hasDetail ? <CableDetailPane cables={cables} {...detailPane} /> : null}
    />
  );
}
