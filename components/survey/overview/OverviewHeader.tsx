import Bookmark from 'lucide-react-native/icons/bookmark';
import DoorOpen from 'lucide-react-native/icons/door-open';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FigureRow } from '@/components/ui/FigureRow';
import { LinkCard } from '@/components/ui/LinkCard';
import { toOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject } from '@/hooks/useProject';
import { useWrite } from '@/hooks/useWrite';
import { groupOpenActions, joinAreaNames } from '@/lib/survey/actions';
import { listAreaPhotos } from '@/lib/survey/area';
import { listGaps } from '@/lib/survey/gaps';
import { summarizeGaps } from '@/lib/survey/gapSummary';
import { PAGE_LABELS } from '@/lib/survey/pages';
import { saveSurveySettings } from '@/lib/survey/settings';
import type { Survey } from '@/lib/survey/survey';
import { MODE_LABELS } from '@/lib/survey/wording';
import { joinDetails } from '@/lib/text/phrases';
import { AlertCard } from './AlertCard';

interface OverviewHeaderProps {
  survey: Survey;
  /** Omitted when the last area is already on screen. */
  onContinue?(areaId: string): void;
}

export function OverviewHeader({ survey, onContinue }: OverviewHeaderProps): ReactElement {
  const projectId = useProject().id;
  const write = useWrite();
  const openScreen = useOpenProjectScreen();
  const gaps = useMemo(() => listGaps(survey), [survey]);
  const { mode, lastAreaId, lastPage } = survey.settings;
  const lastArea = survey.areas.find((area) => area.id === lastAreaId);
  const actionGroups = groupOpenActions(survey.actions);
  const stopGroups = actionGroups.filter((group) => group.isStop);

  return (
    <>
      <SegmentedControl
        label="Survey depth"
        options={toOptions(MODE_LABELS)}
        value={mode}
        onChange={(nextMode) =>
          write((transaction) => saveSurveySettings(transaction, projectId, { mode: nextMode }))
        }
      />
      <FigureRow
        figures={[
          { label: 'Answered', value: `${survey.answeredCount}/${survey.questionCount}` },
          { label: 'Actions', value: String(actionGroups.length) },
          { label: 'Photos', value: String(survey.areas.flatMap(listAreaPhotos).length) },
        ]}
      />
      {stopGroups.length > 0 ? (
        <AlertCard
          tone="danger"
          icon={OctagonAlert}
          title="Stop work"
          message={stopGroups
            .map(({ actions, text }) => `${joinAreaNames(actions)}: ${text}`)
            .join('\n')}
          onPress={() => openScreen('survey/actions')}
        />
      ) : null}
      {survey.isStarted ? (
        <AlertCard
          tone={gaps.length > 0 ? 'caution' : 'good'}
          icon={DoorOpen}
          title="Before you leave"
          message={summarizeGaps(gaps) || 'Nothing is missing.'}
          onPress={() => openScreen('survey/before-you-leave')}
        />
      ) : (
        <Text variant="caption" color="quiet" align="center">
          Answer in any order, and skip what you like. Everything is saved as you go.
        </Text>
      )}
      {onContinue && lastArea && lastPage ? (
        <LinkCard
          icon={Bookmark}
          title="Continue"
          description={joinDetails(lastArea.name, PAGE_LABELS[lastPage])}
          onPress={() => onContinue(lastArea.id)}
        />
      ) : null}
    </>
  );
}
