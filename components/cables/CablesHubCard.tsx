import CableIcon from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CableDrawing } from '@/components/art/CableDrawing';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCables } from '@/hooks/cables/useCables';
import { useCableWarnings } from '@/hooks/checks/useCableWarnings';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useLengthUnit } from '@/hooks/useProject';
import { formatStepProgress, sumStepProgress } from '@/lib/bench/progress';
import { listFlags } from '@/lib/cableList/filterCables';
import { BLANK_END } from '@/lib/cables/cable';
import { joinDetails } from '@/lib/text/phrases';
import { sumCables } from '@/lib/totals/lengthTotals';
import { formatLength } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';

/** Drawn until the project has a cable of its own. */
const UNCOLOURED_LEAD = {
  endA: { ...BLANK_END, connectorId: 'xlr-3', gender: 'm' },
  endB: { ...BLANK_END, connectorId: 'xlr-3', gender: 'f' },
  jacketColour: null,
  collar: null,
} as const;

export function CablesHubCard(): ReactElement {
  const openScreen = useOpenProjectScreen();
  const unit = useLengthUnit();
  const cables = useCables();
  const warningsByCableId = useCableWarnings();
  const { pieceCount, length } = sumCables(cables);
  const testedProgress = sumStepProgress(cables, 'testedCount');
  const flaggedCables = cables.filter((cable) => listFlags(cable, warningsByCableId).length > 0);

  return (
    <Card onPress={() => openScreen('cables')}>
      <CardHeading icon={CableIcon} title="Cables">
        <Text variant="figure">{formatNumber(pieceCount)}</Text>
      </CardHeading>
      <View aria-hidden>
        <CableDrawing cable={cables[0] ?? UNCOLOURED_LEAD} />
      </View>
      <ProgressBar value={testedProgress.doneCount} total={pieceCount} />
      <HStack justify="space-between" wrap>
        <Text variant="caption" color="quiet">
          {pieceCount === 0
            ? 'No cables yet'
            : joinDetails(
                formatLength(length, unit),
                `${formatStepProgress(testedProgress)} tested`,
              )}
        </Text>
        {flaggedCables.length > 0 ? (
          <Badge tone="caution" label={`${formatNumber(flaggedCables.length)} to check`} />
        ) : null}
      </HStack>
    </Card>
  );
}
