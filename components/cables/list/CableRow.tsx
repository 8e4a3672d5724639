import { memo } from 'react';
import { CableDrawing } from '@/components/art/CableDrawing';
import { Card } from '@/components/ui/Card';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ListMode } from '@/hooks/cables/useCableSelection';
import { createStylesHook } from '@/hooks/useTheme';
import type { Cable } from '@/lib/cables/cable';
import { formatLabel } from '@/lib/cables/labels';
import { describeCut, describeEnd } from '@/lib/cables/wording';
import type { Catalog } from '@/lib/catalog/catalog';
import { describeCableSpec } from '@/lib/catalog/wording';
import type { CableWarning } from '@/lib/checks/checkCable';
import { getRunLength } from '@/lib/totals/lengthTotals';
import { formatLength } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';
import { CheckMark } from '../CheckMark';
import { CableBadges } from './CableBadges';
import type { RowHandlers } from './useRowHandlers';

interface CableRowProps extends RowHandlers {
  cable: Cable;
  catalog: Catalog;
  unit: ProjectUnit;
  fromTo: string;
  warnings: readonly CableWarning[] | undefined;
  mode: ListMode;
  isSelected: boolean;
}

export const CableRow = memo(function CableRow({
  cable,
  catalog,
  unit,
  fromTo,
  warnings,
  mode,
  isSelected,
  onPress,
  onOpenMenu,
}: CableRowProps) {
  const styles = useStyles();
  const cardStyle = isSelected && styles.selected;
  const specName = describeCableSpec(catalog.cableSpecs.getById(cable.cableSpecId), catalog);

  const header = (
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
  const body = (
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
        <CableBadges cable={cable} warnings={warnings} />
      </HStack>
    </>
  );

  if (mode === 'browse') {
    return (
      <RowCard
        header={header}
        onPress={() => onPress(cable.id)}
        onOpenMenu={() => onOpenMenu(cable)}
        style={cardStyle}
      >
        {body}
      </RowCard>
    );
  }
  const isCheckbox = mode === 'select';
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      onPress={() => onPress(cable.id)}
    >
      <Card gap="xs" style={cardStyle}>
        <HStack style={styles.selectionHeader}>
          {header}
          {isCheckbox ? <CheckMark isChecked={isSelected} color="accent" /> : null}
        </HStack>
        {body}
      </Card>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  selected: { backgroundColor: colors.accentTint },
  selectionHeader: { minHeight: 24 },
  wrappingLine: { rowGap: 0 },
  leadingText: { flexGrow: 1 },
}));
