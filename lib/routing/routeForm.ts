import type { z } from 'zod';
import { createOptionalTextField } from '@/lib/forms/fields';
import { routeRules } from './recordRules';
import type { Route } from './routeGroups';

const { signal } = routeRules.shape;

export const routeFormSchema = routeRules.extend({
  signal: signal.nullable().pipe(signal),
  note: createOptionalTextField(),
});

export function toRouteFormValues(route: Partial<Route>): z.input<typeof routeFormSchema> {
  return {
    source: route.source ?? '',
    destination: route.destination ?? '',
    signal: route.signal ?? null,
    cableRunId: route.cableRunId ?? null,
    note: route.note ?? '',
  };
}
