import { useMemo } from 'react';

import type { PhoneLocale } from '@/core/interfaces/System';
import { formatMoney } from '@/core/logic/money/formatMoney';

import { useServices } from './useRuntime';

export function useLocale(): PhoneLocale {
  const { system } = useServices().device;
  return useMemo(() => system.locale(), [system]);
}

/** Formats amounts of one currency in the phone's manner. */
export function useMoney(currency: string): (minor: number) => string {
  const { tag } = useLocale();
  return (minor) => formatMoney(minor, currency, tag);
}
