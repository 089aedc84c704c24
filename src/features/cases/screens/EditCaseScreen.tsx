import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { deadlineOffer } from '@/core/logic/reminders/offers';
import { updateCase } from '@/core/operations/cases/updateCase';
import { useOfferReminder } from '@/features/reminders/hooks/useOfferReminder';
import { useEditor } from '@/hooks/actions/useEditor';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';

import { caseFormSchema, typedCase } from '../caseForm';
import { CaseFormFields } from '../components/editor/CaseFormFields';

export function EditCaseScreen(): ReactNode {
  const services = useServices();
  const locale = useLocale();
  const { claim, entries } = useCurrentCase();
  const offerReminder = useOfferReminder();

  const { form, save } = useEditor({
    schema: caseFormSchema(locale),
    initial: typedCase(claim, locale),
    save: async (fields, finish) => {
      const outcome = await updateCase(services, claim.id, fields);
      if (outcome.status === 'refused') return outcome;
      finish();
      offerReminder(deadlineOffer(outcome.claim, claim));
    },
  });

  return (
    <FormScreen title="Edit case" save={save}>
      <CaseFormFields control={form.control} isCurrencyFixed={entries.length > 0} />
    </FormScreen>
  );
}
