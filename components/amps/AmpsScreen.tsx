import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Illustration } from '@/components/ui/Illustration';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject, useProjectTables } from '@/hooks/useProject';
import { listAmpsWithChannels } from '@/lib/amps/channels';
import { formatCount } from '@/lib/text/phrases';
import { createSearchMatcher } from '@/lib/text/search';
import { AmpCard } from './AmpCard';

const AMP_DRAWING = (
  <Illustration
    shapes="M12 44h176a4 4 0 0 1 4 4v48a4 4 0 0 1-4 4H12a4 4 0 0 1-4-4V48a4 4 0 0 1 4-4zM38 100h16v5H38zM146 100h16v5h-16z"
    lines="M24 44v56M176 44v56M15 54h2M15 90h2M183 54h2M183 90h2M35 58v28M43 58v28M51 58v28M59 58v28M85 75a11 11 0 1 0 22 0a11 11 0 1 0-22 0M133 75a11 11 0 1 0 22 0a11 11 0 1 0-22 0M96 75l-5-7M144 75l7-5"
    accentLines="M82 87a18 18 0 0 1 4-27M130 87a18 18 0 0 1 14-30a18 18 0 0 1 15 8"
  />
);

export function AmpsScreen(): ReactElement {
  const project = useProject();
  const openScreen = useOpenProjectScreen();
  const tables = useProjectTables(['amps', 'ampChannels']);
  const [query, setQuery] = useState('');
  const amps = useMemo(
    () => listAmpsWithChannels(tables).map((item) => ({ ...item, id: item.amp.id })),
    [tables],
  );
  const matchesQuery = createSearchMatcher(query);
  const addAction = { label: 'Add amplifier', onPress: () => openScreen('amp/new') };

  return (
    <ListScreen
      title="Amps"
      subtitle={project.name}
      addAction={addAction}
      search={{
        query,
        placeholder: `Search ${formatCount(amps.length, 'amplifier')}`,
        onChangeQuery: setQuery,
      }}
      items={amps.filter(({ amp, channels }) =>
        matchesQuery(amp.name, ...channels.map((channel) => channel.destination)),
      )}
      renderItem={({ amp, channels }) => <AmpCard amp={amp} channels={channels} />}
      emptyState={{
        drawing: AMP_DRAWING,
        title: 'No amplifiers yet',
        message: 'Record what each output drives, with its load, mode, gain and limiter.',
        action: { ...addAction, icon: Plus },
      }}
    />
  );
}
