import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DayField } from '@/components/form/DayField';
import { DueDayField } from '@/components/form/DueDayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Card } from '@/components/ui/Card';
import { today } from '@/core/logic/dates/days';
import { promiseOffer } from '@/core/logic/reminders/offers';
import { logCall } from '@/core/operations/evidence/logCall';
import { useOfferReminder } from '@/features/reminders/hooks/useOfferReminder';
import { useEditor } from '@/hooks/actions/useEditor';
import { useServices } from '@/hooks/useRuntime';

import { callFormSchema } from '../callForm';
import { useEvidenceTarget } from '../hooks/useEvidenceTarget';

export function NewCallScreen(): ReactNode {
  const services = useServices();
  const target = useEvidenceTarget();
  const offerReminder = useOfferReminder();

  const { form, save } = useEditor({
    schema: callFormSchema,
    initial: { who: '', date: today(), summary: '', hasPromise: false, content: '', dueOn: null },
    save: async (call, finish) => {
      const outcome = await logCall(services, target, call);
      if (outcome.status === 'refused') return outcome;
      finish();
      offerReminder(outcome.promise && promiseOffer(outcome.promise, null));
    },
  });
  const { control } = form;
  const { value: hasPromise, onChange: setHasPromise } = useController({
    control,
    name: 'hasPromise',
  }).field;

  return (
    <FormScreen title="Call note" save={save}>
      <TextField control={control} name="who" label="Who you spoke to" autoCapitalize="words" />
      <DayField control={control} name="date" label="When" />
      <TextField control={control} name="summary" label="What was said" lines={4} />
      <Card isFlush>
        <SwitchRow title="They promised something" isOn={hasPromise} onChange={setHasPromise} />
      </Card>
      {hasPromise && (
        <>
          <TextField control={control} name="content" label="What they promised" lines={2} />
          <DueDayField control={control} name="dueOn" label="Due date" />
        </>
      )}
    </FormScreen>
  );
}
