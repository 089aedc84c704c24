import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { choicesOf } from '@/components/controls/choices';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/ui/Text';
import { paymentDate } from '@/core/logic/cases/caseDates';
import { caseSchema, PAYMENT_METHOD_LABELS } from '@/core/models/Case';
import { updateCase } from '@/core/operations/cases/updateCase';
import { useEditor } from '@/hooks/actions/useEditor';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useServices } from '@/hooks/useRuntime';

import { isCard, paymentFormSchema } from '../paymentForm';

const METHODS = choicesOf(caseSchema.shape.paymentMethod.unwrap().options, PAYMENT_METHOD_LABELS);

export function PaymentScreen(): ReactNode {
  const services = useServices();
  const { claim } = useCurrentCase();

  const { form, save } = useEditor({
    schema: paymentFormSchema(claim),
    initial: { ...claim, paidOn: paymentDate(claim), cardLastFour: claim.cardLastFour ?? '' },
    save: async (fields, finish) => {
      const outcome = await updateCase(services, claim.id, fields);
      if (outcome.status === 'saved') finish();
      return outcome;
    },
  });
  const { control } = form;
  const method = useWatch({ control, name: 'paymentMethod' });
  // A date from before the case changed its type stays in view, since reports print it.
  const asksExpected = claim.type === 'delivery' || claim.expectedOn !== null;
  const asksDelivered = claim.type !== 'delivery' || claim.deliveredOn !== null;
  const asksBank =
    claim.type === 'bankDispute' || (claim.complainedOn ?? claim.finalResponseOn) !== null;

  return (
    <FormScreen title="Payment and dates" save={save}>
      <Text ink="muted">Each time limit counts from its own date. All of these are optional.</Text>
      <ChoiceField control={control} name="paymentMethod" label="Paid by" choices={METHODS} />
      {isCard(method) && (
        <TextField
          control={control}
          name="cardLastFour"
          label="Last four digits"
          hint="They help a bank to find the payment."
          inputMode="numeric"
        />
      )}
      <DayField control={control} name="paidOn" label="Paid on" isOptional />
      {asksExpected && (
        <DayField control={control} name="expectedOn" label="Expected delivery" isOptional />
      )}
      {asksDelivered && (
        <DayField
          control={control}
          name="deliveredOn"
          label="Delivery or contract date"
          hint="When the goods arrived or, for a service, when you signed up."
          isOptional
        />
      )}
      {asksBank && (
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
