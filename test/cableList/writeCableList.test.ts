import { range } from 'es-toolkit';
import {
  applyBulkChange,
  duplicateCable,
  moveCables,
  saveOwnOrder,
} from '@/lib/cableList/writeCableList';
import { deleteCables } from '@/lib/cables/writeCables';
import { listIds } from '@/lib/db/rows';
import { catalog } from '../totals/fixtures';
import { storeCables } from './storedCables';

const storeLabelledCables = (labels) => storeCables(...[...labels].map((label) => ({ label })));
const joinLabels = (cables) => cables.map((cable) => cable.label).join('');

describe('duplicateCable', () => {
  it('inserts a copy after the cable, with the next free label and no progress', async () => {
    const { cables, write, loadCables } = await storeCables(
      { label: 'MIC-01', quantity: 4, cutCount: 4 },
      { label: 'MIC-05', quantity: 2 },
    );
    await write((transaction) => duplicateCable(transaction, cables, cables[0]));
    expect(await loadCables()).toMatchObject([
      { label: 'MIC-01', cutCount: 4 },
      { label: 'MIC-07', quantity: 4, cutCount: 0 },
      { label: 'MIC-05' },
    ]);
  });

  it('rewrites no other row', async () => {
    const { cables, write, loadCables } = await storeLabelledCables('ABC');
    await write((transaction) => duplicateCable(transaction, cables, cables[0]));
    expect((await loadCables()).map((cable) => cable.sortOrder)).toEqual([0, 0.5, 1, 2]);
  });

  it('keeps the order after more copies than one gap can hold', async () => {
    const { write, loadCables } = await storeCables({ label: 'A' }, { label: '0' }, { label: 'Z' });
    for (let count = 0; count < 60; count += 1) {
      const cables = await loadCables();
      await write((transaction) => duplicateCable(transaction, cables, cables[1]));
    }
    const labels = (await loadCables()).map((cable) => cable.label);
    expect(labels).toEqual(['A', '0', ...range(60, 0, -1).map(String), 'Z']);
  });

  it('gives the copy ends of its own', async () => {
    const { cables, write, loadCables } = await storeCables({ label: 'MIC-01' });
    await write((transaction) => duplicateCable(transaction, cables, cables[0]));
    await write((transaction) => deleteCables(transaction, listIds(cables)));
    expect(await loadCables()).toMatchObject([{ label: 'MIC-02', endA: { connectorId: 'xlr-3' } }]);
  });
});

describe('moveCables', () => {
  it.each([
    ['D', 'B', 'ADBCE'],
    ['A', 'D', 'BCADE'],
    ['AE', 'C', 'BAECD'],
    ['AD', 'A', 'ADBCE'],
    ['B', null, 'ACDEB'],
  ])('moves %s to before %s, giving %s', async (movedLabels, nextLabel, expectedOrder) => {
    const { cables, write, loadCables } = await storeLabelledCables('ABCDE');
    const movedIds = new Set(listIds(cables.filter(({ label }) => movedLabels.includes(label))));
    const nextId = cables.find(({ label }) => label === nextLabel)?.id ?? null;
    await write((transaction) => moveCables(transaction, cables, movedIds, nextId));
    expect(joinLabels(await loadCables())).toBe(expectedOrder);
  });
});

describe('saveOwnOrder', () => {
  it('stores the given order', async () => {
    const { cables, write, loadCables } = await storeLabelledCables('ABC');
    await write((transaction) => saveOwnOrder(transaction, cables, listIds(cables).reverse()));
    expect(joinLabels(await loadCables())).toBe('CBA');
  });
});

describe('a bulk change of cable', () => {
  it.each([
    [
      'makes a patch cord a cable to cut',
      { cableSpecId: 'cat6-patch', bought: true },
      'cat6',
      false,
    ],
    ['makes a cable to cut a patch cord', { cableSpecId: 'cat6' }, 'cat6-patch', true],
    ['keeps a mic lead that the user marked as bought', { bought: true }, 'microphone-24', true],
  ])('%s', async (_description, overrides, cableSpecId, expectedBought) => {
    const { cables, write, loadCables } = await storeCables(overrides);
    await write((transaction) => applyBulkChange(transaction, cables, { cableSpecId }, catalog));
    expect(await loadCables()).toMatchObject([{ cableSpecId, bought: expectedBought }]);
  });
});
