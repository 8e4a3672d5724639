import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listCircuitLines } from '@/lib/rack/circuits';
import type { CircuitPlan } from '@/lib/rack/circuits';
import { formatCurrent } from '@/lib/rack/current';

/** Which gear goes on which circuit, with each circuit's load as a bar. */
export function CircuitSplit({ power }: { power: CircuitPlan }): ReactElement {
  return (
    <VStack gap="md" role="list" aria-label="Suggested split">
      {listCircuitLines(power).map(({ title, gearNames, load, isOverloaded }, index) => (
        <VStack key={index} gap="xs" role="listitem" accessible>
          <HStack justify="space-between" wrap>
            <Text variant="label" color={isOverloaded ? 'danger' : 'ink'}>
              {title}
            </Text>
            <Text variant="caption" color="quiet">
              <Text variant="label">{formatCurrent(load)}</Text>
              {` of ${formatCurrent(power.usableCurrent)}`}
            </Text>
          </HStack>
          <ProgressBar value={load} total={power.usableCurrent} />
          <Text variant="caption" color="quiet">
            {gearNames}
          </Text>
        </VStack>
      ))}
    </VStack>
  );
}
