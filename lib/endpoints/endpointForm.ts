import { z } from 'zod';
import type { Transaction } from '@/lib/db/repository';
import { listIds } from '@/lib/db/rows';
import { createNumberField, createOptionalTextField } from '@/lib/forms/fields';
import { appendChildRows, saveChildRow } from '@/lib/projects/childRows';
import type { Endpoint, PickedConnector } from './endpoints';
import { endpointConnectorRules, endpointRules } from './recordRules';

export const endpointFormSchema = endpointRules.extend({
  location: createOptionalTextField(),
  connectors: createOptionalTextField(),
  pickedConnectors: z.array(
    endpointConnectorRules.extend({
      count: createNumberField(endpointConnectorRules.shape.count, '2'),
    }),
  ),
});

export type EndpointFormValues = z.input<typeof endpointFormSchema>;

export function toEndpointFormValues(
  endpoint: Partial<Endpoint>,
  pickedConnectors: readonly PickedConnector[],
): EndpointFormValues {
  return {
    kind: endpoint.kind ?? 'plate',
    name: endpoint.name ?? '',
    roomId: endpoint.roomId ?? null,
    location: endpoint.location ?? '',
    connectors: endpoint.connectors ?? '',
    pickedConnectors: pickedConnectors.map(({ connectorId, gender, count }) => ({
      connectorId,
      gender,
      count: String(count),
    })),
  };
}

/** Returns the connectors whose typed count is valid, for a preview of the unsaved form. */
export function listValidConnectors(
  typedConnectors: EndpointFormValues['pickedConnectors'],
): PickedConnector[] {
  const connectorSchema = endpointFormSchema.shape.pickedConnectors.element;
  return typedConnectors.flatMap((values) => connectorSchema.safeParse(values).data ?? []);
}

/** Adds or replaces an endpoint together with its connectors. */
export async function saveEndpoint(
  transaction: Transaction,
  identity: { projectId: string; id?: string },
  { pickedConnectors, ...values }: z.output<typeof endpointFormSchema>,
): Promise<void> {
  const { id: endpointId } = await saveChildRow(transaction, 'endpoints', identity, values);
  const storedConnectors = await transaction.listRows('endpointConnectors', { endpointId });
  await transaction.deleteRows('endpointConnectors', listIds(storedConnectors));
  await appendChildRows(
    transaction,
    'endpointConnectors',
    identity.projectId,
    pickedConnectors.map((connector) => ({ ...connector, endpointId })),
  );
}
