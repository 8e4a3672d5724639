import { useMemo, useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { FormController } from '@/hooks/forms/useRecordForm';
import { useIsSplitView } from '@/hooks/useIsSplitView';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';

type EditorHandle = Pick<FormController, 'requestLeave'>;

export interface DetailPaneActions {
  /** Opens the editor: in the pane of a wide window, and otherwise as a screen. */
  openCable(cableId: string): void;
  /** Closes the pane, after asking about any unsaved changes, then calls `onClosed`. */
  requestClose(onClosed: () => void): void;
  /** Replaces the pane's editor without asking. Null closes it. */
  showCable(cableId: string | null): void;
}

export interface DetailPane {
  cableId: string | null;
  /** Changes whenever the editor must start again from the stored cable. */
  editorKey: number;
  editorRef: RefObject<EditorHandle | null>;
  /** Keeps its identity, for memoized rows. */
  actions: DetailPaneActions;
}

export function useDetailPane(): DetailPane {
  const isSplitView = useIsSplitView();
  const openScreen = useOpenProjectScreen();
  const editorRef = useRef<EditorHandle>(null);
  const [cableId, setCableId] = useState<string | null>(null);
  const [editorKey, setEditorKey] = useState(0);

  const actions = useMemo(() => {
    function showCable(id: string | null): void {
      setCableId(id);
      setEditorKey((key) => key + 1);
    }

    function requestClose(onClosed: () => void): void {
      function closePane(): void {
        showCable(null);
        onClosed();
      }
      if (editorRef.current) editorRef.current.requestLeave(closePane);
      else closePane();
    }

    function openCable(id: string): void {
      if (isSplitView) requestClose(() => showCable(id));
      else openScreen(`cable/${id}`);
    }

    return { showCable, requestClose, openCable };
  }, [isSplitView, openScreen]);

  return { cableId: isSplitView ? cableId : null, editorKey, editorRef, actions };
}
