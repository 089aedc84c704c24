import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useFeedback } from '@/hooks/actions/useFeedback';
import { useDisclosure } from '@/hooks/useDisclosure';

import { CurrencySheet } from '../overlays/CurrencySheet';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerFace } from './PickerFace';

export function CurrencyField<Typed extends FieldValues, Values>({
  fixedBecause,
  label,
  ...binding
}: FieldProps<Typed, Values> & { fixedBecause: string | null }): ReactNode {
  const { value, onChange } = useController(binding).field;
  const { notify } = useFeedback();
  const sheet = useDisclosure();

  return (
    <FieldFrame label={label}>
      <PickerFace
        label={label}
        text={value}
        icon={fixedBecause ? 'lock-outline' : 'chevron-down'}
        onPress={fixedBecause ? () => notify(fixedBecause) : sheet.open}
      />
      {sheet.isOpen && (
        <CurrencySheet title={label} value={value} onChange={onChange} onClose={sheet.close} />
      )}
    </FieldFrame>
  );
}
