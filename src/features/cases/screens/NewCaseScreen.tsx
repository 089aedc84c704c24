import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { deadlineOffer } from '@/core/logic/reminders/offers';
import { createCase } from '@/core/operations/cases/createCase';
import { getSettings } from '@/core/operations/settings/getSettings';
import { useFileDelivery } from '@/features/inbox/hooks/useFileDelivery';
import { useOfferReminder } from '@/features/reminders/hooks/useOfferReminder';
import { useEditor } from '@/hooks/actions/useEditor';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { useServices, useUi } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

import { blankCase, caseFormSchema } from '../caseForm';
import { CaseFormFields } from '../components/editor/CaseFormFields';
import { ReceiptStarter } from '../components/editor/ReceiptStarter';
import { useDraftReceipt, type ReceiptStart } from '../hooks/useDraftReceipt';

function NewCaseForm({ currency }: { currency: string }): ReactNode {
  const { from } = useLocalSearchParams();
  const services = useServices();
  const offerReminder = useOfferReminder();
  const delivery = useUi((state) => state.delivery);
  const fileDelivery = useFileDelivery();

  const { form, save } = useEditor({
    schema: caseFormSchema(useLocale()),
    initial: blankCase(currency),
    waitFor: () => receipt.settled(),
    save: async (fields, finish) => {
      const draft = await receipt.settled();
      const claim = await createCase(services, fields, draft);
      finish(() => {
        if (from === 'inbox') router.back();
        router.replace(routes.case(claim.id));
      });
      if (from === 'inbox') await fileDelivery(claim.id, draft?.photo);
      offerReminder(deadlineOffer(claim, null));
    },
  });
  const receipt: ReceiptStart = useDraftReceipt(form);

  return (
    <FormScreen title="New case" save={save}>
      <ReceiptStarter
        receipt={receipt}
        asksAtOnce={from === 'receipt'}
        shared={from === 'inbox' ? delivery : null}
      />
      <CaseFormFields control={form.control} />
    </FormScreen>
  );
}

export function NewCaseScreen(): ReactNode {
  const settings = useQuery(getSettings);
  return settings && <NewCaseForm currency={settings.defaultCurrency} />;
}
