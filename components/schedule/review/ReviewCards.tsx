import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DesignBadges } from '@/components/cables/list/CableBadges';
import { CableDetails, CableHeadline } from '@/components/cables/list/CableSummary';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useLengthUnit } from '@/hooks/useProject';
import { describePlaces } from '@/lib/cables/wording';
import { checkCable } from '@/lib/checks/checkCable';
import type { PlannedCable } from '@/lib/schedule/planImport';
import type { SkippedRow } from '@/lib/schedule/readSchedule';
import { truncateText } from '@/lib/schedule/wording';

interface PlannedCableCardProps {
  cable: PlannedCable;
  /** The project already has a cable with this label. */
  isListed: boolean;
}

export const PlannedCableCard = memo(function PlannedCableCard({
  cable: { design, fromName, toName },
  isListed,
}: PlannedCableCardProps) {
  const catalog = useCatalog();
  const unit = useLengthUnit();
  const warnings = checkCable(design, catalog).filter(({ isAccepted }) => !isAccepted);
  return (
    <Card gap="xs">
      <HStack>
        <CableHeadline cable={design} unit={unit} />
      </HStack>
      <CableDetails cable={design} catalog={catalog} fromTo={describePlaces(fromName, toName)}>
        <DesignBadges cable={design} warnings={warnings} />
        {isListed ? <Badge label="Already listed" /> : null}
      </CableDetails>
    </Card>
  );
});

export function SkippedRowCard({ row: { line, name, reason } }: { row: SkippedRow }): ReactElement {
  const lineName = `Line ${line}`;
  return (
    <View role="group" aria-label={lineName}>
      <Card gap="xs">
        <HStack>
          <Text variant="mono" grow>
            {truncateText(name)}
          </Text>
          <Badge tone="caution" label={lineName} />
        </HStack>
        <Text variant="caption" color="quiet">
          {reason}
        </Text>
      </Card>
    </View>
  );
}
