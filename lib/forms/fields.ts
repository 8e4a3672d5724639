// Form fields hold the text that was typed. These schemas turn it into stored values.
import { z } from 'zod';
import { formatLength, formatLengthInput } from '@/lib/units/length';
import type { LengthUnit, ProjectUnit } from '@/lib/units/length';
import { acceptValue, parseNumber, rejectValue } from '@/lib/units/number';
import type { ParseResult } from '@/lib/units/number';
import { parseLength } from '@/lib/units/parseLength';

type TextField<Output> = z.ZodType<Output, string>;

export function createRequiredTextField(missingMessage: string): TextField<string> {
  return z.string().trim().min(1, missingMessage);
}

export function createOptionalTextField(): TextField<string | null> {
  return z.string().transform((text) => text.trim() || null);
}

/** Makes `field` optional: blank text becomes null. */
export function allowBlank<Output>(field: TextField<Output>): TextField<Output | null> {
  return createOptionalTextField().pipe(field.nullable());
}

export function createParsedField(parseText: (text: string) => ParseResult): TextField<number> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.ok) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

export function createIntegerRule(min: number, max: number): z.ZodNumber {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** Parses a typed number, then checks it with `rule`, the stored record's own rule. */
export function createNumberField(
  rule: z.ZodType<number, number>,
  example: string,
): TextField<number> {
  return createParsedField((text) => parseNumber(text, `Type a number, such as ${example}.`)).pipe(
    rule,
  );
}

interface LengthFieldOptions {
  unit: LengthUnit;
  /** The limit for a newly typed length, in micrometres. */
  maxLength: number;
  /** Returned exactly, and exempt from `maxLength`, while the text still shows it. */
  storedLength?: number | null;
  allowZero?: boolean;
}

/** Parses and range-checks a typed length. Use it directly where the unit is a field of the form. */
export function parseLengthField(
  text: string,
  { unit, maxLength, storedLength = null, allowZero = false }: LengthFieldOptions,
): ParseResult {
  if (storedLength !== null && text === formatLengthInput(storedLength, unit)) {
    return acceptValue(storedLength);
  }
  const result = parseLength(text, unit);
  if (!result.ok) return result;
  if (result.value === 0 && !allowZero) return rejectValue('The length must be more than 0.');
  if (result.value > maxLength) {
    return rejectValue(`The length can be at most ${formatLength(maxLength, unit)}.`);
  }
  return result;
}

export function createLengthField(options: LengthFieldOptions): TextField<number> {
  return createParsedField((text) => parseLengthField(text, options));
}

/**
 * Moves a draft into the form's current `unit`. A bare number that was typed in another unit gets
 * that unit appended, so that 25 ft never comes back as 25 m.
 */
export function convertDraftUnit<
  Name extends string,
  Values extends Record<Name, string> & { lengthUnit: ProjectUnit },
>(values: Values, fieldName: Name, unit: ProjectUnit): Values {
  const text = values[fieldName];
  const needsUnit = values.lengthUnit !== unit && parseNumber(text).ok;
  return {
    ...values,
    [fieldName]: needsUnit ? `${text} ${values.lengthUnit}` : text,
    lengthUnit: unit,
  };
}
