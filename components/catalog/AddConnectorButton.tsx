import type { ReactElement } from 'react';
import { AddEntryButton } from '@/components/catalogEditors/AddEntryButton';
import { useCatalog } from '@/hooks/useCatalog';
import type { Connector } from '@/lib/catalog/catalog';
import { buildNewConnector } from '@/lib/catalog/newEntries';

interface AddConnectorButtonProps {
  familyId: string | null;
  initialName?: string;
  onAdded(connector: Connector): void;
}

export function AddConnectorButton({
  familyId,
  initialName,
  onAdded,
}: AddConnectorButtonProps): ReactElement {
  const entry = { ...buildNewConnector(familyId, useCatalog()), name: initialName?.trim() };
  return (
    <AddEntryButton
      label="Add your own connector"
      kind="connectors"
      entry={entry}
      onAdded={onAdded}
    />
  );
}
