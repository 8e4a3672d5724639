import type { Figure } from './shapes';

/** How one connector is drawn. A connector with one gender ignores `isFemale`. */
export interface ArtDefinition {
  /** Selects the gender that is drawn when none is given. */
  isFemaleByDefault?: boolean;
  /** 96 × 40, with the mating face at the left. */
  drawSide(isFemale: boolean): Figure;
  /** 40 × 40, looking at the mating face. */
  drawFace(isFemale: boolean): Figure;
  /** The side view with a ferrule on each wire, for a connector whose wires are visible. */
  drawFerruledSide?(isFemale: boolean): Figure;
}

/** Definitions by art key. */
export type ArtFamily = Record<string, ArtDefinition>;

/** Merges the definitions that `defineVariant` returns for each variant. */
export function defineVariants<Variant>(
  variants: readonly Variant[],
  defineVariant: (variant: Variant) => ArtFamily,
): ArtFamily {
  return Object.assign({}, ...variants.map(defineVariant));
}
