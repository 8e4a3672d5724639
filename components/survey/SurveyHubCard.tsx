import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSurvey } from '@/hooks/survey/useSurvey';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { summarizeActions } from '@/lib/survey/actions';
import { describeCoverage } from '@/lib/survey/survey';
import { formatNumber } from '@/lib/units/number';

export function SurveyHubCard(): ReactElement {
  const survey = useSurvey();
  const openScreen = useOpenProjectScreen();
  const actionSummary = summarizeActions(survey.actions);
  return (
    <Card onPress={() => openScreen('survey')}>
      <CardHeading icon={ClipboardList} title="Survey">
        <Text variant="figure">
          {formatNumber(survey.answeredCount)}
          <Text variant="label" color="quiet">{` / ${formatNumber(survey.questionCount)}`}</Text>
        </Text>
      </CardHeading>
      <ProgressBar value={survey.answeredCount} total={survey.questionCount} />
      <HStack justify="space-between" wrap>
        <Text variant="caption" color="quiet">
          {survey.isStarted ? describeCoverage(survey) : 'Not started'}
        </Text>
        {actionSummary ? <Badge {...actionSummary} /> : null}
      </HStack>
    </Card>
  );
}
