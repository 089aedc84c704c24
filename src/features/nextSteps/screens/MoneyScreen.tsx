import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chips } from '@/components/controls/Chips';
import { choicesOf } from '@/components/controls/choices';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { today } from '@/core/logic/dates/days';
import { isPaidBack } from '@/core/logic/money/balance';
import { isActive } from '@/core/models/Case';
import { MONEY_ENTRY_LABELS } from '@/core/models/MoneyEntry';
import { recordMoney } from '@/core/operations/nextSteps/recordMoney';
import { useChangeStatus } from '@/features/cases/hooks/useChangeStatus';
import { useCurrentCase } from '@/features/cases/hooks/useCurrentCase';
import { useEditor } from '@/hooks/useEditor';
import { useFeedback } from '@/hooks/useFeedback';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import type { Question } from '@/store/appStore';

import { moneyFormSchema } from '../moneyForm';

const KINDS = choicesOf(['refund', 'charge'], MONEY_ENTRY_LABELS);

const RESOLVE: Question = {
  title: 'Resolve the case?',
  message: 'You have all of your money back.',
  yes: 'Resolve',
  no: 'Not yet',
};

export function MoneyScreen(): ReactNode {
  const services = useServices();
  const locale = useLocale();
  const { id: caseId, currency, status } = useCurrentCase().claim;
  const { confirm } = useFeedback();
  const changeStatus = useChangeStatus();

  const { form, save } = useEditor({
    schema: moneyFormSchema(currency, locale),
    initial: { kind: 'refund', amount: '', date: today() },
    save: async (fields, finish) => {
      const balance = await recordMoney(services, { ...fields, caseId });
      finish();
      const isSettled = isActive(status) && isPaidBack(balance);
      if (isSettled && (await confirm(RESOLVE))) changeStatus.run('resolved');
    },
  });
  const { control } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;

  return (
    <FormScreen title="Charge or refund" save={save}>
      <Chips label="Kind" choices={KINDS} value={kind} onChange={setKind} />
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint={`In ${currency}`}
        currency={currency}
      />
      <DayField control={control} name="date" label="Date" />
    </FormScreen>
  );
}
