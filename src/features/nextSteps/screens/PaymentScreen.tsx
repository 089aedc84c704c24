import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { choicesOf } from '@/components/controls/choices';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { paymentDate } from '@/core/logic/cases/caseDates';
import { caseSchema, PAYMENT_METHOD_LABELS, type PaymentMethod } from '@/core/models/Case';
import { typedOptionalText } from '@/core/models/fields';
import { updateCase } from '@/core/operations/cases/updateCase';
import { useCurrentCase } from '@/features/cases/hooks/useCurrentCase';
import { useEditor } from '@/hooks/useEditor';
import { useServices } from '@/hooks/useRuntime';

const METHODS = choicesOf(caseSchema.shape.paymentMethod.unwrap().options, PAYMENT_METHOD_LABELS);

const schema = caseSchema
  .pick({
    paymentMethod: true,
    paidOn: true,
    deliveredOn: true,
    expectedOn: true,
    complainedOn: true,
    finalResponseOn: true,
  })
  .extend({ cardLastFour: typedOptionalText(caseSchema.shape.cardLastFour) });

function isCard(method: PaymentMethod | null): boolean {
  return method === 'creditCard' || method === 'debitCard';
}

export function PaymentScreen(): ReactNode {
  const services = useServices();
  const { claim } = useCurrentCase();

  const { form, save } = useEditor({
    schema,
    initial: { ...claim, paidOn: paymentDate(claim), cardLastFour: claim.cardLastFour ?? '' },
    save: async (fields, finish) => {
      const outcome = await updateCase(services, claim.id, fields);
      if (outcome.status === 'saved') finish();
      return outcome;
    },
  });
  const { control } = form;
  const [method, lastFour] = useWatch({ control, name: ['paymentMethod', 'cardLastFour'] });

  return (
    <FormScreen title="Payment and dates" save={save}>
      <Text ink="muted">Each time limit counts from its own date. All of these are optional.</Text>
      <ChoiceField control={control} name="paymentMethod" label="Paid by" choices={METHODS} />
      {(isCard(method) || lastFour !== '') && (
        <TextField
          control={control}
          name="cardLastFour"
          label="Last four digits"
          hint="They help a bank to find the payment."
          inputMode="numeric"
        />
      )}
      <DayField control={control} name="paidOn" label="Paid on" isOptional />
      {claim.type === 'delivery' ? (
        <DayField control={control} name="expectedOn" label="Expected delivery" isOptional />
      ) : (
        <DayField
          control={control}
          name="deliveredOn"
          label="Delivery or contract date"
          hint="When the goods arrived or, for a service, when you signed up."
          isOptional
        />
      )}
      {claim.type === 'bankDispute' && (
        <>
          <DayField
            control={control}
            name="complainedOn"
            label="You complained to the bank on"
            isOptional
          />
          <DayField
            control={control}
            name="finalResponseOn"
            label="The bank’s final response"
            isOptional
          />
        </>
      )}
    </FormScreen>
  );
}
