import { totalsSettingsRules } from '@/lib/totals/recordRules';
import {
  parseReelLength,
  parseSparePercent,
  saveTotalsSettings,
} from '@/lib/totals/totalsSettings';
import { createTestJob, openMemoryRepository } from '../support/memoryRepository';
import { convertFeet } from './fixtures';

describe('totals settings', () => {
  it.each(['10', '10%', ' 10 % '])('reads the spare "%s" as 10', (text) => {
    expect(parseSparePercent(text)).toEqual({ ok: true, value: 10 });
  });

  it.each(['-5', '7.5', '101', 'ten'])('refuses the spare "%s"', (text) => {
    expect(parseSparePercent(text)).toEqual({
      ok: false,
      message: 'Use a whole number from 0 to 100.',
    });
  });

  it('reads a metric reel in a project in feet', () => {
    expect(parseReelLength('305m', 'ft', null)).toEqual({ ok: true, value: 305_000_000 });
  });

  it.each(['0', '1,000', '10001'])('refuses the reel length "%s"', (text) => {
    expect(parseReelLength(text, 'ft', null).ok).toBe(false);
  });

  it('refuses a stored reel of no length', () => {
    expect(totalsSettingsRules.safeParse({ sparePercent: null, reelLength: 0 }).success).toBe(
      false,
    );
  });

  it('keeps one setting when the other is saved', async () => {
    const { data } = createTestJob();
    const { repository } = await openMemoryRepository(data);
    for (const patch of [{ sparePercent: 10 }, { reelLength: convertFeet(500) }]) {
      await repository.write((transaction) =>
        saveTotalsSettings(transaction, data.project.id, patch),
      );
    }
    expect(await repository.listRows('totalsSettings')).toMatchObject([
      { sparePercent: 10, reelLength: convertFeet(500) },
    ]);
  });
});
