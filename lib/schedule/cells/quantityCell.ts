import { cableRunRules } from '@/lib/cables/recordRules';
import { createNumberField } from '@/lib/forms/fields';
import { acceptValue, rejectValue } from '@/lib/units/number';
import type { ParseResult } from '@/lib/units/number';
import { readNumberText } from './ambiguousNumber';
import type { NumberStyle } from './ambiguousNumber';
import { acceptCell, rejectCell, toReading } from './reading';
import type { CellReading } from './reading';

const COUNT_WORD = /^[x×]|(?:[x×]|pcs?|pieces?|ea|each|off|nos?|nr|stk)\.?$/i;

const quantityField = createNumberField(cableRunRules.shape.quantity, '4');

export function isCountWord(text: string): boolean {
  return COUNT_WORD.exec(text)?.[0] === text;
}

export function parseQuantity(text: string): ParseResult {
  const { data, error } = quantityField.safeParse(text);
  return error ? rejectValue(error.issues[0]?.message ?? '') : acceptValue(data);
}

/** Reads "4", "4x" or "4 pcs". An empty cell gives null. */
export function readQuantityCell(text: string, style: NumberStyle): CellReading<number | null> {
  if (text === '') return toReading(acceptCell(null));
  const numberReading = readNumberText(text.replace(COUNT_WORD, ''), style);
  return {
    questions: numberReading.questions,
    resolve(answers) {
      const numberText = numberReading.resolve(answers);
      if (!numberText.ok) return numberText;
      const quantity = parseQuantity(numberText.value);
      return quantity.ok ? quantity : rejectCell('quantity', text, quantity.message);
    },
  };
}
