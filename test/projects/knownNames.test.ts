import { listKnownNames } from '@/lib/projects/knownNames';

const createRows = (...names: string[]) => names.map((name) => ({ name }));

test('lists equipment before rooms', () => {
  expect(listKnownNames({ rooms: createRows('Lobby'), gear: createRows('DSP') })).toEqual([
    'DSP',
    'Lobby',
  ]);
});

test('lists a name once, whatever its case or spacing', () => {
  expect(listKnownNames({ gear: createRows('Amp 1'), amps: createRows('amp  1') })).toEqual([
    'Amp 1',
  ]);
});
