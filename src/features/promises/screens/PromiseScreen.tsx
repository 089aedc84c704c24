import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { choicesOf } from '@/components/controls/choices';
import { DeleteButton } from '@/components/controls/DeleteButton';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DayField } from '@/components/form/DayField';
import { DueDayField } from '@/components/form/DueDayField';
import { FieldPair } from '@/components/form/FieldPair';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { GoneScreen } from '@/components/layout/GoneScreen';
import { today } from '@/core/logic/dates/days';
import { acrossFields, pastDaySchema } from '@/core/logic/formRules';
import { dueDateProblem } from '@/core/logic/promises/standing';
import { promiseOffer } from '@/core/logic/reminders/offers';
import { typedText } from '@/core/models/fields';
import {
  CHANNEL_LABELS,
  supportPromiseSchema,
  type SupportPromise,
} from '@/core/models/SupportPromise';
import { addPromise, type PromiseFields } from '@/core/operations/promises/addPromise';
import { deletePromise } from '@/core/operations/promises/deletePromise';
import { editPromise } from '@/core/operations/promises/editPromise';
import { useOfferReminder } from '@/features/reminders/hooks/useOfferReminder';
import { useEditor } from '@/hooks/actions/useEditor';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useServices } from '@/hooks/useRuntime';

const { shape } = supportPromiseSchema;
const CHANNELS = choicesOf(shape.channel.options, CHANNEL_LABELS);

const schema = z
  .object({
    promiser: typedText(shape.promiser),
    content: typedText(shape.content),
    channel: shape.channel,
    promisedOn: pastDaySchema,
    dueOn: shape.dueOn,
  })
  .check(acrossFields(({ promisedOn, dueOn }) => ({ dueOn: dueDateProblem(promisedOn, dueOn) })));

function blankPromise(): PromiseFields {
  return { promiser: '', content: '', channel: 'phone', promisedOn: today(), dueOn: null };
}

function PromiseForm({
  caseId,
  promise,
}: {
  caseId: string;
  promise: SupportPromise | null;
}): ReactNode {
  const services = useServices();
  const offerReminder = useOfferReminder();

  const { form, save, leave } = useEditor({
    schema,
    initial: promise ?? blankPromise(),
    save: async (fields, finish) => {
      const saved = promise
        ? await editPromise(services, promise.id, fields)
        : await addPromise(services, caseId, fields);
      finish();
      offerReminder(promiseOffer(saved, promise));
    },
  });
  const { control } = form;

  const actions = promise && (
    <DeleteButton
      thing="promise"
      consequence="Any reminder for it is deleted too."
      leave={leave}
      remove={() => deletePromise(services, promise)}
    />
  );
  return (
    <FormScreen title={promise ? 'Edit promise' : 'New promise'} save={save} actions={actions}>
      <TextField control={control} name="promiser" label="Who promised" autoCapitalize="words" />
      <TextField control={control} name="content" label="What they promised" lines={3} />
      <FieldPair>
        <ChoiceField control={control} name="channel" label="How" choices={CHANNELS} />
        <DayField control={control} name="promisedOn" label="Promised on" />
      </FieldPair>
      <DueDayField control={control} name="dueOn" label="Due date" />
    </FormScreen>
  );
}

export function PromiseScreen(): ReactNode {
  const { promiseId } = useLocalSearchParams();
  const { claim, promises } = useCurrentCase();
  const promise = promises.find(({ id }) => id === promiseId) ?? null;
  if (promiseId && !promise) return <GoneScreen thing="promise" />;
  return <PromiseForm caseId={claim.id} promise={promise} />;
}
