const query = new URLSearchParams(window.location.search);

/** Read once, from the first URL. A browser test changes them later through `window.devOptions`. */
export const devOptions = {
  seed: query.get('seed') ?? 'sample',
  randomSeed: Number(query.get('random') ?? 1),
  isCameraDenied: query.get('camera') === 'denied',
  isStorageFull: query.get('storage') === 'full',
  isPdfFailing: query.get('pdf') === 'fail',
};

Object.assign(window, { devOptions });
