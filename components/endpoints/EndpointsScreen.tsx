import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Illustration } from '@/components/ui/Illustration';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { VStack } from '@/components/ui/Stack';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject, useProjectTables } from '@/hooks/useProject';
import { groupEndpoints, searchEndpointGroups } from '@/lib/endpoints/endpoints';
import { formatCount } from '@/lib/text/phrases';
import { EndpointCard } from './EndpointCard';

const PLATE_DRAWING = (
  <Illustration
    shapes="M40 26h120a6 6 0 0 1 6 6v76a6 6 0 0 1-6 6H40a6 6 0 0 1-6-6V32a6 6 0 0 1 6-6z"
    lines="M42 38l4-4M154 38l4-4M42 106l4-4M154 106l4-4M53 64a21 21 0 1 0 42 0a21 21 0 1 0-42 0M70 43v6h8v-6M63 61a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M80 61a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M71.5 74a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M111 49h34v24h-9v7h-16v-7h-9zM119 49v7M125 49v7M131 49v7M137 49v7"
    accentLines="M62 97h24M116 97h24"
  />
);

export function EndpointsScreen(): ReactElement {
  const project = useProject();
  const catalog = useCatalog();
  const openScreen = useOpenProjectScreen();
  const tables = useProjectTables(['rooms', 'endpoints', 'endpointConnectors']);
  const [query, setQuery] = useState('');
  const groups = useMemo(() => groupEndpoints(tables), [tables]);
  const items = searchEndpointGroups(groups, query, catalog).flatMap(({ roomName, members }) =>
    members.map((member, index) => ({
      id: member.endpoint.id,
      member,
      heading: index === 0 && { title: roomName, value: formatCount(members.length, 'endpoint') },
    })),
  );
  const addAction = { label: 'Add endpoint', onPress: () => openScreen('endpoint/new') };

  return (
    <ListScreen
      title="Endpoints"
      subtitle={project.name}
      addAction={addAction}
      search={{
        query,
        placeholder: `Search ${formatCount(tables.endpoints.length, 'endpoint')}`,
        onChangeQuery: setQuery,
      }}
      items={items}
      renderItem={({ member, heading }) => (
        <VStack>
          {heading ? <SectionHeading {...heading} /> : null}
          <EndpointCard {...member} />
        </VStack>
      )}
      emptyState={{
        drawing: PLATE_DRAWING,
        title: 'No endpoints yet',
        message: 'List the plates, inputs and devices in each room, with the connectors on them.',
        action: { ...addAction, icon: Plus },
      }}
    />
  );
}
