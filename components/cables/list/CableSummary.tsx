// The content of a cable's card, shared by the Cable List and the review of an import.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CableDrawing } from '@/components/art/CableDrawing';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CableDesign } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { describeCut, describeEnd } from '@/lib/cables/wording';
import type { Catalog } from '@/lib/catalog/catalog';
import { describeCableSpec } from '@/lib/catalog/wording';
import { getRunLength } from '@/lib/totals/lengthTotals';
import { formatLength } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';

interface CableHeadlineProps {
  cable: CableDesign;
  unit: ProjectUnit;
}

export function CableHeadline({ cable, unit }: CableHeadlineProps): ReactElement {
  return (
    <HStack grow wrap justify="flex-end" style={styles.wrappingLine}>
      <Text variant="mono" style={styles.leadingText}>
        {formatLabel(cable)}
      </Text>
      <HStack align="baseline">
        <Text variant="caption" color="quiet">
          {describeCut(cable, unit)}
        </Text>
        <Text variant="total">{formatLength(getRunLength(cable), unit)}</Text>
      </HStack>
    </HStack>
  );
}

interface CableDetailsProps {
  cable: CableDesign;
  catalog: Catalog;
  fromTo: string;
  /** The badges. */
  children: ReactNode;
}

export function CableDetails({
  cable,
  catalog,
  fromTo,
  children,
}: CableDetailsProps): ReactElement {
  const specName = describeCableSpec(catalog.cableSpecs.getById(cable.cableSpecId), catalog);
  return (
    <>
      <CableDrawing cable={cable} />
      <HStack gap="lg" align="flex-start" justify="space-between">
        <Text variant="caption">{describeEnd(cable.endA, catalog)}</Text>
        <Text variant="caption" align="right">
          {describeEnd(cable.endB, catalog)}
        </Text>
      </HStack>
      <HStack gap="xs" wrap align="flex-end" justify="flex-end">
        <Text variant="caption" color="quiet" style={styles.leadingText}>
          {fromTo ? `${specName}\n${fromTo}` : specName}
        </Text>
        {children}
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  wrappingLine: { rowGap: 0 },
  leadingText: { flexGrow: 1 },
});
