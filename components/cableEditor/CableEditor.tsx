import { useState } from 'react';
import type { ReactElement, Ref } from 'react';
import type { CableSource } from '@/hooks/cables/useCableForm';
import type { FormController } from '@/hooks/forms/useRecordForm';
import type { Cable } from '@/lib/cables/cable';
import { CableFormScreen } from './CableFormScreen';

type CableEditorHandle = Pick<FormController, 'requestLeave'>;

interface CableEditorProps {
  /** Undefined for a new cable. It is read once, so give the editor a `key` that names it. */
  cable: Cable | undefined;
  /** Called after Close or Delete. */
  onClose(): void;
  /** The editor accepts no second save, so unmount it here. The default is `onClose`. */
  onSaved?(cableId: string): void;
  ref?: Ref<CableEditorHandle>;
}

/** Cable Detail, as a route or as the pane beside the list. */
export function CableEditor({
  cable,
  onClose,
  onSaved = () => onClose(),
  ref,
}: CableEditorProps): ReactElement {
  const [source, setSource] = useState<CableSource>(
    cable ? { mode: 'edit', cable } : { mode: 'new' },
  );
  return (
    <CableFormScreen
      key={source.mode}
      ref={ref}
      source={source}
      onClose={onClose}
      onSaved={onSaved}
      onDuplicate={(original) => setSource({ mode: 'copy', cable: original })}
    />
  );
}
