import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { ConnectorArt } from '@/components/art/ConnectorArt';
import { OptionTile } from '@/components/ui/OptionTile';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { useCatalog } from '@/hooks/useCatalog';
import type { Connector } from '@/lib/catalog/catalog';
import { listFamilyContents } from '@/lib/catalog/families';
import { ConnectorTile } from './ConnectorTile';
import { TileGrid } from './TileGrid';

interface FamilyStepProps {
  /** Null shows the top-level families. */
  familyId: string | null;
  onOpenFamily(familyId: string): void;
  onChoose(connector: Connector): void;
}

export function FamilyStep({ familyId, onOpenFamily, onChoose }: FamilyStepProps): ReactElement {
  const { steps, groups } = listFamilyContents(familyId, useCatalog());
  return (
    <VStack>
      {familyId === null ? <SectionHeading title="Families" /> : null}
      {steps.length > 0 ? (
        <TileGrid columnCount={3}>
          {steps.map(({ id, name, artKey }) => (
            <OptionTile key={id} label={name} onPress={() => onOpenFamily(id)}>
              <ConnectorArt artKey={artKey} width={90} />
            </OptionTile>
          ))}
        </TileGrid>
      ) : null}
      {groups.map(({ heading, connectors }) => (
        <Fragment key={heading?.id ?? familyId}>
          {heading ? <SectionHeading title={heading.name} /> : null}
          <TileGrid columnCount={2}>
            {connectors.map((connector) => (
              <ConnectorTile key={connector.id} connector={connector} onChoose={onChoose} />
            ))}
          </TileGrid>
        </Fragment>
      ))}
    </VStack>
  );
}
