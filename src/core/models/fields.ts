import { z } from 'zod';

import { isCurrency } from '@/core/logic/money/currencies';
import { countOf } from '@/core/logic/text/wording';

/** A calendar day, "2027-01-04". It reads the same in every time zone. */
export type Day = string;
/** A moment in UTC, "2027-01-04T17:04:00.000Z". */
export type Instant = string;
/** A time on the clock, "09:00". */
export type TimeOfDay = string;

export const MAX_AMOUNT_MINOR = 100_000_000;

export const idSchema = z.uuid().lowercase();
export const daySchema = z.iso.date('Choose a date.');
export const instantSchema = z.iso.datetime({ precision: 3 });
export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Choose a time.' });
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
export const currencySchema = z.string().refine(isCurrency, 'Choose a currency.');
export const amountMinorSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

export function textSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, `Use at most ${countOf(maxLength, 'character')}.`);
}

/** Text as it is stored: no space around it, and no NULs or half emoji that a paste can hold. */
export function tidy(typed: string): string {
  return typed
    .replaceAll('\0', '')
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}

/** A form's text field for a record's required text: tidied, then held to the record's rule. */
export function typedText(field: z.ZodString): z.ZodType<string, string> {
  return z.string().transform(tidy).pipe(field);
}

/** As `typedText`, for optional text: an empty field becomes null. */
export function typedOptionalText(
  field: z.ZodNullable<z.ZodString>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((typed) => tidy(typed) || null)
    .pipe(field);
}

/** What is wrong with a typed text under a record's rule, if anything is. */
export function textProblem(field: z.ZodString, typed: string): string | null {
  return typedText(field).safeParse(typed).error?.issues[0]?.message ?? null;
}
