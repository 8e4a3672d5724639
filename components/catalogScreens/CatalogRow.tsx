import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { CableSpecArt } from '@/components/catalog/CableSpecArt';
import { CrossSectionArt } from '@/components/catalog/CrossSectionArt';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { getTypeCrossSection } from '@/lib/art/crossSections';
import { summarizeEntry } from '@/lib/catalog/details';
import type { EntryItem } from '@/lib/catalog/listItems';
import type { EntryActions } from './useEntryActions';

const ART_WIDTH = 84;

function EntryArt({ item }: { item: EntryItem }): ReactElement {
  switch (item.kind) {
    case 'cableTypes':
      return <CrossSectionArt {...getTypeCrossSection(item.entry.id)} />;
    case 'cableSpecs':
      return <CableSpecArt spec={item.entry} />;
    case 'connectorFamilies':
      return <ConnectorArt artKey={item.entry.artKey} width={ART_WIDTH} />;
    case 'connectors':
      return (
        <ConnectorArt artKey={item.entry.artKey} gender={item.entry.genders[0]} width={ART_WIDTH} />
      );
  }
}

export function CatalogRow({
  item,
  actions,
}: {
  item: EntryItem;
  actions: EntryActions;
}): ReactElement {
  const summary = summarizeEntry(item, useCatalog());
  const { name, builtIn } = item.entry;
  const openItem = (): void => actions.openItem(item);
  const content = (
    <HStack gap="md" grow>
      <EntryArt item={item} />
      <VStack gap="xxs" grow>
        <HStack wrap>
          <Text variant="control">{name}</Text>
          {builtIn ? null : <Badge label="Yours" tone="accent" />}
        </HStack>
        <Text variant="caption" color="quiet">
          {summary}
        </Text>
      </VStack>
    </HStack>
  );
  if (!builtIn)
    return (
      <RowCard header={content} onPress={openItem} onOpenMenu={() => actions.openMenu(item)} />
    );
  return (
    <Card onPress={openItem}>
      <HStack>
        {content}
        <Icon icon={ChevronRight} size={18} color="quiet" />
      </HStack>
    </Card>
  );
}
