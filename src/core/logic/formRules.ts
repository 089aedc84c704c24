import { z } from 'zod';

import type { PhoneLocale } from '@/core/interfaces/System';
import { daySchema } from '@/core/models/fields';

import { today } from './dates/days';
import { parseAmount } from './money/parseAmount';

type Problems<Fields> = Partial<Record<keyof Fields, string | null>>;

/**
 * A form's rules that need more than one field. They run even when other fields have failed, so
 * that the user sees every error at once.
 */
export function acrossFields<Fields>(
  find: (fields: Fields) => Problems<Fields>,
): z.core.$ZodCheck<Fields> {
  return z.superRefine<Fields>(
    (fields, context) => {
      for (const [field, message] of Object.entries<string | null | undefined>(find(fields))) {
        if (message) context.addIssue({ code: 'custom', path: [field], message });
      }
    },
    { when: () => true },
  );
}

/** An amount field's value or its error. An empty field has neither. */
export function typedAmount(
  typed: string,
  currency: string,
  locale: PhoneLocale,
): { minor: number | null; problem: string | null } {
  if (typed.trim() === '') return { minor: null, problem: null };
  const amount = parseAmount(typed, currency, locale);
  return amount.status === 'read'
    ? { minor: amount.minor, problem: null }
    : { minor: null, problem: amount.message };
}

/** The day of something that has happened. */
export const pastDaySchema = daySchema.refine(
  (day) => day <= today(),
  'That day is still to come.',
);
