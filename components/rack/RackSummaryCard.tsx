import { memo } from 'react';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FigureRow } from '@/components/ui/FigureRow';
import { Notice } from '@/components/ui/Notice';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CircuitPlan } from '@/lib/rack/circuits';
import type { RackPlan } from '@/lib/rack/rackPlan';
import { describePlugCounts, listRackFigures } from '@/lib/rack/rackSummary';
import { TEXT_STYLES } from '@/theme/typography';
import { CircuitSplit } from './CircuitSplit';
import { SurveyOffers } from './SurveyOffers';

function CircuitCounts({ power }: { power: CircuitPlan }): ReactElement {
  return (
    <Card>
      <Text style={{ lineHeight: TEXT_STYLES.figure.lineHeight }}>
        <Text variant="figure">{power.countByLoad}</Text>
        {' by total load,\n'}
        <Text variant="figure" color="accent">
          {power.countByDevice}
        </Text>
        {' with each device on one circuit'}
      </Text>
      <CircuitSplit power={power} />
    </Card>
  );
}

export const RackSummaryCard = memo(function RackSummaryCard({
  plan,
}: {
  plan: RackPlan;
}): ReactElement {
  const { summary, warnings } = plan;
  const { power, plugCounts } = summary;
  return (
    <Card>
      <FigureRow figures={listRackFigures(summary)} />
      {plugCounts.length > 0 ? (
        <HStack role="group" aria-label="Power connectors" wrap>
          {describePlugCounts(summary).map((label) => (
            <Chip key={label} label={label} />
          ))}
        </HStack>
      ) : null}
      {power.countByDevice > power.countByLoad ? <CircuitCounts power={power} /> : null}
      {warnings.map(({ message }, index) => (
        <Notice key={index} message={message} />
      ))}
      <SurveyOffers plan={plan} />
    </Card>
  );
});
