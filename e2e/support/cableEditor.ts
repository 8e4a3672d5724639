import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import {
  fillFields,
  findButton,
  findHeading,
  findOverlay,
  openEmptyProject,
  pressButton,
  pressOption,
  pressTab,
} from './app';
import { expect } from './test';

interface EndInput {
  /** The tiles to tap, such as ['XLR', 'XLR 3']. Omit it for a ferrule end. */
  path?: string[];
  /** Omit it where the connector has only one. */
  gender?: string;
  connectorCount?: number;
  ferrules?: { awg: number; conductors: number };
  /** `size` is a chip's text, such as '3/8' or '6/2'. */
  heatshrink?: { size: string; length: string; unit?: 'in' | 'mm'; colour: string };
}

export interface CableInput {
  label?: string;
  /** A common lead, such as 'Mic lead'. It sets the cable and both ends. */
  lead?: string;
  /** The cable type, then the cable. */
  cable?: [string, string];
  endA?: EndInput;
  endB?: EndInput;
  quantity?: number;
  length?: string;
  jacketColour?: string;
  collar?: string;
}

export const XLR_MALE: EndInput = { path: ['XLR', 'XLR 3'], gender: 'Male' };
export const XLR_FEMALE: EndInput = { path: ['XLR', 'XLR 3'], gender: 'Female' };

const toPrefixPattern = (text: string) => new RegExp(`^${escapeRegExp(text)}( |$)`);

/** A picker field or end card, whose name is its label followed by its value. */
export const findPickerField = (page: Page, label: string) =>
  findButton(page, toPrefixPattern(label)).last();

export const findSwitch = (page: Page, label: string) =>
  page.getByRole('switch', { name: toPrefixPattern(label) });

async function chooseCable(page: Page, typeName: string, cableName: string) {
  await findPickerField(page, 'Cable type').click();
  await pressButton(findOverlay(page), typeName);
  await findOverlay(page).getByRole('searchbox').fill(`${typeName} ${cableName}`);
  await findOverlay(page).getByRole('radio').getByText(cableName, { exact: true }).first().click();
}

/** Steps a wheel up from unset. */
async function setWheel(page: Page, label: string, min: number, value: number) {
  for (let step = min; step <= value; step += 1) await pressButton(page, `Increase ${label}`);
  await expect(page.getByRole('group', { name: `${label}: ${value}` })).toBeVisible();
}

export async function fillHeatshrink(
  page: Page,
  { size, length, unit, colour }: NonNullable<EndInput['heatshrink']>,
) {
  await findSwitch(page, 'Heatshrink').check();
  if (await findButton(page, 'More sizes').isVisible()) await pressButton(page, 'More sizes');
  await pressOption(page, size);
  if (unit) await pressOption(page, unit);
  await fillFields(page, { 'Cut length': length });
  await pressOption(page, colour);
}

/** Changes only what `end` names, so `{ heatshrink }` alone keeps a lead's connector. */
async function setEnd(page: Page, title: 'End A' | 'End B', end: EndInput) {
  await findPickerField(page, title).click();
  const picker = page.getByRole('dialog', { name: title });
  for (const tileName of end.path ?? [])
    await picker.getByLabel(tileName, { exact: true }).last().click();
  if (end.gender) await pressOption(picker, end.gender);
  if (end.ferrules) {
    if (end.path) await findSwitch(page, 'Ferrules on the wires').check();
    else await pressOption(picker, 'Ferrule');
    await setWheel(page, 'AWG', 10, end.ferrules.awg);
    await setWheel(page, 'Conductors', 1, end.ferrules.conductors);
  }
  if (end.connectorCount)
    await fillFields(picker, { 'Connectors on this end': String(end.connectorCount) });
  if (end.heatshrink) await fillHeatshrink(page, end.heatshrink);
  await pressButton(picker, 'Done');
  await expect(picker).toBeHidden();
}

export async function chooseColour(page: Page, fieldLabel: string, colour: string) {
  await findPickerField(page, fieldLabel).click();
  await pressOption(findOverlay(page), colour);
}

/** Fills the open Cable Detail without saving it. */
export async function fillCable(page: Page, input: CableInput) {
  if (input.lead) await pressButton(page, input.lead);
  if (input.cable) await chooseCable(page, ...input.cable);
  if (input.label) await fillFields(page, { Label: input.label });
  if (input.endA) await setEnd(page, 'End A', input.endA);
  if (input.endB) await setEnd(page, 'End B', input.endB);
  if (input.quantity) await fillFields(page, { Quantity: String(input.quantity) });
  if (input.length) await fillFields(page, { 'Length each': input.length });
  if (input.jacketColour) await chooseColour(page, 'Jacket colour', input.jacketColour);
  if (input.collar) await chooseColour(page, 'Collar', input.collar);
}

export async function saveCable(page: Page) {
  await pressButton(page, 'Save');
  await expect(findHeading(page, /^(New|Edit) cable$/)).toBeHidden();
}

/** Enters one cable through the screens. It starts and ends on the Cables tab. */
export async function addCable(page: Page, input: CableInput) {
  await pressButton(page, 'Add cable');
  await fillCable(page, input);
  await saveCable(page);
}

/** Creates an empty project and opens a blank cable in it. */
export async function openNewCable(page: Page, options?: Parameters<typeof openEmptyProject>[1]) {
  await openEmptyProject(page, options);
  await pressTab(page, 'Cables');
  await pressButton(page, 'Add cable');
}

export async function saveAsLead(page: Page, name: string) {
  await pressButton(page, 'More');
  await pressButton(page, 'Save as a lead');
  await fillFields(page, { Name: name });
  await pressButton(page, 'Save lead');
  await expect(page.getByRole('status')).toContainText(name);
}
