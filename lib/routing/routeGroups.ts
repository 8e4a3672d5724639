import { formatLabel } from '@/lib/cables/labels';
import { indexById } from '@/lib/db/rows';
import type { Row, RowSets } from '@/lib/db/tables';
import { createSearchMatcher, toNameKey } from '@/lib/text/search';
import { SIGNAL_LABELS } from './signals';

export type Route = Row<'routes'>;

export interface LinkedRoute {
  route: Route;
  /** Null when the route has no cable. */
  cableLabel: string | null;
}

interface RouteGroup {
  source: string;
  routes: LinkedRoute[];
}

export function describeRoute({ source, destination }: Route): string {
  return `${source} to ${destination}`;
}

/** Groups routes by source, ignoring case, accents and spacing, in order of first appearance. */
export function groupRoutes({ routes, cableRuns }: RowSets<'routes' | 'cableRuns'>): RouteGroup[] {
  const cablesById = indexById(cableRuns);
  const groupsByKey = new Map<string, RouteGroup>();
  for (const route of routes) {
    const key = toNameKey(route.source);
    const group = groupsByKey.get(key) ?? { source: route.source, routes: [] };
    const cable = route.cableRunId ? cablesById.get(route.cableRunId) : undefined;
    group.routes.push({ route, cableLabel: cable ? formatLabel(cable) : null });
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

/** Keeps the routes that match `query`, and the groups that still have one. */
export function searchRouteGroups(groups: readonly RouteGroup[], query: string): RouteGroup[] {
  const matchesQuery = createSearchMatcher(query);
  return groups
    .map(({ source, routes }) => ({
      source,
      routes: routes.filter(({ route, cableLabel }) =>
        matchesQuery(
          source,
          route.destination,
          SIGNAL_LABELS[route.signal],
          cableLabel,
          route.note,
        ),
      ),
    }))
    .filter(({ routes }) => routes.length > 0);
}
