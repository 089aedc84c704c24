import type { Message } from '@/core/models/Message';

import { hasDayEnded } from '../dates/days';

import { TEMPLATES } from './templates';

/** Whether a draft's reply date has passed, or it asks for money and not for what is now owed. */
export function isOutdated(
  { templateId, body, replyBy }: Message,
  owed: string | null,
  now: Date,
): boolean {
  const asksForMoney = /\{(outstanding|remedy)\}/.test(TEMPLATES[templateId].body);
  return hasDayEnded(replyBy, now) || (asksForMoney && owed !== null && !body.includes(owed));
}
