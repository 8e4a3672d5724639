import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { useSwitches } from '@/hooks/switches/useSwitches';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject } from '@/hooks/useProject';
import { formatCount } from '@/lib/text/phrases';
import { createSearchMatcher } from '@/lib/text/search';
import { SwitchCard } from './SwitchCard';
import { SwitchIllustration } from './SwitchIllustration';

export function SwitchesScreen(): ReactElement {
  const project = useProject();
  const openScreen = useOpenProjectScreen();
  const plans = useSwitches();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const addAction = { label: 'Add switch', onPress: () => openScreen('switch/new') };

  return (
    <ListScreen
      title="Switches"
      subtitle={project.name}
      addAction={addAction}
      search={{
        query,
        placeholder: `Search ${formatCount(plans.length, 'switch', 'switches')}`,
        onChangeQuery: setQuery,
      }}
      items={plans.filter(({ networkSwitch: { name, mgmtIp }, ports }) =>
        matchesQuery(name, mgmtIp, ...ports.map((port) => port.desc)),
      )}
      renderItem={(plan) => <SwitchCard plan={plan} />}
      emptyState={{
        drawing: <SwitchIllustration />,
        title: 'No switches yet',
        message: 'Plan the VLAN and PoE of every port, and keep the programming notes beside them.',
        action: { ...addAction, icon: Plus },
      }}
    />
  );
}
