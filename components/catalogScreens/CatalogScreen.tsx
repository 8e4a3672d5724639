import type { FlashListRef } from '@shopify/flash-list';
import Cable from 'lucide-react-native/icons/cable';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plug from 'lucide-react-native/icons/plug';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { IconDrawing } from '@/components/ui/EmptyState';
import { toOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCatalog } from '@/hooks/useCatalog';
import { useOverlays } from '@/hooks/useOverlays';
import { listCableItems, listConnectorItems } from '@/lib/catalog/listItems';
import type { CatalogItem } from '@/lib/catalog/listItems';
import { formatCount, joinDetails } from '@/lib/text/phrases';
import { CatalogListScreen } from './CatalogListScreen';
import { useEntryActions } from './useEntryActions';

const TAB_LABELS = { cables: 'Cables', connectors: 'Connectors' };

type Tab = keyof typeof TAB_LABELS;

const SEARCH_PLACEHOLDERS: Record<Tab, string> = {
  cables: 'Search: 9451, Cat6, 12/2…',
  connectors: 'Search: Phoenix, DB9, NL4…',
};

const ADD_CHOICES = [
  { kind: 'cableSpecs', label: 'New cable', icon: Cable },
  { kind: 'cableTypes', label: 'New cable type', icon: FolderPlus },
  { kind: 'connectors', label: 'New connector', icon: Plug },
  { kind: 'connectorFamilies', label: 'New connector family', icon: FolderPlus },
] as const;

export function CatalogScreen(): ReactElement {
  const catalog = useCatalog();
  const entryActions = useEntryActions();
  const { showMenu } = useOverlays();
  const listRef = useRef<FlashListRef<CatalogItem>>(null);
  const [tab, setTab] = useState<Tab>('cables');
  const [query, setQuery] = useState('');
  const items =
    tab === 'cables' ? listCableItems(query, catalog) : listConnectorItems(query, catalog);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [tab, query]);

  function openAddMenu(): void {
    showMenu({
      title: 'Add your own',
      items: ADD_CHOICES.map(({ kind, ...item }) => ({
        ...item,
        onPress: () => entryActions.openEditor({ kind, entry: {} }),
      })),
    });
  }

  return (
    <CatalogListScreen
      title="Catalogue"
      subtitle={joinDetails(
        formatCount(catalog.cableSpecs.all.length, 'cable'),
        formatCount(catalog.connectors.all.length, 'connector'),
      )}
      addAction={{ label: 'Add your own', onPress: openAddMenu }}
      toolbar={
        <SegmentedControl
          isTabs
          label="Catalogue section"
          options={toOptions(TAB_LABELS)}
          value={tab}
          onChange={setTab}
        />
      }
      search={{ query, onChangeQuery: setQuery, placeholder: SEARCH_PLACEHOLDERS[tab] }}
      items={items}
      listRef={listRef}
      entryActions={entryActions}
      emptyState={{
        drawing: <IconDrawing icon={Cable} />,
        title: 'Nothing here yet',
        message: 'Add your own cables and connectors.',
      }}
    />
  );
}
