import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import type { CableSpec } from '@/lib/catalog/catalog';
import { summarizeEntry } from '@/lib/catalog/details';
import type { EntryItem } from '@/lib/catalog/listItems';
import { CrossSection } from './CrossSection';
import type { EntryActions } from './useEntryActions';

const ART_WIDTH = 84;

/** These types have no cores to draw, so the face of their usual connector stands for them. */
const FACE_ART_KEYS_BY_CABLE_TYPE: Record<string, string> = {
  fibre: 'opticalcon-duo',
  display: 'hdmi',
  usb: 'usb-a',
};

function CableArt({ spec }: { spec: CableSpec | undefined }): ReactElement {
  const artKey = spec && FACE_ART_KEYS_BY_CABLE_TYPE[spec.cableTypeId];
  return artKey ? <ConnectorArt artKey={artKey} view="face" /> : <CrossSection spec={spec} />;
}

function EntryArt({ item }: { item: EntryItem }): ReactElement {
  const catalog = useCatalog();
  switch (item.kind) {
    case 'cableTypes':
      return (
        <CableArt
          spec={catalog.cableSpecs.all.find((spec) => spec.cableTypeId === item.entry.id)}
        />
      );
    case 'cableSpecs':
      return <CableArt spec={item.entry} />;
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
