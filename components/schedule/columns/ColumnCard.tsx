import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { HStack, VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/hooks/useTheme';
import { FIELD_LABELS } from '@/lib/schedule/fields';
import type { ScheduleField } from '@/lib/schedule/fields';
import type { ScheduleColumn } from '@/lib/schedule/layout';
import { truncateText } from '@/lib/schedule/wording';
import { joinDetails } from '@/lib/text/phrases';
import { RADIUS, SPACING } from '@/theme/metrics';

export const UNUSED_LABEL = 'Not imported';

const SHOWN_SAMPLE_COUNT = 3;

interface ColumnCardProps {
  column: ScheduleColumn;
  field: ScheduleField | null;
  onPress(): void;
}

export function ColumnCard({ column, field, onPress }: ColumnCardProps): ReactElement {
  const styles = useStyles();
  const samples = column.samples.slice(0, SHOWN_SAMPLE_COUNT).map(truncateText);
  const color = field ? 'accent' : 'quiet';
  return (
    <Card onPress={onPress} style={styles.card}>
      <HStack gap="md">
        <Text variant="monoSmall" align="center" style={styles.letter}>
          {column.id}
        </Text>
        <VStack gap="xxs" grow>
          <HStack wrap justify="space-between" style={styles.names}>
            <Text variant="control">{column.name}</Text>
            <HStack gap="xs">
              <Text variant={field ? 'control' : 'body'} color={color}>
                {field ? FIELD_LABELS[field] : UNUSED_LABEL}
              </Text>
              <Icon icon={ChevronDown} size={18} color={color} />
            </HStack>
          </HStack>
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {joinDetails(...samples) || 'Empty'}
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: SPACING.md },
  names: { rowGap: 0 },
  letter: {
    flexShrink: 0,
    minWidth: 32,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
}));
