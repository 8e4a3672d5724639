import { countBy } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Phone from 'lucide-react-native/icons/phone';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { LinkCard } from '@/components/ui/LinkCard';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { navigateBack } from '@/hooks/navigateBack';
import { useOpenArea } from '@/hooks/survey/useOpenArea';
import { useSurvey } from '@/hooks/survey/useSurvey';
import { GAP_TITLES, listGaps } from '@/lib/survey/gaps';
import type { GapKind } from '@/lib/survey/gaps';
import { MODE_LABELS } from '@/lib/survey/wording';
import { joinDetails } from '@/lib/text/phrases';
import { formatNumber } from '@/lib/units/number';
import { SPACING } from '@/theme/metrics';
import { ChecklistDrawing } from './SurveyDrawings';

const GAP_ICONS: Record<GapKind, LucideIcon> = {
  unvisited: DoorOpen,
  safety: ShieldAlert,
  measurement: Ruler,
  photo: Camera,
  other: CircleQuestionMark,
  phone: Phone,
};

export function BeforeYouLeaveScreen(): ReactElement {
  const survey = useSurvey();
  const openArea = useOpenArea();
  const gaps = useMemo(() => listGaps(survey), [survey]);
  const countsByKind = countBy(gaps, (gap) => gap.kind);

  return (
    <ListScreen
      title="Before you leave"
      subtitle={joinDetails(
        `${MODE_LABELS[survey.settings.mode]} survey`,
        `${formatNumber(gaps.length)} to settle`,
      )}
      items={gaps}
      rowGap={SPACING.sm}
      renderItem={({ kind, area, text, position }, index) => (
        <VStack>
          {gaps[index - 1]?.kind === kind ? null : (
            <SectionHeading title={GAP_TITLES[kind]} value={formatNumber(countsByKind[kind])} />
          )}
          <LinkCard
            icon={GAP_ICONS[kind]}
            title={text}
            description={area.name}
            onPress={() => openArea(area.id, position)}
          />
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
