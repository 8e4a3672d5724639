import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLengthUnit } from '@/hooks/useProject';
import { createStylesHook } from '@/hooks/useTheme';
import { MAX_MEGABYTES, MAX_ROW_COUNT } from '@/lib/schedule/table';
import { formatCount } from '@/lib/text/phrases';
import { SPACING } from '@/theme/metrics';

const EXAMPLE_LENGTHS = { ft: ['60 ft', `12'6"`], m: ['18 m', '7.5 m'] };

/** Shows what a schedule can look like, and states its limits. */
export function ExampleTable(): ReactElement {
  const styles = useStyles();
  const columns = [
    ['Label', 'MIC-01', 'NET-01'],
    ['Cable', '9451', 'Cat6'],
    ['Length', ...EXAMPLE_LENGTHS[useLengthUnit()]],
    ['End A', 'XLR-F', 'RJ45'],
    ['End B', 'XLR-M', 'RJ45'],
  ];
  return (
    <Card gap="md">
      <View
        role="img"
        aria-label="An example with columns for label, cable, length and both ends"
        style={styles.table}
      >
        {columns.map(([heading, ...cells]) => (
          <View key={heading} style={styles.column}>
            <Text variant="label" style={styles.cell}>
              {heading}
            </Text>
            {cells.map((text, rowIndex) => (
              <Text key={rowIndex} variant="monoSmall" color="quiet" style={styles.cell}>
                {text}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Text variant="caption" color="quiet">
        {`Your own headings work too, in any order. Up to ${formatCount(MAX_ROW_COUNT, 'row')} or ${MAX_MEGABYTES} MB.`}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1 },
  cell: {
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
