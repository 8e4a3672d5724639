import { z } from 'zod';
import type { Catalog } from '@/lib/catalog/catalog';
import { findMate } from '@/lib/catalog/mates';
import { parseNumber } from '@/lib/units/number';
import { BLANK_END } from './cable';
import type { CableEnd, Heatshrink } from './cable';
import { checkCutLengthText, toHeatshrink, toHeatshrinkValues } from './heatshrinkForm';
import type { HeatshrinkValues } from './heatshrinkForm';
import { createCatalogEndRules, requireFerruleFields } from './recordRules';

/** An end as a form holds it. The values of both kinds are kept, so switching kind loses nothing. */
export interface EndValues
  extends Omit<CableEnd, keyof Heatshrink | 'connectorCount'>, HeatshrinkValues {
  connectorCount: string;
  /** The connector is a screw terminal, and its wires get ferrules. */
  hasFerrules: boolean;
}

/** An end without heatshrink gets the values of `defaultHeatshrink`, ready to be switched on. */
export function toEndValues(end: CableEnd, defaultHeatshrink: Heatshrink): EndValues {
  const { kind, connectorId, gender, ferruleAwg, ferruleConductors } = end;
  return {
    kind,
    connectorId,
    gender,
    connectorCount: String(end.connectorCount),
    hasFerrules: kind === 'connector' && ferruleConductors !== null,
    ferruleAwg,
    ferruleConductors,
    ...toHeatshrinkValues(end.hsEnabled ? end : { ...defaultHeatshrink, hsEnabled: false }),
  };
}

export function createBlankEndValues(defaultHeatshrink: Heatshrink): EndValues {
  return toEndValues({ ...BLANK_END, ...defaultHeatshrink }, defaultHeatshrink);
}

/** Sets or clears the connector. One without screw terminals switches the ferrules off. */
export function replaceConnector(
  values: EndValues,
  choice: Pick<CableEnd, 'connectorId' | 'gender'>,
  catalog: Catalog,
): EndValues {
  const connector = catalog.connectors.findById(choice.connectorId);
  const hasFerrules = values.hasFerrules && (connector?.hasScrewTerminals ?? true);
  return { ...values, ...choice, hasFerrules };
}

/** While the user browses the families, the end keeps the connector of `initialValues`. */
export function restoreClearedConnector(values: EndValues, initialValues: EndValues): EndValues {
  const { kind, connectorId, gender, hasFerrules } = initialValues;
  return isEndChosen(values) ? values : { ...values, kind, connectorId, gender, hasFerrules };
}

/** Returns the same end with the mating connector. A ferrule end is its own mate. */
export function toMatingEndValues(values: EndValues, catalog: Catalog): EndValues {
  const connector = catalog.connectors.findById(values.connectorId);
  if (!connector?.genders.includes(values.gender)) return values;
  const mate = findMate(connector, values.gender, catalog);
  return replaceConnector(values, { connectorId: mate.connector.id, gender: mate.gender }, catalog);
}

function parseConnectorCount(text: string): number {
  const result = parseNumber(text);
  return result.ok ? result.value : 0;
}

/** Converts without validating, so that an unfinished end can be drawn. */
export function toCableEnd(values: EndValues): CableEnd {
  const isConnector = values.kind === 'connector';
  const hasFerrules = !isConnector || values.hasFerrules;
  return {
    kind: values.kind,
    connectorId: isConnector ? values.connectorId : null,
    gender: isConnector ? values.gender : 'none',
    connectorCount: isConnector ? parseConnectorCount(values.connectorCount) : 1,
    ferruleAwg: hasFerrules ? values.ferruleAwg : null,
    ferruleConductors: hasFerrules ? values.ferruleConductors : null,
    ...toHeatshrink(values),
  };
}

/** A stored end cannot express ferrules that are switched on with neither figure set. */
function checkFerrulesSwitch(values: EndValues, context: z.RefinementCtx): void {
  if (values.kind === 'connector' && values.hasFerrules) requireFerruleFields(values, context);
}

export function createEndFormSchema(catalog: Catalog): z.ZodType<CableEnd, EndValues> {
  return z
    .custom<EndValues>()
    .superRefine(checkFerrulesSwitch)
    .superRefine(checkCutLengthText)
    .transform(toCableEnd)
    .pipe(createCatalogEndRules(catalog));
}

export function isEndChosen({
  kind,
  connectorId,
}: Pick<CableEnd, 'kind' | 'connectorId'>): boolean {
  return kind === 'ferrule' || connectorId !== null;
}
