import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatFigure } from '@/core/logic/money/formatMoney';
import { parseAmount } from '@/core/logic/money/parseAmount';
import { useLocale } from '@/hooks/useLocale';

import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

/** Once the user leaves it, it shows the amount as it was understood. */
export function MoneyField<Typed extends FieldValues, Values>({
  currency,
  ...field
}: FieldProps<Typed, Values> & { currency: string }): ReactNode {
  const locale = useLocale();
  const asUnderstood = (typed: string): string => {
    const amount = parseAmount(typed, currency, locale);
    return amount.status === 'read'
      ? formatFigure(amount.minor, currency, locale.decimalMark)
      : typed;
  };
  return <TextField {...field} inputMode="decimal" tidyOnBlur={asUnderstood} />;
}
