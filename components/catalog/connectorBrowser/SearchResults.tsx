import { useState } from 'react';
import type { ReactElement } from 'react';
import { EndArt } from '@/components/art/ConnectorArt';
import { Button } from '@/components/ui/Button';
import { OptionTile } from '@/components/ui/OptionTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { BLANK_END } from '@/lib/cables/cable';
import type { Connector } from '@/lib/catalog/catalog';
import { isFerruleQuery, searchConnectors } from '@/lib/catalog/search';
import { formatCount } from '@/lib/text/phrases';
import { ConnectorTile } from './ConnectorTile';
import { TileGrid } from './TileGrid';

/** Bounds the number of drawings that one keystroke renders. */
const INITIAL_RESULT_COUNT = 12;

interface SearchResultsProps {
  query: string;
  onChoose(connector: Connector): void;
  onChooseFerrule?(): void;
}

export function SearchResults({
  query,
  onChoose,
  onChooseFerrule,
}: SearchResultsProps): ReactElement {
  const [expandedQuery, setExpandedQuery] = useState('');
  const connectors = searchConnectors(query, useCatalog());
  const shownConnectors =
    query === expandedQuery ? connectors : connectors.slice(0, INITIAL_RESULT_COUNT);
  const offersFerrule = onChooseFerrule !== undefined && isFerruleQuery(query);
  const matchCount = connectors.length + Number(offersFerrule);
  return (
    <VStack>
      <SectionHeading
        title={matchCount > 0 ? formatCount(matchCount, 'match', 'matches') : 'No matches'}
      />
      {matchCount > 0 ? (
        <TileGrid columnCount={2}>
          {offersFerrule ? (
            <OptionTile label="Ferrules" onPress={onChooseFerrule}>
              <EndArt end={{ ...BLANK_END, kind: 'ferrule', ferruleConductors: 3 }} width={102} />
            </OptionTile>
          ) : null}
          {shownConnectors.map((connector) => (
            <ConnectorTile key={connector.id} connector={connector} onChoose={onChoose} />
          ))}
        </TileGrid>
      ) : (
        <Text color="quiet">Try another name, or clear the search to browse the families.</Text>
      )}
      {shownConnectors.length < connectors.length ? (
        <Button
          variant="secondary"
          label={`Show all ${matchCount}`}
          onPress={() => setExpandedQuery(query)}
        />
      ) : null}
    </VStack>
  );
}
