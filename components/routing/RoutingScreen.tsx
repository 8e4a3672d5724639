import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Illustration } from '@/components/ui/Illustration';
import { ListScreen } from '@/components/ui/screen/ListScreen';
import { useAppliedQuery } from '@/hooks/routing/useAppliedQuery';
import { useOpenProjectScreen } from '@/hooks/useOpenProjectScreen';
import { useProject, useProjectTables } from '@/hooks/useProject';
import { groupRoutes, searchRouteGroups } from '@/lib/routing/routeGroups';
import { formatCount } from '@/lib/text/phrases';
import { RouteRow } from './RouteRow';

const FLOW_DRAWING = (
  <Illustration
    shapes="M23 52h42a5 5 0 0 1 5 5v26a5 5 0 0 1-5 5H23a5 5 0 0 1-5-5V57a5 5 0 0 1 5-5zM137 14h26a5 5 0 0 1 5 5v38a5 5 0 0 1-5 5h-26a5 5 0 0 1-5-5V19a5 5 0 0 1 5-5zM136 86h44a4 4 0 0 1 4 4v24a4 4 0 0 1-4 4h-44a4 4 0 0 1-4-4V90a4 4 0 0 1 4-4z"
    lines="M31 60v20M44 60v20M57 60v20M27 73h8M40 65h8M53 70h8M141 45a9 9 0 1 0 18 0a9 9 0 1 0-18 0M146 26a4 4 0 1 0 8 0a4 4 0 1 0-8 0M158 118v8M148 126h20"
    accentLines="M72 70h24M126 38h-22a8 8 0 0 0-8 8v48a8 8 0 0 0 8 8h22M120 32l6 6-6 6M120 96l6 6-6 6"
  />
);

export function RoutingScreen(): ReactElement {
  const project = useProject();
  const openScreen = useOpenProjectScreen();
  const tables = useProjectTables(['routes', 'cableRuns']);
  const [query, setQuery] = useState('');
  const appliedQuery = useAppliedQuery(query);
  const groups = useMemo(() => groupRoutes(tables), [tables]);
  const items = useMemo(
    () =>
      searchRouteGroups(groups, appliedQuery).flatMap(({ routes }) =>
        routes.map((linkedRoute, index) => ({
          ...linkedRoute,
          id: linkedRoute.route.id,
          isFirst: index === 0,
          isLast: index === routes.length - 1,
        })),
      ),
    [groups, appliedQuery],
  );
  const addAction = { label: 'Add route', onPress: () => openScreen('route/new') };

  return (
    <ListScreen
      title="Routing"
      subtitle={project.name}
      addAction={addAction}
      search={{
        query,
        placeholder: `Search ${formatCount(tables.routes.length, 'route')}`,
        onChangeQuery: setQuery,
      }}
      items={items}
      rowGap={0}
      renderItem={(item) => <RouteRow {...item} />}
      emptyState={{
        drawing: FLOW_DRAWING,
        title: 'No routes yet',
        message:
          'Trace each signal from its source to its destination, and link the cable that carries it.',
        action: { ...addAction, icon: Plus },
      }}
    />
  );
}
