import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { choicesOf } from '@/components/controls/choices';
import { DeleteButton } from '@/components/controls/DeleteButton';
import { QuickDays } from '@/components/controls/QuickDays';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DayField } from '@/components/form/DayField';
import { FieldPair } from '@/components/form/FieldPair';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { GoneScreen } from '@/components/layout/GoneScreen';
import type { TimeOfDay } from '@/core/models/fields';
import { REMINDER_KIND_LABELS, reminderSchema, type Reminder } from '@/core/models/Reminder';
import { deleteReminder } from '@/core/operations/reminders/deleteReminder';
import { saveReminder } from '@/core/operations/reminders/saveReminder';
import { useEditor } from '@/hooks/actions/useEditor';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useServices } from '@/hooks/useRuntime';

import { reminderFormSchema, typedReminder } from '../reminderForm';

const KINDS = choicesOf(reminderSchema.shape.kind.options, REMINDER_KIND_LABELS);

interface Props {
  caseId: string;
  reminder: Reminder | null;
  usualTime: TimeOfDay;
}

function ReminderForm({ caseId, reminder, usualTime }: Props): ReactNode {
  const services = useServices();
  const { form, save, leave } = useEditor({
    schema: reminderFormSchema,
    initial: typedReminder(reminder, usualTime),
    save: async (fields, finish) => {
      const { id = null, promiseId = null } = reminder ?? {};
      const outcome = await saveReminder(services, { ...fields, id, caseId, promiseId });
      if (outcome.status === 'saved') finish();
      return outcome;
    },
  });
  const { control } = form;
  const { value: day, onChange: setDay } = useController({ control, name: 'day' }).field;

  const actions = reminder && (
    <DeleteButton
      thing="reminder"
      consequence="You will not be notified."
      leave={leave}
      remove={() => deleteReminder(services, reminder)}
    />
  );
  return (
    <FormScreen title={reminder ? 'Edit reminder' : 'New reminder'} save={save} actions={actions}>
      <TextField control={control} name="label" label="Remind me to" />
      <ChoiceField control={control} name="kind" label="Kind" choices={KINDS} />
      <FieldPair>
        <DayField control={control} name="day" label="Date" />
        <TimeField control={control} name="time" label="Time" />
      </FieldPair>
      <QuickDays value={day} onChange={setDay} />
    </FormScreen>
  );
}

export function ReminderScreen(): ReactNode {
  const { reminderId } = useLocalSearchParams();
  const { claim, reminders, settings } = useCurrentCase();
  const usualTime = settings.defaultReminderTime;
  const reminder = reminders.find(({ id }) => id === reminderId) ?? null;

  if (reminderId && !reminder) return <GoneScreen thing="reminder" />;
  return <ReminderForm caseId={claim.id} reminder={reminder} usualTime={usualTime} />;
}
