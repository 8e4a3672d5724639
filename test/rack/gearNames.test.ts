import { suggestGearNames } from '@/lib/rack/gearNames';

test('suggests the amps, switches and end devices that are not in the rack', () => {
  const tables = {
    gear: [{ name: 'amp 1' }],
    amps: [{ name: 'Amp 1' }, { name: 'Amp 2' }],
    switches: [{ name: 'Core switch' }],
    endpoints: [
      { kind: 'plate', name: 'Floor box' },
      { kind: 'device', name: 'Recorder' },
    ],
  };
  expect(suggestGearNames(tables)).toEqual(['Amp 2', 'Core switch', 'Recorder']);
});
