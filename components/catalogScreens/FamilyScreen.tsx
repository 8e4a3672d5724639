import type { ReactElement } from 'react';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { useCatalog } from '@/hooks/useCatalog';
import type { ConnectorFamily } from '@/lib/catalog/catalog';
import { describeFamilyPath } from '@/lib/catalog/families';
import { listFamilyItems } from '@/lib/catalog/listItems';
import { buildNewConnector } from '@/lib/catalog/newEntries';
import { CatalogListScreen } from './CatalogListScreen';
import { useEntryActions } from './useEntryActions';

export function FamilyScreen({ family }: { family: ConnectorFamily }): ReactElement {
  const catalog = useCatalog();
  const entryActions = useEntryActions();
  const addAction = {
    label: 'Add your own connector',
    onPress: () =>
      entryActions.openEditor({ kind: 'connectors', entry: buildNewConnector(family.id, catalog) }),
  };
  return (
    <CatalogListScreen
      title={describeFamilyPath(family.id, catalog)}
      subtitle="Connector family"
      addAction={addAction}
      items={listFamilyItems(family.id, catalog)}
      entryActions={entryActions}
      emptyState={{
        drawing: <ConnectorArt artKey={family.artKey} width={192} />,
        title: 'No connectors in this family yet',
        message: 'Add one, and every project can use it.',
        action: { ...addAction, label: 'Add a connector' },
      }}
    />
  );
}
