import { startTransition, useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { SplitView } from '@/components/ui/screen/SplitView';
import { useOpenArea } from '@/hooks/survey/useOpenArea';
import { useDebouncedSurvey } from '@/hooks/survey/useSurvey';
import { useIsSplitView } from '@/hooks/useIsSplitView';
import { useProjectRows, useProjectStore } from '@/hooks/useProject';
import { SITE_AREA_ID } from '@/lib/survey/area';
import { getSurveySettings } from '@/lib/survey/settings';
import { AreaScreen } from './area/AreaScreen';
import { OverviewScreen } from './overview/OverviewScreen';

export function SurveyScreen(): ReactElement {
  const isSplit = useIsSplitView();
  const survey = useDebouncedSurvey(isSplit);
  const store = useProjectStore();
  const rooms = useProjectRows('rooms');
  const openArea = useOpenArea();
  const [chosenAreaId, setChosenAreaId] = useState(
    getSurveySettings(store.getState().surveySettings).lastAreaId,
  );
  const areaId =
    rooms.find(({ id, surveyed }) => surveyed && id === chosenAreaId)?.id ?? SITE_AREA_ID;
  const showInPane = useCallback(
    (nextAreaId: string) => startTransition(() => setChosenAreaId(nextAreaId)),
    [],
  );

  return (
    <SplitView
      list={
        <OverviewScreen
          survey={survey}
          selectedAreaId={isSplit ? areaId : null}
          onOpenArea={isSplit ? showInPane : openArea}
        />
      }
      detail={<AreaScreen areaId={areaId} isPane onSwitchArea={showInPane} />}
    />
  );
}
