import type { CatalogRows } from '../catalog';

export const BUILT_IN_CATALOG: CatalogRows = {
  cableTypes: [],
  cableSpecs: [],
  connectorFamilies: [],
  connectors: [],
};
