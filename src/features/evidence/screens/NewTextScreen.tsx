import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { today } from '@/core/logic/dates/days';
import { refuse } from '@/core/logic/refusal';
import { evidenceSchema } from '@/core/models/Evidence';
import { typedOptionalText, typedText } from '@/core/models/fields';
import { addText } from '@/core/operations/evidence/addText';
import { useAction } from '@/hooks/actions/useAction';
import { useEditor } from '@/hooks/actions/useEditor';
import { useServices } from '@/hooks/useRuntime';

import { useEvidenceTarget } from '../hooks/useEvidenceTarget';

const { shape } = evidenceSchema;
const schema = z.object({
  text: typedText(shape.text.unwrap().min(1, 'Enter the text to keep.')),
  caption: typedOptionalText(shape.caption),
  date: shape.date,
});

const WORDING = {
  email: { title: 'Paste text', hint: 'An e-mail, a chat or a text message.' },
  note: {
    title: 'New note',
    hint: 'A note is private. It goes into a report only if you tick it.',
  },
};

export function NewTextScreen(): ReactNode {
  const kind = useLocalSearchParams().kind === 'note' ? 'note' : 'email';
  const services = useServices();
  const target = useEvidenceTarget();

  const { form, save } = useEditor({
    schema,
    initial: { text: '', caption: '', date: today() },
    save: async (fields, finish) => {
      const outcome = await addText(services, target, { ...fields, kind });
      if (outcome.status === 'added') finish();
      return outcome;
    },
  });

  const paste = useAction('The clipboard could not be read.', async () => {
    const copied = await services.device.clipboard.paste();
    if (!copied) return refuse('There is no copied text to paste.');
    const text = [form.getValues('text'), copied].filter(Boolean).join('\n');
    form.setValue('text', text, { shouldDirty: true, shouldValidate: true });
  });
  const actions = kind === 'email' && (
    <Button look="text" icon="content-paste" label="Paste" onPress={paste.run} />
  );

  return (
    <FormScreen title={WORDING[kind].title} save={save} actions={actions}>
      <TextField
        control={form.control}
        name="text"
        label="Text"
        hint={WORDING[kind].hint}
        lines={9}
      />
      <TextField
        control={form.control}
        name="caption"
        label="Caption"
        placeholder="What it shows"
      />
      <DayField
        control={form.control}
        name="date"
        label="Date"
        hint="Reports place it on this day."
      />
    </FormScreen>
  );
}
