import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { ProgressSheet } from '@/components/export/ProgressSheet';
import { NEW_RECORD_ID } from '@/components/forms/RecordRoute';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LinkCard } from '@/components/ui/LinkCard';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { useReportExport } from '@/hooks/export/useReportExport';
import { useEnsureArea } from '@/hooks/survey/useOpenArea';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useOverlays } from '@/hooks/useOverlays';
import { useProject, useProjectRows } from '@/hooks/useProject';
import { groupOpenActions, summarizeActions } from '@/lib/survey/actions';
import type { Survey } from '@/lib/survey/survey';
import { useRoomActions } from '../rooms/useRoomActions';
import { AreaCard } from './AreaCard';
import { OverviewHeader } from './OverviewHeader';

interface OverviewScreenProps {
  survey: Survey;
  /** The area in the detail pane, on a tablet. */
  selectedAreaId: string | null;
  onOpenArea(areaId: string): void;
}

export const OverviewScreen = memo(function OverviewScreen({
  survey,
  selectedAreaId,
  onOpenArea,
}: OverviewScreenProps): ReactElement {
  const project = useProject();
  const routeCount = useProjectRows('measuredRoutes').length;
  const openScreen = useOpenProjectScreen();
  const ensureArea = useEnsureArea();
  const roomActions = useRoomActions();
  const { showMenu } = useOverlays();
  const { task, exportReport } = useReportExport();
  const openActions = (): void => openScreen('survey/actions');
  const openRoutes = (): void => openScreen('survey/routes');
  const addRooms = (): void => openScreen('survey/add-rooms');

  const openMenu = (): void =>
    showMenu({
      title: 'Survey',
      items: [
        { label: 'Actions', icon: Flag, onPress: openActions },
        { label: 'Measured routes', icon: Spline, onPress: openRoutes },
        { label: 'Rooms and places', icon: MapPin, onPress: () => openScreen('survey/rooms') },
        { label: 'Add rooms', icon: Plus, onPress: addRooms },
        {
          label: 'Add question',
          icon: ListPlus,
          onPress: () => openScreen(`survey/question/${NEW_RECORD_ID}`),
        },
        {
          label: 'Print survey',
          icon: Printer,
          onPress: () => exportReport({ sectionKeys: ['survey'], surveyOwner: undefined }),
        },
      ],
    });

  return (
    <>
      <ListScreen
        title="Survey"
        subtitle={project.name}
        actions={<IconButton icon={Ellipsis} label="More" onPress={openMenu} />}
        listHeader={
          <OverviewHeader survey={survey} onContinue={selectedAreaId ? undefined : onOpenArea} />
        }
        items={survey.areas}
        renderItem={(area) => (
          <AreaCard
            area={area}
            actionSummary={summarizeActions(
              survey.actions.filter((action) => action.area === area),
            )}
            isSelected={area.id === selectedAreaId}
            onPress={() => ensureArea(area.id, onOpenArea)}
            onOpenMenu={area.roomId ? () => ensureArea(area.id, roomActions.openMenu) : undefined}
          />
        )}
        listFooter={
          <>
            <Button icon={Plus} label="Add rooms" variant="secondary" onPress={addRooms} />
            <LinkCard
              icon={Flag}
              title="Actions"
              value={`${groupOpenActions(survey.actions).length} open`}
              onPress={openActions}
            />
            <LinkCard
              icon={Spline}
              title="Measured routes"
              value={String(routeCount)}
              onPress={openRoutes}
            />
          </>
        }
      />
      <ProgressSheet task={task} />
    </>
  );
});
