import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FigureRow } from '@/components/ui/FigureRow';
import { Notice } from '@/components/ui/Notice';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useProject } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import type { CircuitPlan } from '@/lib/rack/circuits';
import { formatCurrent } from '@/lib/rack/current';
import type { RackPlan, RatingOffer } from '@/lib/rack/rackPlan';
import { saveRackSettings } from '@/lib/rack/rackSettings';
import type { RackSettings } from '@/lib/rack/rackSettings';
import { describePlugCounts, listRackFigures } from '@/lib/rack/rackSummary';
import { TEXT_STYLES } from '@/theme/typography';
import { CircuitSplit } from './CircuitSplit';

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

function RatingNotice({
  offer,
  settings,
}: {
  offer: RatingOffer;
  settings: RackSettings;
}): ReactElement {
  const project = useProject();
  const write = useWrite();
  const ratingText = formatCurrent(offer.rating);
  const applyRating = (): Promise<boolean> =>
    write(
      (transaction) =>
        saveRackSettings(transaction, project.id, { ...settings, circuitCapacityA: offer.rating }),
      { undoMessage: `Breaker rating set to ${ratingText}` },
    );
  return (
    <Notice
      tone={offer.isLower ? 'caution' : 'neutral'}
      icon={ClipboardList}
      message={offer.message}
      actions={[{ label: `Use ${ratingText}`, onPress: applyRating }]}
    />
  );
}

export const RackSummaryCard = memo(function RackSummaryCard({
  plan,
}: {
  plan: RackPlan;
}): ReactElement {
  const { summary, warnings, ratingOffer, settings } = plan;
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
      {ratingOffer ? <RatingNotice offer={ratingOffer} settings={settings} /> : null}
    </Card>
  );
});
