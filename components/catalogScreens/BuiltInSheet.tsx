import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Columns } from '@/components/ui/Columns';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import type { Connector } from '@/lib/catalog/catalog';
import { listCableDetails, listConnectorDetails } from '@/lib/catalog/details';
import type { EntryItem } from '@/lib/catalog/listItems';
import { describeConnector } from '@/lib/catalog/wording';
import { SPACING } from '@/theme/metrics';

interface BuiltInSheetProps {
  item: EntryItem<'cableSpecs' | 'connectors'>;
  onCopy(): void;
  onClosed(): void;
}

function GenderDrawings({ connector }: { connector: Connector }): ReactElement {
  return (
    <Columns>
      {connector.genders.map((gender) => (
        <Card key={gender} style={{ flexGrow: 1, alignItems: 'center' }}>
          <ConnectorArt artKey={connector.artKey} gender={gender} width={128} />
          <ConnectorArt artKey={connector.artKey} gender={gender} view="face" width={52} />
          <Text variant="label" align="center">
            {describeConnector(connector, gender)}
          </Text>
        </Card>
      ))}
    </Columns>
  );
}

/** The read-only figures of a built-in cable or connector. */
export function BuiltInSheet({ item, onCopy, onClosed }: BuiltInSheetProps): ReactElement {
  const catalog = useCatalog();
  const details =
    item.kind === 'connectors'
      ? listConnectorDetails(item.entry, catalog)
      : listCableDetails(item.entry, catalog);
  return (
    <Sheet title={item.entry.name} onClosed={onClosed}>
      {(close) => (
        <VStack gap="md" style={{ paddingHorizontal: SPACING.sm }}>
          {item.kind === 'connectors' ? <GenderDrawings connector={item.entry} /> : null}
          <Card>
            {details.map(({ label, value }) => (
              <HStack key={label} align="baseline" gap="lg">
                <Text color="quiet">{label}</Text>
                <Text
                  variant={value === null ? 'body' : 'control'}
                  color={value === null ? 'quiet' : 'ink'}
                  align="right"
                  grow
                >
                  {value ?? 'Unknown'}
                </Text>
              </HStack>
            ))}
          </Card>
          <Text variant="caption" color="quiet">
            Built in, so it cannot be changed or deleted. Confirm its figures on the maker’s
            datasheet.
          </Text>
          <Button
            icon={Copy}
            label="Copy as your own"
            variant="secondary"
            onPress={() => close(onCopy)}
          />
        </VStack>
      )}
    </Sheet>
  );
}
