import { countBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { navigateBack } from '@/hooks/navigateBack';
import { useSurvey } from '@/hooks/survey/useSurvey';
import { GAP_TITLES, listGaps } from '@/lib/survey/gaps';
import { groupGaps } from '@/lib/survey/gapSummary';
import { MODE_LABELS } from '@/lib/survey/wording';
import { joinDetails } from '@/lib/text/phrases';
import { formatNumber } from '@/lib/units/number';
import { SPACING } from '@/theme/metrics';
import { ChecklistDrawing } from '../SurveyDrawings';
import { GapCard } from './GapCard';

export function BeforeYouLeaveScreen(): ReactElement {
  const survey = useSurvey();
  const gaps = useMemo(() => listGaps(survey), [survey]);
  const groups = useMemo(() => groupGaps(gaps), [gaps]);
  const countsByKind = countBy(gaps, (gap) => gap.kind);

  return (
    <ListScreen
      title="Before you leave"
      subtitle={joinDetails(
        `${MODE_LABELS[survey.settings.mode]} survey`,
        `${formatNumber(gaps.length)} to settle`,
      )}
      items={groups}
      rowGap={SPACING.sm}
      renderItem={(group, index) => (
        <VStack>
          {groups[index - 1]?.kind === group.kind ? null : (
            <SectionHeading
              title={GAP_TITLES[group.kind]}
              value={formatNumber(countsByKind[group.kind])}
            />
          )}
          <GapCard group={group} />
        </VStack>
      )}
      emptyState={{
        drawing: <ChecklistDrawing />,
        title: 'Nothing is missing',
        message: 'Every room has its answers, measurements and photos.',
        action: { label: 'Back to survey', onPress: navigateBack },
      }}
    />
  );
}
