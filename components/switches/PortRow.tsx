import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import type { Port } from '@/lib/switches/switchPlans';
import { describePort } from '@/lib/switches/wording';
import { duplicatePort } from '@/lib/switches/writeSwitches';
import { VlanTag } from './VlanTag';

const PORT_ROWS: ChildRowConfig<'switchPorts'> = {
  table: 'switchPorts',
  editorPath: 'port',
  getName: ({ port }) => `Port ${port}`,
  duplicate: duplicatePort,
};

interface PortRowProps {
  port: Port;
  vlanColour: string | undefined;
}

export const PortRow = memo(function PortRow({ port, vlanColour }: PortRowProps): ReactElement {
  const openScreen = useOpenProjectScreen();
  const { openEditor, openMenu } = useChildRowActions(PORT_ROWS);
  const rangeItem = {
    label: 'Edit a range from here',
    icon: MoveHorizontal,
    onPress: () => openScreen(`ports/${port.switchId}/range`, { firstPortId: port.id }),
  };
  return (
    <RowCard
      accessibleName={describePort(port)}
      header={
        <>
          <Text variant="mono" style={styles.name}>
            {port.port}
          </Text>
          <HStack gap="xs" grow wrap>
            <Text
              variant={port.desc ? 'medium' : 'caption'}
              color={port.desc ? 'ink' : 'quiet'}
              style={styles.description}
            >
              {port.desc ?? 'No description'}
            </Text>
            <HStack gap="xs" wrap style={styles.tags}>
              {port.poe ? <Badge label="PoE" icon={Zap} /> : null}
              {port.vlan === null ? null : <VlanTag vlan={port.vlan} colour={vlanColour} />}
            </HStack>
          </HStack>
        </>
      }
      onPress={() => openEditor(port)}
      onOpenMenu={() => openMenu(port, [rangeItem])}
    />
  );
});

const styles = StyleSheet.create({
  name: { minWidth: 22, maxWidth: '40%' },
  description: { flexGrow: 1 },
  tags: { maxWidth: '100%' },
});
