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
import { useEditor } from '@/hooks/actions/useEditor';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useLocale, useMoney } from '@/hooks/useLocale';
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

function aboutExcess(outstanding: string): Question {
  return {
    title: 'More than you are owed?',
    message: `Only ${outstanding} is outstanding.`,
    yes: 'Record it',
    no: 'Go back',
  };
}

export function MoneyScreen(): ReactNode {
  const services = useServices();
  const locale = useLocale();
  const { claim, balance: before } = useCurrentCase();
  const { id: caseId, currency, status } = claim;
  const money = useMoney(currency);
  const { confirm } = useFeedback();
  const changeStatus = useChangeStatus();

  const { form, save } = useEditor({
    schema: moneyFormSchema(currency, locale),
    initial: { kind: 'refund', amount: '', date: today() },
    save: async (fields, finish) => {
      const isMoreThanOwed =
        before && fields.kind === 'refund' && fields.amountMinor > before.outstandingMinor;
      if (isMoreThanOwed && !(await confirm(aboutExcess(money(before.outstandingMinor))))) return;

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
