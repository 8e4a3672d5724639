import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSelectField, FormSuggestField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { Button } from '@/components/ui/Button';
import { toOptions } from '@/components/ui/option';
import { useChildRowForm } from '@/hooks/projects/useChildRowForm';
import { useKnownNames } from '@/hooks/projects/useKnownNames';
import { useCatalog } from '@/hooks/useCatalog';
import { useOverlays } from '@/hooks/useOverlays';
import { useProjectTables } from '@/hooks/useProject';
import { syncRouteItem } from '@/lib/fat/syncItemTexts';
import { listDistinctNames } from '@/lib/projects/knownNames';
import { fillFromCable } from '@/lib/routing/fillFromCable';
import { routeFormSchema, toRouteFormValues } from '@/lib/routing/routeForm';
import { describeRoute } from '@/lib/routing/routeGroups';
import type { Route } from '@/lib/routing/routeGroups';
import { SIGNAL_LABELS } from '@/lib/routing/signals';
import { CableLinkField } from './CableLinkField';
import { SignalArrow } from './SignalArrow';

const SIGNAL_OPTIONS = toOptions(SIGNAL_LABELS).map((option) => ({
  ...option,
  leading: <SignalArrow signal={option.value} style={{ width: 36 }} />,
}));

interface RouteEditorProps {
  route: Route | undefined;
  /** The source that a new route starts with. */
  initialSource?: string;
}

export function RouteEditor({ route, initialSource }: RouteEditorProps): ReactElement {
  const { routes, cableRuns, rooms } = useProjectTables(['routes', 'cableRuns', 'rooms']);
  const catalog = useCatalog();
  const { showToast } = useOverlays();
  const knownNames = useKnownNames();
  const suggestions = useMemo(() => {
    const routedNames = routes.flatMap(({ source, destination }) => [source, destination]);
    return listDistinctNames([...knownNames, ...routedNames]);
  }, [knownNames, routes]);

  const form = useChildRowForm({
    table: 'routes',
    rowId: route?.id,
    schema: routeFormSchema,
    initialValues: toRouteFormValues(route ?? { source: initialSource }),
    updateDependents: (transaction, savedRoute) =>
      route && syncRouteItem(transaction, route, savedRoute),
    sanitizeDraft: (values) =>
      cableRuns.some(({ id }) => id === values.cableRunId)
        ? values
        : { ...values, cableRunId: null },
  });
  const { control } = form;
  const cableId = useWatch({ control, name: 'cableRunId' });

  function linkCable(cableRunId: string | null): void {
    const cable = cableRuns.find(({ id }) => id === cableRunId);
    const filledFields = cable && fillFromCable(form.getValues(), cable, { rooms, catalog });
    form.patchValues({ ...filledFields, cableRunId });
  }

  const saveAndStartNext = (): Promise<void> =>
    form.submitAndContinue((savedRoute) => {
      showToast({ message: `Added ${describeRoute(savedRoute)}` });
      return toRouteFormValues({ source: savedRoute.source, signal: savedRoute.signal });
    });

  return (
    <FormScreen
      form={form}
      title={route ? 'Edit route' : 'New route'}
      secondaryAction={
        route ? null : (
          <Button label="Save and next" variant="secondary" onPress={saveAndStartNext} />
        )
      }
    >
      <CableLinkField cableId={cableId} onChange={linkCable} />
      <FormSuggestField control={control} name="source" label="Source" suggestions={suggestions} />
      <FormSuggestField
        control={control}
        name="destination"
        label="Destination"
        suggestions={suggestions}
      />
      <FormSelectField control={control} name="signal" label="Signal" options={SIGNAL_OPTIONS} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Optional: ports, channels or format"
        multiline
      />
    </FormScreen>
  );
}
