import { useAutosave } from '@/hooks/forms/useAutosave';
import { useProject } from '@/hooks/useProject';
import { saveTotalsSettings } from '@/lib/totals/totalsSettings';
import type { TotalsSettings } from '@/lib/totals/totalsSettings';
import type { ParseResult } from '@/lib/units/number';

interface SettingField {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

/** Binds a text field to a setting. Invalid text stores null, so no total uses a half-typed value. */
export function useTotalsSetting(
  setting: keyof TotalsSettings,
  initialText: string,
  parseText: (text: string) => ParseResult,
): SettingField {
  const project = useProject();
  const { text, error, changeText } = useAutosave({
    initialText,
    save(transaction, nextText) {
      const parsed = parseText(nextText);
      const value = parsed.ok ? parsed.value : null;
      return saveTotalsSettings(transaction, project.id, { [setting]: value });
    },
  });
  const result = parseText(text);
  const parseError = result.ok || !text.trim() ? undefined : result.message;
  return { value: text, error: parseError ?? error, onChangeText: changeText };
}
