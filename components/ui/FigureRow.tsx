import type { ReactElement } from 'react';
import type { ColorName } from '@/theme/colors';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

interface FigureRowProps {
  figures: readonly { label: string; value: string; color?: ColorName }[];
}

/** A row of big figures, each above its label. */
export function FigureRow({ figures }: FigureRowProps): ReactElement {
  return (
    <HStack align="flex-start" justify="space-around" wrap>
      {figures.map(({ label, value, color }) => (
        <VStack
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          gap="none"
          align="center"
        >
          <Text variant="figure" color={color}>
            {value}
          </Text>
          <Text variant="caption" color="quiet">
            {label}
          </Text>
        </VStack>
      ))}
    </HStack>
  );
}
