import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { Text } from '@/components/ui/Text';
import { formatCurrent } from '@/lib/rack/current';
import type { RackPlan } from '@/lib/rack/rackPlan';
import { describeUsableCurrent } from '@/lib/rack/rackSettings';
import { CircuitSplit } from './CircuitSplit';

/** The total draw, with the suggested split unless the summary card already shows it. */
export const PowerCard = memo(function PowerCard({ plan }: { plan: RackPlan }): ReactElement {
  const { power } = plan.summary;
  return (
    <Card>
      <CardHeading icon={Zap} title="Power">
        <Text variant="total">{formatCurrent(power.totalDraw)}</Text>
      </CardHeading>
      <Text
        variant="caption"
        color="quiet"
      >{`Each circuit: ${describeUsableCurrent(plan.settings)}`}</Text>
      {power.countByDevice === power.countByLoad ? <CircuitSplit power={power} /> : null}
    </Card>
  );
});
