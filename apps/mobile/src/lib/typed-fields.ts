import { z } from 'zod';
import { parseAmount, parsePercent, type Typed } from '@salon/core/money/typed-number';

// A form holds what was typed. These schemas read it, ready for the contract's own field rules.

function typed<Value>(read: (text: string) => Typed<Value>): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = read(text);
    if (result.ok) return result.value;
    context.addIssue(result.message);
    return z.NEVER;
  });
}

/** Money, in minor units. With `blank`, an empty field means that amount. */
export function typedAmount(currency: string, blank?: number): z.ZodType<number, string> {
  return typed((text) =>
    blank !== undefined && text.trim() === ''
      ? { ok: true, value: blank }
      : parseAmount(text, currency),
  );
}

export const typedPercent = typed(parsePercent);

/** A whole number, or null for an empty field. */
export const typedCount = typed<number | null>((text) => {
  const digits = text.normalize('NFKC').trim();
  if (!/^\d*$/.test(digits)) return { ok: false, message: 'Enter a whole number' };
  return { ok: true, value: digits === '' ? null : Number(digits) };
});
