import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { toOptions } from '@/components/ui/option';
import { Panel } from '@/components/ui/overlays/Panel';
import { ScrollBody } from '@/components/ui/screen/ScrollScreen';
import { SegmentedField } from '@/components/ui/SegmentedField';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  END_HEIGHT_LABELS,
  estimateLength,
  MARGIN_PERCENT,
  SPAN_LABELS,
} from '@/lib/survey/estimate';
import type { Leg } from '@/lib/survey/estimate';
import { createDefaultLegs } from '@/lib/survey/estimateBasis';
import type { EstimateBasis } from '@/lib/survey/estimateBasis';
import { formatLength } from '@/lib/units/length';
import type { ProjectUnit } from '@/lib/units/length';
import { LegDrawing } from './LegDrawing';

const ROUTE_LEVEL_TEXTS = {
  high: 'Cables run high in this room.',
  low: 'Cables run low in this room.',
  unknown: 'The survey does not say if cables run high or low, so the longer way is used.',
};

interface LegFieldsProps {
  leg: Leg;
  unit: ProjectUnit;
  onChange(leg: Leg): void;
}

function LegFields({ leg, unit, onChange }: LegFieldsProps): ReactElement {
  const { name, geometry, span, endHeights } = leg;
  const endLabels = endHeights.length === 1 ? [`End in ${name}`] : ['End A', 'End B'];
  return (
    <VStack role="group" aria-label={name}>
      <VStack gap="none">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="quiet">
          {ROUTE_LEVEL_TEXTS[geometry.routeLevel ?? 'unknown']}
        </Text>
      </VStack>
      <LegDrawing leg={leg} unit={unit} />
      <SegmentedField
        label="How far it runs"
        options={toOptions(SPAN_LABELS)}
        value={span}
        onChange={(nextSpan) => onChange({ ...leg, span: nextSpan })}
      />
      {endLabels.map((label, index) => (
        <SegmentedField
          key={label}
          label={label}
          options={toOptions(END_HEIGHT_LABELS)}
          value={endHeights[index] ?? null}
          onChange={(endHeight) =>
            onChange({ ...leg, endHeights: endHeights.with(index, endHeight) })
          }
        />
      ))}
    </VStack>
  );
}

interface EstimatePanelProps {
  basis: EstimateBasis;
  unit: ProjectUnit;
  onPick(length: number): void;
  onClose(): void;
}

export const ESTIMATE_TITLE = 'Estimate from room size';

export function EstimatePanel({ basis, unit, onPick, onClose }: EstimatePanelProps): ReactElement {
  const [legs, setLegs] = useState(() => createDefaultLegs(basis));
  const { route } = basis;
  const { horizontal, vertical, slack, length } = estimateLength(legs, route?.length ?? 0, unit);
  const terms = [
    { name: 'Horizontal', length: horizontal },
    { name: 'Rise and drop', length: vertical },
    ...(route ? [{ name: `Measured: ${route.name}`, length: route.length }] : []),
    { name: 'Slack at both ends', length: slack },
  ];

  return (
    <Panel
      title={ESTIMATE_TITLE}
      onClose={onClose}
      footer={<Button label={`Use ${formatLength(length, unit)}`} onPress={() => onPick(length)} />}
    >
      <ScrollBody>
        {legs.map((leg, index) => (
          <LegFields
            key={leg.name}
            leg={leg}
            unit={unit}
            onChange={(nextLeg) => setLegs(legs.with(index, nextLeg))}
          />
        ))}
        <Card gap="xs">
          {terms.map((term) => (
            <HStack key={term.name}>
              <Text color="quiet" grow>
                {term.name}
              </Text>
              <Text variant="medium">{formatLength(term.length, unit)}</Text>
            </HStack>
          ))}
          <HStack>
            <Text variant="control" grow>{`Plus ${MARGIN_PERCENT}%, rounded up`}</Text>
            <Text variant="figure">{formatLength(length, unit)}</Text>
          </HStack>
        </Card>
      </ScrollBody>
    </Panel>
  );
}
