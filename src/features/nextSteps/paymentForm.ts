import { z } from 'zod';

import { paymentDate } from '@/core/logic/cases/caseDates';
import { acrossFields, pastDaySchema } from '@/core/logic/formRules';
import { caseSchema, type Case, type PaymentMethod } from '@/core/models/Case';
import { textProblem } from '@/core/models/fields';

const { shape } = caseSchema;
const typedPaymentSchema = z.object({
  paymentMethod: shape.paymentMethod,
  cardLastFour: z.string().trim(),
  paidOn: pastDaySchema.nullable(),
  deliveredOn: pastDaySchema.nullable(),
  expectedOn: shape.expectedOn,
  complainedOn: pastDaySchema.nullable(),
  finalResponseOn: pastDaySchema.nullable(),
});

type TypedPayment = z.input<typeof typedPaymentSchema>;

export function isCard(method: PaymentMethod | null): boolean {
  return method === 'creditCard' || method === 'debitCard';
}

function digitsOf({ paymentMethod, cardLastFour }: TypedPayment): string | null {
  return isCard(paymentMethod) && cardLastFour ? cardLastFour : null;
}

function responseProblem({ complainedOn, finalResponseOn }: TypedPayment): string | null {
  const isTooEarly = complainedOn && finalResponseOn && finalResponseOn < complainedOn;
  return isTooEarly ? 'The response cannot be before the complaint.' : null;
}

export function paymentFormSchema(claim: Case): z.ZodType<Partial<Case>, TypedPayment> {
  // A stored copy of the purchase or charge date would outlast a correction of that date.
  const impliedDate = paymentDate({ ...claim, paidOn: null });
  return typedPaymentSchema
    .check(
      acrossFields((fields) => {
        const digits = digitsOf(fields);
        return {
          cardLastFour: digits && textProblem(shape.cardLastFour.unwrap(), digits),
          finalResponseOn: responseProblem(fields),
        };
      }),
    )
    .transform((fields) => ({
      ...fields,
      cardLastFour: digitsOf(fields),
      paidOn: fields.paidOn === impliedDate ? null : fields.paidOn,
    }));
}
