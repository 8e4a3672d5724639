import type { CableSpec } from '@/lib/catalog/catalog';

export interface CrossSection {
  /** The number of bundles inside the jacket. Each is one core, unless `isPaired`. */
  bundleCount: number;
  isPaired?: boolean;
  shield?: 'foil' | 'braid';
  /** The conductor's radius as a fraction of its insulation's. */
  conductorRatio: number;
}

const DEFAULT_SECTION: CrossSection = { bundleCount: 3, shield: 'foil', conductorRatio: 0.45 };

const SECTIONS_BY_TYPE_ID: Record<string, CrossSection> = {
  microphone: { bundleCount: 2, shield: 'braid', conductorRatio: 0.45 },
  line: { bundleCount: 2, shield: 'foil', conductorRatio: 0.5 },
  instrument: { bundleCount: 1, shield: 'braid', conductorRatio: 0.45 },
  multipair: { bundleCount: 4, isPaired: true, shield: 'foil', conductorRatio: 0.7 },
  aes3: { bundleCount: 2, shield: 'braid', conductorRatio: 0.28 },
  dmx: { bundleCount: 4, shield: 'braid', conductorRatio: 0.35 },
  speaker: { bundleCount: 2, conductorRatio: 0.68 },
  'video-coax': { bundleCount: 1, shield: 'braid', conductorRatio: 0.2 },
  'rf-coax': { bundleCount: 1, shield: 'braid', conductorRatio: 0.32 },
  category: { bundleCount: 4, isPaired: true, conductorRatio: 0.7 },
  fibre: { bundleCount: 6, conductorRatio: 0.22 },
  control: { bundleCount: 4, conductorRatio: 0.45 },
  display: { bundleCount: 5, isPaired: true, shield: 'braid', conductorRatio: 0.7 },
  usb: { bundleCount: 4, shield: 'foil', conductorRatio: 0.45 },
  mains: { bundleCount: 3, conductorRatio: 0.62 },
};

/** More cores than this would be too small to tell apart. */
const MAX_DRAWN_CORE_COUNT = 10;

/** Returns the construction of a typical cable of the type. */
export function getTypeCrossSection(cableTypeId: string): CrossSection {
  return SECTIONS_BY_TYPE_ID[cableTypeId] ?? DEFAULT_SECTION;
}

/** A cable with an unknown number of conductors is drawn without any. */
export function getSpecCrossSection({ conductors, shieldCount }: CableSpec): CrossSection {
  return {
    bundleCount: Math.min(conductors ?? 1, MAX_DRAWN_CORE_COUNT),
    shield: shieldCount ? 'braid' : undefined,
    conductorRatio: conductors === null ? 0 : 0.45,
  };
}
