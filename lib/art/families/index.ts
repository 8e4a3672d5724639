import type { ArtDefinition } from '../definition';
import { XLR_ART } from './xlr';

export const ART_DEFINITIONS: ReadonlyMap<string, ArtDefinition> = new Map(
  Object.entries({ ...XLR_ART }),
);
