import type { Message, TemplateId } from '@/core/models/Message';

import { nowInstant } from '../dates/days';

import { fillTemplate } from './fillTemplate';
import { letterValues, type LetterFacts } from './letterValues';
import { replyDateFrom } from './replyDate';
import { TEMPLATES } from './templates';

/** Fills a template from the case. Nothing is stored until the message is saved. */
export function draftMessage(id: string, templateId: TemplateId, facts: LetterFacts): Message {
  return {
    id,
    caseId: facts.claim.id,
    templateId,
    body: fillTemplate(TEMPLATES[templateId].body, letterValues(facts)),
    replyBy: replyDateFrom(facts.today),
    sentOn: null,
    createdAt: nowInstant(),
  };
}
