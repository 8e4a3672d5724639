import { checkProjectCables } from '@/lib/checks/checkProject';
import { listIds } from '@/lib/db/rows';
import { buildCable, catalog, loadSampleJob } from '../totals/fixtures';
import { buildLead } from './fixtures';

const PLENUM_ANSWERS = [{ questionId: 'hazards.plenum', roomId: 'lobby', yes: true }];

const checkCables = (cables, answers = []) => checkProjectCables(cables, answers, catalog);

test('the church job raises no warning', () => {
  expect([...checkCables(loadSampleJob('church').cables).values()]).toEqual([]);
});

test('overlapping labels flag both cables', () => {
  const range = buildCable({ label: 'MIC-01', quantity: 8, numberEachPiece: true });
  const [inside, outside] = ['MIC-08', 'MIC-09'].map((label) => buildCable({ label }));
  expect([...checkCables([range, inside, outside]).keys()]).toEqual([range.id, inside.id]);
});

test('a label warning clears when the other cable is deleted', () => {
  const cable = buildCable();
  checkCables([cable, buildCable()]);
  expect(checkCables([cable]).size).toBe(0);
});

test('an accepted warning is left out', () => {
  const cable = buildLead('belden-9451', 'xlr-3', 'xlr-3');
  const [{ key }] = checkCables([cable]).get(cable.id);
  expect(checkCables([{ ...cable, acceptedWarnings: [key] }]).size).toBe(0);
});

test('the warnings of an unchanged cable keep their identity', () => {
  const cable = buildLead('belden-9451', 'xlr-3', 'xlr-3');
  const warnings = checkCables([cable]).get(cable.id);
  expect(checkCables([cable, buildCable({ label: 'B' })]).get(cable.id)).toBe(warnings);
});

test.each([
  ['speaker-16-2', true, 'lobby', ['plenum']],
  ['hdmi-optical', true, 'lobby', ['plenum']],
  ['speaker-16-2-plenum', true, 'lobby', []],
  ['speaker-16-2', false, 'lobby', []],
  ['speaker-16-2', true, 'stage', []],
])('%s with throughVoid %s to the %s raises %j', (specId, throughVoid, toRoomId, expected) => {
  const cable = buildLead(specId, 'bare', 'bare', { throughVoid, toRoomId });
  expect(listIds(checkCables([cable], PLENUM_ANSWERS).get(cable.id) ?? [])).toEqual(expected);
});
