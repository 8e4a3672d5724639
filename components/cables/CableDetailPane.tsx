import type { ReactElement } from 'react';
import { CableEditor } from '@/components/cableEditor/CableEditor';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import type { DetailPane } from '@/hooks/cables/useDetailPane';
import { useOverlays } from '@/hooks/useOverlays';
import type { Cable } from '@/lib/cables/cable';
import { LeadIllustration } from './LeadIllustration';

/** The editor that stands beside the list in a wide window. */
export function CableDetailPane({
  cables,
  cableId,
  editorKey,
  editorRef,
  actions,
}: DetailPane & { cables: readonly Cable[] }): ReactElement {
  const { showToast } = useOverlays();
  const cable = cables.find(({ id }) => id === cableId);

  function showSavedCable(savedId: string): void {
    actions.showCable(savedId);
    showToast({ message: 'Cable saved' });
  }

  if (cable || cableId === NEW_RECORD_ID) {
    return (
      <CableEditor
        key={editorKey}
        ref={editorRef}
        cable={cable}
        onSaved={showSavedCable}
        onClose={() => actions.showCable(null)}
      />
    );
  }
  return (
    <ScrollScreen title="Cable detail" leading={null}>
      <EmptyState
        drawing={<LeadIllustration />}
        title="No cable open"
        message="Choose a cable from the list to see it and edit it here."
      />
    </ScrollScreen>
  );
}
