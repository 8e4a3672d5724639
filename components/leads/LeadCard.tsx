import type { ReactElement } from 'react';
import { CableDrawing } from '@/components/art/CableDrawing';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { DESIGN_DEFAULTS } from '@/lib/cables/cable';
import { describeEnd } from '@/lib/cables/wording';
import { describeCableSpec } from '@/lib/catalog/wording';
import type { Lead } from '@/lib/leads/commonLeads';
import { joinDetails } from '@/lib/text/phrases';

interface LeadCardProps {
  lead: Lead;
  onPress(): void;
  /** A built-in lead has no menu. */
  onOpenMenu(): void;
}

export function LeadCard({ lead, onPress, onOpenMenu }: LeadCardProps): ReactElement {
  const catalog = useCatalog();
  const specName = describeCableSpec(catalog.cableSpecs.getById(lead.cableSpecId), catalog);
  const name = <Text variant="strong">{lead.name}</Text>;
  const details = (
    <>
      <CableDrawing
        cable={{ ...lead, jacketColour: lead.jacketColour ?? DESIGN_DEFAULTS.jacketColour }}
      />
      <HStack align="flex-start">
        <Text variant="caption" grow>
          {describeEnd(lead.endA, catalog)}
        </Text>
        <Text variant="caption" align="right" grow>
          {describeEnd(lead.endB, catalog)}
        </Text>
      </HStack>
      <Text variant="caption" color="quiet">
        {joinDetails(specName, lead.bought && 'Bought')}
      </Text>
    </>
  );

  if (lead.builtIn) {
    return (
      <Card gap="xs" onPress={onPress}>
        {name}
        {details}
      </Card>
    );
  }
  return (
    <RowCard
      header={
        <>
          {name}
          <Badge label="Yours" tone="accent" />
        </>
      }
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    >
      {details}
    </RowCard>
  );
}
