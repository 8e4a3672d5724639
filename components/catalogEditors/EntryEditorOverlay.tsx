import type { ComponentType, ReactElement } from 'react';
import { Overlay } from '@/components/ui/overlays/Overlay';
import type { CatalogTableName } from '@/lib/catalog/catalog';
import type { Row } from '@/lib/db/tables';
import { CableSpecEditor } from './CableSpecEditor';
import { CableTypeEditor } from './CableTypeEditor';
import { ConnectorEditor } from './ConnectorEditor';
import type { EntryEditorProps } from './entryEditorProps';
import { FamilyEditor } from './FamilyEditor';

export interface EditorRequest<Name extends CatalogTableName = CatalogTableName> {
  kind: Name;
  entry: Partial<Row<Name>>;
}

interface EntryEditorOverlayProps<Name extends CatalogTableName> extends EditorRequest<Name> {
  onSaved?(entry: Row<Name>): void;
  onClosed(): void;
}

const EDITORS: {
  [Name in CatalogTableName]: { noun: string; Editor: ComponentType<EntryEditorProps<Row<Name>>> };
} = {
  cableTypes: { noun: 'cable type', Editor: CableTypeEditor },
  cableSpecs: { noun: 'catalogue cable', Editor: CableSpecEditor },
  connectorFamilies: { noun: 'family', Editor: FamilyEditor },
  connectors: { noun: 'connector', Editor: ConnectorEditor },
};

/** An overlay and not a route, because no route can appear above the native modal of a picker. */
export function EntryEditorOverlay<Name extends CatalogTableName>({
  kind,
  entry,
  onSaved,
  onClosed,
}: EntryEditorOverlayProps<Name>): ReactElement {
  const title = `${entry.id === undefined ? 'New' : 'Edit'} ${EDITORS[kind].noun}`;
  const Editor: ComponentType<EntryEditorProps<Row<Name>>> = EDITORS[kind].Editor;
  return (
    <Overlay title={title} onClosed={onClosed}>
      {(close) => (
        <Editor
          title={title}
          entry={entry}
          onSaved={(savedEntry) => close(() => onSaved?.(savedEntry))}
          onClose={() => close()}
        />
      )}
    </Overlay>
  );
}
