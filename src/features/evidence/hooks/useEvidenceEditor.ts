import { useEffect } from 'react';
import { z } from 'zod';

import { evidenceSchema, type Evidence } from '@/core/models/Evidence';
import { typedOptionalText, typedText } from '@/core/models/fields';
import { editEvidence } from '@/core/operations/evidence/editEvidence';
import { useEditor, type Editor } from '@/hooks/actions/useEditor';
import { useServices } from '@/hooks/useRuntime';

const { shape } = evidenceSchema;
const schema = z.object({
  kind: shape.kind,
  caption: typedOptionalText(shape.caption),
  date: shape.date,
  ocrText: typedText(shape.ocrText.unwrap()),
});

export type EvidenceEditor = Editor<z.input<typeof schema>, z.output<typeof schema>>;

export function useEvidenceEditor({ id, kind, caption, date, ocrText }: Evidence): EvidenceEditor {
  const services = useServices();
  const editor: EvidenceEditor = useEditor({
    schema,
    initial: { kind, caption: caption ?? '', date, ocrText: ocrText ?? '' },
    save: async ({ ocrText: typed, ...description }, finish) => {
      const correctedText = editor.form.getFieldState('ocrText').isDirty ? typed : null;
      await editEvidence(services, id, { ...description, correctedText });
      finish();
    },
  });

  // The reading can end while the form is open. It is shown unless the user has typed their own.
  const { getFieldState, resetField } = editor.form;
  useEffect(() => {
    if (!getFieldState('ocrText').isDirty) resetField('ocrText', { defaultValue: ocrText ?? '' });
  }, [ocrText, getFieldState, resetField]);

  return editor;
}
