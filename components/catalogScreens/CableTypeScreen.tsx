import type { ReactElement } from 'react';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { useCatalog } from '@/hooks/useCatalog';
import type { CableType } from '@/lib/catalog/catalog';
import { listCableTypeItems } from '@/lib/catalog/listItems';
import { CatalogListScreen } from './CatalogListScreen';
import { useEntryActions } from './useEntryActions';

export function CableTypeScreen({ cableType }: { cableType: CableType }): ReactElement {
  const catalog = useCatalog();
  const entryActions = useEntryActions();
  const addAction = {
    label: 'Add your own cable',
    onPress: () =>
      entryActions.openEditor({ kind: 'cableSpecs', entry: { cableTypeId: cableType.id } }),
  };
  return (
    <CatalogListScreen
      title={cableType.name}
      subtitle="Cable type"
      addAction={addAction}
      items={listCableTypeItems(cableType.id, catalog)}
      entryActions={entryActions}
      emptyState={{
        drawing: <ConnectorArt artKey="bare" width={192} />,
        title: 'No cables of this type yet',
        message: 'Add one, and every project can use it.',
        action: { ...addAction, label: 'Add a cable' },
      }}
    />
  );
}
