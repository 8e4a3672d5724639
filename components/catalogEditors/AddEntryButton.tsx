import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import type { CatalogTableName } from '@/lib/catalog/catalog';
import type { Row } from '@/lib/db/tables';
import { EntryEditorOverlay } from './EntryEditorOverlay';
import type { EditorRequest } from './EntryEditorOverlay';

interface AddEntryButtonProps<Name extends CatalogTableName> extends EditorRequest<Name> {
  label: string;
  onAdded(entry: Row<Name>): void;
}

/** Adds an entry from inside a picker. The picker and the form below it stay mounted. */
export function AddEntryButton<Name extends CatalogTableName>({
  label,
  kind,
  entry,
  onAdded,
}: AddEntryButtonProps<Name>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Plus} label={label} variant="text" onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <EntryEditorOverlay
          kind={kind}
          entry={entry}
          onSaved={onAdded}
          onClosed={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
