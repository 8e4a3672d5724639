import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject } from '@/hooks/useProject';
import type { SwitchPlan } from '@/lib/switches/switchPlans';
import { SPACING } from '@/theme/metrics';
import { PortRow } from './PortRow';
import { SwitchFront } from './SwitchFront';
import { SwitchIllustration } from './SwitchIllustration';

/** One switch: its port map and programming notes, over its port list. */
export function PortsScreen({ plan }: { plan: SwitchPlan }): ReactElement {
  const { id, networkSwitch, ports, vlanColours } = plan;
  const { programmingNotes } = networkSwitch;
  const project = useProject();
  const openScreen = useOpenProjectScreen();
  const openEditor = (): void => openScreen(`switch/${id}`);
  const addAction = { label: 'Add ports', onPress: () => openScreen(`ports/${id}/add`) };
  const hasPorts = ports.length > 0;

  return (
    <ListScreen
      title={networkSwitch.name}
      subtitle={project.name}
      actions={<IconButton icon={Pencil} label="Edit switch" size={20} onPress={openEditor} />}
      addAction={addAction}
      listHeader={
        <>
          <Card>
            <SwitchFront plan={plan} />
          </Card>
          <Card gap="xs" onPress={openEditor}>
            <Text variant="label" color="quiet">
              Programming notes
            </Text>
            <Text color={programmingNotes ? 'ink' : 'accent'} numberOfLines={8}>
              {programmingNotes || 'Add notes'}
            </Text>
          </Card>
          {hasPorts ? <SectionHeading title="Ports" /> : null}
        </>
      }
      items={ports}
      rowGap={SPACING.xs}
      renderItem={(port) => <PortRow port={port} vlanColour={vlanColours.get(port.vlan)} />}
      emptyState={{
        drawing: <SwitchIllustration />,
        title: 'No ports yet',
        message: 'Add 8, 24 or 48 at once, then set a whole range together.',
        action: { ...addAction, icon: Plus },
      }}
      footer={
        hasPorts ? (
          <Button label="Edit a range" onPress={() => openScreen(`ports/${id}/range`)} />
        ) : null
      }
    />
  );
}
