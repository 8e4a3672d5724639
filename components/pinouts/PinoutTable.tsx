import { memo } from 'react';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useTheme';
import type { Pinout } from '@/lib/pinouts/pinouts';
import { SPACING } from '@/theme/metrics';

const PIN_COLUMN_WIDTH = 32;
const CONTACT_COLUMN_WIDTH = 64;

interface PinoutRowProps {
  cells: readonly string[];
  firstColumnWidth: number;
  isHeader?: boolean;
}

function PinoutRow({ cells, firstColumnWidth, isHeader }: PinoutRowProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [contact, ...signals] = cells;
  const role = isHeader ? 'columnheader' : 'cell';
  const color = isHeader ? 'quiet' : 'ink';
  return (
    <HStack role="row" gap="xs" align="baseline" style={!isHeader && styles.bodyRow}>
      <Text
        role={role}
        variant={isHeader ? 'caption' : 'mono'}
        color={color}
        style={{ width: firstColumnWidth * fontScale }}
      >
        {contact}
      </Text>
      {signals.map((signal, columnIndex) => (
        <Text
          key={columnIndex}
          role={role}
          variant={isHeader ? 'caption' : 'medium'}
          color={color}
          grow
        >
          {signal}
        </Text>
      ))}
    </HStack>
  );
}

export const PinoutTable = memo(function PinoutTable({ pinout }: { pinout: Pinout }) {
  const { title, columns, rows, note } = pinout;
  const firstColumnWidth = columns[0] === 'Pin' ? PIN_COLUMN_WIDTH : CONTACT_COLUMN_WIDTH;
  return (
    <VStack gap="xs">
      <Text variant="control">{title}</Text>
      {rows.length > 0 ? (
        <View role="table" aria-label={title}>
          <PinoutRow cells={columns} firstColumnWidth={firstColumnWidth} isHeader />
          {rows.map((cells) => (
            <PinoutRow key={cells[0]} cells={cells} firstColumnWidth={firstColumnWidth} />
          ))}
        </View>
      ) : null}
      {note ? (
        <Text variant="caption" color="quiet">
          {note}
        </Text>
      ) : null}
    </VStack>
  );
});

const useStyles = createStylesHook((colors) => ({
  bodyRow: { paddingVertical: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.line },
}));
