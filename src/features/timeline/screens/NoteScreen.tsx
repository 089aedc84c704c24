import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { DeleteButton } from '@/components/controls/DeleteButton';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { GoneScreen } from '@/components/layout/GoneScreen';
import { today } from '@/core/logic/dates/days';
import { daySchema, typedText } from '@/core/models/fields';
import { timelineEventSchema } from '@/core/models/TimelineEvent';
import {
  addNote,
  deleteNote,
  editNote,
  findNote,
  type TimelineNote,
} from '@/core/operations/timeline/notes';
import { useEditor } from '@/hooks/actions/useEditor';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useRuntime';

const schema = z.object({ text: typedText(timelineEventSchema.shape.text), date: daySchema });

function NoteForm({ note }: { note: TimelineNote | null }): ReactNode {
  const services = useServices();
  const caseId = useCurrentCase().claim.id;

  const { form, save, leave } = useEditor({
    schema,
    initial: { text: note?.text ?? '', date: note?.date ?? today() },
    save: async (fields, finish) => {
      await (note ? editNote(services, note, fields) : addNote(services, caseId, fields));
      finish();
    },
  });

  const actions = note && (
    <DeleteButton
      thing="note"
      consequence="It is removed from the timeline."
      leave={leave}
      remove={() => deleteNote(services, note)}
    />
  );
  return (
    <FormScreen title="Timeline note" save={save} actions={actions}>
      <TextField
        control={form.control}
        name="text"
        label="What happened"
        hint="Timeline notes appear in reports, unless you untick them there."
        lines={5}
      />
      <DayField control={form.control} name="date" label="Date" />
    </FormScreen>
  );
}

export function NoteScreen(): ReactNode {
  const { noteId = '' } = useLocalSearchParams<{ noteId?: string }>();
  const note = useQuery(findNote, noteId);
  if (note === undefined) return null;
  return noteId && !note ? <GoneScreen thing="note" /> : <NoteForm note={note} />;
}
