import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { OptionTile } from '@/components/ui/OptionTile';
import { HStack } from '@/components/ui/Stack';
import type { Connector } from '@/lib/catalog/catalog';

const FACE_SIZE = 44;

interface ConnectorTileProps {
  connector: Connector;
  onChoose(connector: Connector): void;
}

export function ConnectorTile({ connector, onChoose }: ConnectorTileProps): ReactElement {
  const art = { artKey: connector.artKey, gender: connector.genders[0] };
  return (
    <OptionTile label={connector.name} onPress={() => onChoose(connector)}>
      <HStack style={styles.art}>
        {/* The side view of a panel connector already shows its face. */}
        {connector.isPanel ? null : <ConnectorArt {...art} view="face" width={FACE_SIZE} />}
        <ConnectorArt {...art} width={102} />
      </HStack>
    </OptionTile>
  );
}

const styles = StyleSheet.create({ art: { minHeight: FACE_SIZE, maxWidth: '100%', gap: 6 } });
