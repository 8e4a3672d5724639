import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EndArt } from '@/components/art/ConnectorArt';
import { ColourSwatch } from '@/components/colours/ColourSwatch';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useTheme';
import type { PartsLine } from '@/lib/totals/partsLine';
import { SPACING } from '@/theme/metrics';

const ART_WIDTH = 64;
const SWATCH_SIZE = 22;
const MIN_DETAIL_WIDTH = 80;

/** Draws the line's end or colour. A line of several colours gets their swatches, overlapping. */
function LineArt({ line: { end, colour, breakdown } }: { line: PartsLine }): ReactElement {
  const styles = useStyles();
  if (end) return <EndArt end={end} width={ART_WIDTH} />;
  if (colour) return <ColourSwatch colour={colour} size={SWATCH_SIZE} />;
  return (
    <View style={styles.swatchPair}>
      <ColourSwatch colour={breakdown[0]?.colour ?? null} size={15} />
      <View style={styles.secondSwatch}>
        <ColourSwatch colour={breakdown[1]?.colour ?? null} size={15} />
      </View>
    </View>
  );
}

function LineText({ line, isPart }: { line: PartsLine; isPart?: boolean }): ReactElement {
  const styles = useStyles();
  const { name, detail, warning, amount, amountWithSpare } = line;
  return (
    <VStack gap="none" grow>
      <HStack align="flex-start">
        <Text variant={isPart ? 'body' : 'control'} grow>
          {name}
        </Text>
        <Text variant={isPart ? 'body' : 'total'}>{amount}</Text>
      </HStack>
      <HStack gap="none" align="flex-start" wrap justify="flex-end">
        {detail ? (
          <Text variant="caption" color="quiet" style={styles.detail}>
            {detail}
          </Text>
        ) : null}
        {amountWithSpare ? (
          <Text variant="caption" color="accent">{`${amountWithSpare} with spare`}</Text>
        ) : null}
      </HStack>
      {warning ? (
        <Text variant="label" color="caution">
          {warning}
        </Text>
      ) : null}
    </VStack>
  );
}

export function PartsRow({ line }: { line: PartsLine }): ReactElement {
  const styles = useStyles();
  const artWidth = line.end ? ART_WIDTH : SWATCH_SIZE;
  return (
    <VStack role="listitem" style={styles.row}>
      <HStack gap="md">
        <LineArt line={line} />
        <LineText line={line} />
      </HStack>
      {line.breakdown.map((part) => (
        <HStack key={part.id} gap="md" align="flex-start">
          <View style={[styles.partArt, { width: artWidth }]}>
            {part.colour ? <ColourSwatch colour={part.colour} size={14} /> : null}
          </View>
          <LineText line={part} isPart />
        </HStack>
      ))}
    </VStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.well },
  detail: { flexGrow: 1, flexBasis: MIN_DETAIL_WIDTH, paddingRight: SPACING.sm },
  partArt: { alignItems: 'flex-end', paddingTop: SPACING.xs },
  swatchPair: { width: SWATCH_SIZE, height: SWATCH_SIZE },
  secondSwatch: { position: 'absolute', right: 0, bottom: 0 },
}));
