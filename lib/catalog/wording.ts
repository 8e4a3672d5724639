import { formatCount, joinDetails } from '@/lib/text/phrases';
import { formatLength } from '@/lib/units/length';
import { formatNumber } from '@/lib/units/number';
import type { CableSpec, Catalog, Connector, Gender } from './catalog';

type GenderedName = Pick<Connector, 'name' | 'genderWording'>;

const MALE_FEMALE = { m: 'Male', f: 'Female' };

const GENDER_LABELS: Record<Connector['genderWording'], typeof MALE_FEMALE> = {
  maleFemale: MALE_FEMALE,
  hidden: MALE_FEMALE,
  plugSocket: { m: 'Plug', f: 'Socket' },
  plugReceptacle: { m: 'Plug', f: 'Receptacle' },
  pinned: { m: 'Pinned', f: 'Unpinned' },
  euroblock: { m: 'In-line male', f: 'Plug' },
};

const PLUG_SOCKET_HINTS = { m: 'Plug', f: 'Socket' };

/** Keyed by connector id or family id, for the parts that "Pins" and "Sockets" would misdescribe. */
const GENDER_HINTS: Record<string, typeof MALE_FEMALE> = {
  'rp-sma': { m: 'Inside thread, centre socket', f: 'Outside thread, centre pin' },
  'powercon-true1': { m: 'Takes power from an outlet', f: 'Feeds the device' },
  bnc: { m: 'Slotted ring', f: 'Two lugs' },
  'multipin-block': { m: 'Inner shell', f: 'Outer shell' },
  'power-dc': { m: 'Hollow tube', f: 'Centre pin' },
  'jack-6.35': PLUG_SOCKET_HINTS,
  'jack-3.5': PLUG_SOCKET_HINTS,
  rca: PLUG_SOCKET_HINTS,
  hdmi: PLUG_SOCKET_HINTS,
  displayport: PLUG_SOCKET_HINTS,
  usb: PLUG_SOCKET_HINTS,
  modular: MALE_FEMALE,
  'quick-connect': { m: 'Flat tab', f: 'Rolled sleeve' },
};

const PANEL_SUFFIX = ' panel';

/** Names a gender as the trade does for this connector: "Male", "Plug", "Pinned". */
export function getGenderLabel(
  connector: Pick<Connector, 'genderWording'>,
  gender: Gender,
): string {
  return gender === 'none' ? 'No gender' : GENDER_LABELS[connector.genderWording][gender];
}

/** Says how to recognise the gender, under its label: "Pins", "Sockets". */
export function getGenderHint(connector: Connector, gender: Gender): string {
  if (gender === 'none') return '';
  const hints = GENDER_HINTS[connector.id] ?? GENDER_HINTS[connector.familyId];
  return (hints ?? { m: 'Pins', f: 'Sockets' })[gender];
}

/** Describes "XLR 3 male", "XLR 3 female panel", "speakON NL4" or "IEC C13". */
export function describeConnector(connector: GenderedName, gender: Gender | null): string {
  const { name, genderWording } = connector;
  const isImplied = genderWording === 'hidden' || (genderWording === 'euroblock' && gender === 'f');
  if (gender === null || gender === 'none' || isImplied) return name;
  return insertGenderWord(name, getGenderLabel(connector, gender).toLowerCase());
}

/** Appends `genderWord` to `name`, before a final "panel". */
export function insertGenderWord(name: string, genderWord: string): string {
  return name.endsWith(PANEL_SUFFIX)
    ? `${name.slice(0, -PANEL_SUFFIX.length)} ${genderWord}${PANEL_SUFFIX}`
    : `${name} ${genderWord}`;
}

/** Describes "Microphone · Canare L-4E6S" or "Speaker · 12/2 plenum". */
export function describeCableSpec(spec: CableSpec, catalog: Catalog): string {
  return joinDetails(catalog.cableTypes.getById(spec.cableTypeId).name, spec.name);
}

/** Describes "2 cores + shield", or returns null when the core count is unknown. */
export function describeConstruction({ conductors, shieldCount }: CableSpec): string | null {
  if (conductors === null) return null;
  const cores = formatCount(conductors, 'core');
  if (!shieldCount) return cores;
  return `${cores} + ${shieldCount === 1 ? 'shield' : formatCount(shieldCount, 'shield')}`;
}

/** Describes "22 AWG" or "2.5 mm²", or returns null when both are unknown. */
export function describeGauge({ awg, areaMm2 }: CableSpec): string | null {
  if (awg !== null) return `${awg} AWG`;
  return areaMm2 === null ? null : `${formatNumber(areaMm2)} mm²`;
}

/** Lists the known figures: "4 cores + shield · 24 AWG · OD 6 mm". Empty when none is known. */
export function describeCableFigures(spec: CableSpec): string {
  return joinDetails(
    describeConstruction(spec),
    describeGauge(spec),
    spec.impedanceOhms !== null && `${spec.impedanceOhms} Ω`,
    spec.outerDiameter !== null && `OD ${formatLength(spec.outerDiameter, 'mm')}`,
    spec.isPlenum && 'Plenum',
    spec.isUsuallyBought && 'Usually bought',
  );
}

/** Lists the known figures: "3 contacts · Screw terminals". Empty when none is known. */
export function describeConnectorFigures(connector: Connector): string {
  const { contactCount, impedanceOhms, maxCableDiameter, thickestAwg } = connector;
  return joinDetails(
    contactCount !== null && formatCount(contactCount, 'contact'),
    impedanceOhms !== null && `${impedanceOhms} Ω`,
    connector.isMains && 'Mains',
    connector.hasScrewTerminals && 'Screw terminals',
    thickestAwg !== null && `Wire up to ${thickestAwg} AWG`,
    maxCableDiameter !== null && `Cable up to ${formatLength(maxCableDiameter, 'mm')}`,
  );
}
