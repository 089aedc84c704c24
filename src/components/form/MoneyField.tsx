import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatFigure } from '@/core/logic/money/formatMoney';
import { parseAmount } from '@/core/logic/money/parseAmount';
import { splitOffCurrency } from '@/core/logic/money/typedCurrency';
import { useLocale } from '@/hooks/useLocale';

import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

interface Options {
  currency: string;
  /** Where the currency can be changed, typing "€49.99" changes it. */
  onCurrencyTyped?(currency: string): void;
}

/** Once the user leaves it, it shows the amount as it was understood. */
export function MoneyField<Typed extends FieldValues, Values>({
  currency,
  onCurrencyTyped,
  ...field
}: FieldProps<Typed, Values> & Options): ReactNode {
  const locale = useLocale();

  const followSign = (typed: string): void => {
    const named = splitOffCurrency(typed, currency).currency;
    if (named && named !== currency) onCurrencyTyped?.(named);
  };
  const asUnderstood = (typed: string): string => {
    const amount = parseAmount(typed, currency, locale);
    if (amount.status === 'refused') return typed;
    return formatFigure(amount.minor, currency, locale.decimalMark);
  };

  return <TextField {...field} inputMode="decimal" onType={followSign} tidyOnBlur={asUnderstood} />;
}
