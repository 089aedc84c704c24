import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { choicesOf } from '@/components/controls/choices';
import { ChoiceField } from '@/components/form/ChoiceField';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DayField } from '@/components/form/DayField';
import { FieldPair } from '@/components/form/FieldPair';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import { INCIDENT_DATE_LABELS } from '@/core/logic/cases/caseDates';
import { CASE_TYPE_LABELS, caseSchema, type CaseType } from '@/core/models/Case';
import type { CaseFields } from '@/core/operations/cases/createCase';
import { CURRENCY_IS_FIXED } from '@/core/operations/cases/updateCase';

import type { TypedCase } from '../../caseForm';

const TYPES = choicesOf(caseSchema.shape.type.options, CASE_TYPE_LABELS);

const AMOUNT_HINTS: Partial<Record<CaseType, string>> = {
  billing: 'How much too much you paid',
  cancellation: 'The first charge after you cancelled',
  freeTrial: 'Only if you have been charged',
};

interface Props {
  control: Control<TypedCase, unknown, CaseFields>;
  isCurrencyFixed?: boolean;
}

export function CaseFormFields({ control, isCurrencyFixed = false }: Props): ReactNode {
  const type = useWatch({ control, name: 'type' });
  const { value: currency, onChange: setCurrency } = useController({
    control,
    name: 'currency',
  }).field;
  const fixedBecause = isCurrencyFixed ? CURRENCY_IS_FIXED : null;
  const deadlineHint = type === 'freeTrial' ? 'The day the trial ends' : undefined;

  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <ChoiceField control={control} name="type" label="Type" choices={TYPES} />
      <TextField control={control} name="company" label="Company" autoCapitalize="words" />
      <FieldPair>
        <MoneyField
          control={control}
          name="amount"
          label="Amount"
          hint={AMOUNT_HINTS[type]}
          currency={currency}
          onCurrencyTyped={isCurrencyFixed ? undefined : setCurrency}
        />
        <CurrencyField
          control={control}
          name="currency"
          label="Currency"
          fixedBecause={fixedBecause}
        />
      </FieldPair>
      <FieldPair>
        <DayField
          control={control}
          name="incidentDate"
          label={INCIDENT_DATE_LABELS[type]}
          isOptional
        />
        <DayField
          control={control}
          name="deadline"
          label="Deadline"
          hint={deadlineHint}
          isOptional
        />
      </FieldPair>
      <TextField
        control={control}
        name="reference"
        label="Reference"
        placeholder="Order, contract or ticket number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField control={control} name="notes" label="Notes" lines={3} />
    </>
  );
}
