import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollScreen } from '@/components/ui/screen/ScrollScreen';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useOverlays } from '@/hooks/useOverlays';
import { useProject, useProjectSelector } from '@/hooks/useProject';
import { listProposals } from '@/lib/fat/proposals';
import { DeviceList } from './DeviceList';
import { PrintButton } from './PrintButton';

const CHECKLIST_DRAWING = (
  <Illustration
    shapes="M64 20h72a6 6 0 0 1 6 6v96a6 6 0 0 1-6 6H64a6 6 0 0 1-6-6V26a6 6 0 0 1 6-6zM88 11h24a4 4 0 0 1 4 4v5H84v-5a4 4 0 0 1 4-4z"
    lines="M84 20v8h32v-8M96 48h32M96 56h20M96 74h32M96 82h14M96 100h32M96 108h24M72 97h14v14H72z"
    accentLines="M72 52l5 5 10-11M72 78l5 5 10-11"
  />
);

/** Leads straight to the project's equipment, if it has any. */
function NoDevices({ addAction }: { addAction: EmptyStateProps['action'] }): ReactElement {
  const openScreen = useOpenProjectScreen();
  const hasProposals = useProjectSelector((data) => listProposals(data).length > 0);
  const proposalsAction = {
    label: 'Start from your equipment',
    icon: Server,
    onPress: () => openScreen('fat/add'),
  };
  return (
    <EmptyState
      drawing={CHECKLIST_DRAWING}
      title="Nothing to test yet"
      message="Prove the rack before it ships. Each device comes with starter checks for the factory acceptance test."
      action={hasProposals ? proposalsAction : addAction}
    />
  );
}

export function FatScreen(): ReactElement {
  const project = useProject();
  const openScreen = useOpenProjectScreen();
  const { showMenu } = useOverlays();
  const hasDevices = useProjectSelector((data) => data.fatDevices.length > 0);
  const hasItems = useProjectSelector((data) => data.fatItems.length > 0);

  const openAddMenu = (): void =>
    showMenu({
      title: 'Add devices',
      items: [
        {
          label: 'From the rack, amps and switches',
          icon: Server,
          onPress: () => openScreen('fat/add'),
        },
        { label: 'Your own device', icon: Pencil, onPress: () => openScreen('fat/device/new') },
      ],
    });
  const addAction = { label: 'Add devices', icon: Plus, onPress: openAddMenu };
  const headerProps = {
    title: 'FAT',
    subtitle: project.name,
    actions: (
      <>
        {hasItems ? <PrintButton /> : null}
        <IconButton {...addAction} />
      </>
    ),
  };

  if (hasDevices) {
    return (
      <Screen {...headerProps}>
        <DeviceList />
      </Screen>
    );
  }
  return (
    <ScrollScreen {...headerProps}>
      <NoDevices addAction={addAction} />
    </ScrollScreen>
  );
}
