import { z } from 'zod';
import { limits } from '../limits';
import { hasRatePrecision, RATE_DECIMALS } from '../money/percent';

// The rules for single values that people and programs send. Forms in the app and the server's
// validation share them. Entities, which only the server writes, use plain types instead.

export const id = z.guid('Must be a UUID').toLowerCase();

const inSupportedYears = (value: string): boolean => value >= '1900' && value < '2200';
const YEARS_MESSAGE = 'Must be between the years 1900 and 2199';

export const localDate = z.iso
  .date('Must be a date, written YYYY-MM-DD')
  .refine(inSupportedYears, YEARS_MESSAGE);

const INSTANT_MESSAGE = 'Must be an ISO 8601 time with a zone, such as 2027-01-15T10:00:00Z';
export const instant = z
  .string(INSTANT_MESSAGE)
  .overwrite((value) => value.replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .pipe(
    z.iso
      .datetime({ offset: true, error: INSTANT_MESSAGE })
      .refine(inSupportedYears, YEARS_MESSAGE),
  )
  .transform((value) => new Date(value).toISOString());

export const amount = z
  .int('Must be a whole number of minor units')
  .min(0, 'Cannot be negative')
  .max(limits.amountMinor, 'Is too large');

export const rate = z
  .number()
  .min(0, 'Must be between 0 and 100')
  .max(100, 'Must be between 0 and 100')
  .refine(hasRatePrecision, `Use at most ${RATE_DECIMALS} decimals`);

/** Free text, kept as typed. PostgreSQL cannot store a NUL, so neither database is given one. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((value) => !value.includes('\0'), 'Contains a character that cannot be stored');
}

/** One line of text, without stray spaces. May be empty. */
export function line(maxLength: number): z.ZodString {
  return text(maxLength).overwrite((value) => value.replace(/\s+/g, ' ').trim());
}

export const name = line(limits.nameLength).min(1, 'Cannot be empty');
export const notes = text(limits.notesLength);
export const reason = line(limits.reasonLength).min(1, 'Give a reason');
export const searchQuery = line(limits.searchLength).default('');

export const email = line(254).pipe(
  z.email({
    pattern: z.regexes.unicodeEmail,
    error: 'Enter an e-mail address, such as name@example.com',
  }),
);

/** A value that can be cleared, with null or by leaving its field blank. */
export function clearable<Schema extends z.ZodType<unknown, string>>(
  schema: Schema,
): z.ZodPipe<
  z.ZodPipe<z.ZodNullable<z.ZodString>, z.ZodTransform<string | null, string | null>>,
  z.ZodNullable<Schema>
> {
  return z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(schema.nullable() as never);
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Must be a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

/** A whole number in a query string. */
export function queryNumber(
  min: number,
  max: number,
): z.ZodPipe<z.ZodCoercedNumber<number>, z.ZodInt> {
  return z.coerce
    .number<number>(`Must be a whole number from ${min} to ${max}`)
    .pipe(wholeNumber(min, max));
}

/** A structured value in a multipart field, where it travels as JSON text. */
export function jsonField<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  return z.preprocess((value, context) => {
    try {
      return typeof value === 'string' ? (JSON.parse(value) as unknown) : value;
    } catch {
      context.addIssue({ code: 'custom', message: 'Must be valid JSON' });
      return z.NEVER;
    }
  }, schema) as never;
}
