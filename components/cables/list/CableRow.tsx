import { memo } from 'react';
import { Card } from '@/components/ui/Card';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import type { ListMode } from '@/hooks/cables/useCableSelection';
import { createStylesHook } from '@/hooks/useTheme';
import type { Cable } from '@/lib/cables/cable';
import type { Catalog } from '@/lib/catalog/catalog';
import type { CableWarning } from '@/lib/checks/checkCable';
import type { ProjectUnit } from '@/lib/units/length';
import { CheckMark } from '../CheckMark';
import { CableBadges } from './CableBadges';
import { CableDetails, CableHeadline } from './CableSummary';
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

  const header = <CableHeadline cable={cable} unit={unit} />;
  const body = (
    <CableDetails cable={cable} catalog={catalog} fromTo={fromTo}>
      <CableBadges cable={cable} warnings={warnings} />
    </CableDetails>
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
}));
