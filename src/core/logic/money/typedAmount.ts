import type { z } from 'zod';

import type { PhoneLocale } from '@/core/interfaces/System';

import { parseAmount } from './parseAmount';

/** For a form's schema: gives its `amount` field in minor units, or puts an error beside it. */
export function typedAmount(
  typed: string,
  currency: string,
  locale: PhoneLocale,
  context: z.RefinementCtx,
): number | null {
  const amount = parseAmount(typed, currency, locale);
  if (amount.status === 'read') return amount.minor;
  context.addIssue({ code: 'custom', path: ['amount'], message: amount.message });
  return null;
}
