import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Network from 'lucide-react-native/icons/network';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useChildRowActions } from '@/components/projects/useChildRowActions';
import type { ChildRowConfig } from '@/components/projects/useChildRowActions';
import { Icon } from '@/components/ui/Icon';
import { RowCard } from '@/components/ui/RowCard';
import { HStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import type { SwitchPlan } from '@/lib/switches/switchPlans';
import { duplicateSwitch } from '@/lib/switches/writeSwitches';
import { SwitchFront } from './SwitchFront';

const SWITCH_ROWS: ChildRowConfig<'switches'> = {
  table: 'switches',
  editorPath: 'switch',
  getName: (networkSwitch) => networkSwitch.name,
  duplicate: duplicateSwitch,
};

export const SwitchCard = memo(function SwitchCard({ plan }: { plan: SwitchPlan }): ReactElement {
  const { networkSwitch } = plan;
  const openScreen = useOpenProjectScreen();
  const { openMenu } = useChildRowActions(SWITCH_ROWS);
  return (
    <RowCard
      gap="sm"
      header={
        <>
          <Icon icon={Network} color="accent" />
          <Text variant="heading">{networkSwitch.name}</Text>
        </>
      }
      onPress={() => openScreen(`ports/${networkSwitch.id}`)}
      onOpenMenu={() => openMenu(networkSwitch)}
    >
      <SwitchFront plan={plan} />
      {networkSwitch.programmingNotes ? (
        <Text variant="caption" color="quiet" numberOfLines={2}>
          {networkSwitch.programmingNotes}
        </Text>
      ) : null}
      <HStack gap="xs" justify="flex-end">
        <Text variant="label" color="accent">
          Port list
        </Text>
        <Icon icon={ChevronRight} size={16} color="accent" />
      </HStack>
    </RowCard>
  );
});
