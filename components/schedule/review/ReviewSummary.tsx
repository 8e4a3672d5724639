import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Notice } from '@/components/ui/Notice';
import { VStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ImportSession } from '@/hooks/schedule/useImportSession';
import { useLengthUnit } from '@/hooks/useProject';
import { createStylesHook } from '@/hooks/useTheme';
import { listUnusedColumns } from '@/lib/schedule/layout';
import { listPlanRemarks } from '@/lib/schedule/planSummary';
import type { PlanSummary } from '@/lib/schedule/planSummary';
import { describeListedLabels } from '@/lib/schedule/wording';
import { formatLength } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';
import { SPACING } from '@/theme/metrics';

interface ReviewSummaryProps {
  session: ImportSession;
  rowCount: number;
  summary: PlanSummary;
}

export function ReviewSummary({ session, rowCount, summary }: ReviewSummaryProps): ReactElement {
  const styles = useStyles();
  const unit = useLengthUnit();
  const unusedColumns = listUnusedColumns(session.columns, session.layout);
  const remarks = listPlanRemarks(summary, session.defaults.quantityText, unusedColumns);
  const listedCount = summary.labelMatches.size;
  return (
    <>
      <Card gap="md">
        <FigureRow
          figures={[
            { label: 'Rows', value: formatNumber(rowCount) },
            { label: 'Cables', value: formatNumber(summary.pieceCount) },
            { label: 'Total length', value: formatLength(summary.length, unit), color: 'accent' },
          ]}
        />
        {remarks.length > 0 ? (
          <VStack gap="xs" style={styles.remarks}>
            {remarks.map(({ title, text }) => (
              <Text key={title} variant="caption" color="quiet">
                <Text variant="label">{`${title}: `}</Text>
                {text}
              </Text>
            ))}
          </VStack>
        ) : null}
      </Card>
      {listedCount > 0 ? (
        <Notice
          icon={Copy}
          lead={`${describeListedLabels(listedCount)}.`}
          message="Next, you choose whether to update those cables or add new ones."
        />
      ) : null}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  remarks: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.line },
}));
