import { nowInstant, today } from '@/core/logic/dates/days';
import { fillTemplate } from '@/core/logic/letters/fillTemplate';
import { letterValues } from '@/core/logic/letters/letterValues';
import { replyDateFrom } from '@/core/logic/letters/replyDate';
import { TEMPLATES } from '@/core/logic/letters/templates';
import type { Message, TemplateId } from '@/core/models/Message';

import type { Services } from '../Services';

/** Fills a template from the case. Nothing is stored until the message is saved. */
export async function draftMessage(
  { device, storage }: Services,
  id: string,
  caseId: string,
  templateId: TemplateId,
): Promise<Message> {
  const facts = await storage.read(async (records) => ({
    claim: await records.cases.get(caseId),
    entries: await records.moneyEntries.ofCase(caseId),
    promises: await records.promises.ofCase(caseId),
    messages: await records.messages.ofCase(caseId),
    settings: await records.settings.get(),
    today: today(),
    localeTag: device.system.locale().tag,
  }));
  return {
    id,
    caseId,
    templateId,
    body: fillTemplate(TEMPLATES[templateId].body, letterValues(facts)),
    replyBy: replyDateFrom(facts.today),
    sentOn: null,
    createdAt: nowInstant(),
  };
}
