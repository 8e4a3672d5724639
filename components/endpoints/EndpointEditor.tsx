import { differenceBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FormSegmentedField, FormSuggestField, FormTextField } from '@/components/forms/FormFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { FormRoomField } from '@/components/rooms/RoomField';
import { toOptions } from '@/components/ui/option';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useKnownNames } from '@/hooks/projects/useKnownNames';
import { useCatalog } from '@/hooks/useCatalog';
import { useProject, useProjectRows, useProjectTables } from '@/hooks/useProject';
import {
  endpointFormSchema,
  saveEndpoint,
  toEndpointFormValues,
} from '@/lib/endpoints/endpointForm';
import { KIND_LABELS } from '@/lib/endpoints/endpoints';
import type { Endpoint } from '@/lib/endpoints/endpoints';
import { listDistinctNames } from '@/lib/projects/knownNames';
import { sanitizeRoomId } from '@/lib/rooms/rooms';
import { toNameKey } from '@/lib/text/search';
import { PlateFields } from './PlateFields';

/** Returns the ends of routes that no equipment, endpoint or room is named after. */
function useNameSuggestions(): string[] {
  const routes = useProjectRows('routes');
  const listedNames = useKnownNames();
  return useMemo(() => {
    const routedNames = routes.flatMap(({ source, destination }) => [source, destination]);
    return differenceBy(listDistinctNames(routedNames), listedNames, toNameKey);
  }, [routes, listedNames]);
}

export function EndpointEditor({ endpoint }: { endpoint: Endpoint | undefined }): ReactElement {
  const projectId = useProject().id;
  const catalog = useCatalog();
  const { rooms, endpoints, endpointConnectors } = useProjectTables([
    'rooms',
    'endpoints',
    'endpointConnectors',
  ]);
  const nameSuggestions = useNameSuggestions();
  const form = useRecordForm({
    draftKey: { formName: 'endpoints', recordId: endpoint?.id, projectId },
    schema: endpointFormSchema,
    initialValues: toEndpointFormValues(
      endpoint ?? {},
      endpointConnectors.filter(({ endpointId }) => endpointId === endpoint?.id),
    ),
    save: (transaction, values) =>
      saveEndpoint(transaction, { projectId, id: endpoint?.id }, values),
    sanitizeDraft: (values) => ({
      ...values,
      roomId: sanitizeRoomId(rooms, values.roomId),
      pickedConnectors: values.pickedConnectors.filter(({ connectorId }) =>
        catalog.connectors.findById(connectorId),
      ),
    }),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={endpoint ? 'Edit endpoint' : 'New endpoint'}>
      <FormSegmentedField
        control={control}
        name="kind"
        label="Kind"
        options={toOptions(KIND_LABELS)}
      />
      <FormSuggestField control={control} name="name" label="Name" suggestions={nameSuggestions} />
      <FormRoomField control={control} name="roomId" label="Room" />
      <FormSuggestField
        control={control}
        name="location"
        label="Location"
        placeholder="Optional: where in the room"
        suggestions={endpoints.flatMap(({ location }) => location ?? [])}
      />
      <SectionHeading title="Connectors" />
      <PlateFields control={control} />
      <FormTextField
        control={control}
        name="connectors"
        label="Other connectors"
        placeholder="Optional: in your own words"
      />
    </FormScreen>
  );
}
