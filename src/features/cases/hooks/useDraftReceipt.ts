import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { PickedFile } from '@/core/interfaces/Capture';
import type { Refusal } from '@/core/logic/refusal';
import { listInWords } from '@/core/logic/text/wording';
import type { CaseFields } from '@/core/operations/cases/createCase';
import { discardFiles } from '@/core/operations/files/discardFiles';
import { readDraftReceipt, type DraftReceipt } from '@/core/operations/ocr/readDraftReceipt';
import type { Services } from '@/core/operations/Services';
import { useAction, type Action } from '@/hooks/actions/useAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';

import type { TypedCase } from '../caseForm';
import { fillsFrom } from '../receiptFills';

type PendingDraft = Promise<DraftReceipt | null>;

export interface ReceiptStart {
  read: Action<[PickedFile]>;
  /** What the receipt gave, in a sentence. Null until one has been read. */
  summary: string | null;
  /** Waits until a reading that is under way has filled in the form. */
  settled(): PendingDraft;
}

async function discard(services: Services, pending: PendingDraft): Promise<void> {
  const draft = await pending;
  if (draft) await discardFiles(services, [draft.file.path]);
}

function summarise(names: string[]): string {
  if (names.length === 0) return 'The receipt filled in no details. It is kept as evidence.';
  return `Filled in from your receipt: ${listInWords(names)}. Check it before you save.`;
}

/** Fills the new-case form from a photo, which waits in the cache until the form is left. */
export function useDraftReceipt(form: UseFormReturn<TypedCase, unknown, CaseFields>): ReceiptStart {
  const services = useServices();
  const { decimalMark } = useLocale();
  const [summary, setSummary] = useState<string | null>(null);
  const pending = useRef<PendingDraft>(Promise.resolve(null));
  useEffect(() => () => void discard(services, pending.current), [services]);
  useAnnouncement(summary);

  const fillIn = async (photo: PickedFile): Promise<DraftReceipt | Refusal> => {
    const draft = await readDraftReceipt(services, photo, form.getValues('currency'));
    if (draft.status === 'refused') return draft;

    const isCurrencyChosen = form.getFieldState('currency').isDirty;
    const fills = fillsFrom(draft.reading, form.getValues(), { isCurrencyChosen, decimalMark });
    for (const { field, value } of fills) {
      form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    }
    setSummary(summarise(fills.flatMap((fill) => fill.name ?? [])));
    return draft;
  };

  const read = useAction('The receipt could not be opened.', (photo: PickedFile) => {
    const filling = fillIn(photo);
    pending.current = filling.then(
      (outcome) => (outcome.status === 'read' ? outcome : null),
      () => null,
    );
    return filling;
  });

  return { read, summary, settled: () => pending.current };
}
