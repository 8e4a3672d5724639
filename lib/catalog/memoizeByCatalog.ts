import type { Catalog } from './catalog';

/** Computes a result once per version of the catalog, and frees it with that version. */
export function memoizeByCatalog<Result>(
  compute: (catalog: Catalog) => Result,
): (catalog: Catalog) => Result {
  const resultsByCatalog = new WeakMap<Catalog, Result>();
  return (catalog) => {
    const result = resultsByCatalog.get(catalog) ?? compute(catalog);
    resultsByCatalog.set(catalog, result);
    return result;
  };
}
