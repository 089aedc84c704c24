import { formatMoment } from '@/core/logic/dates/formatDate';
import { describeGaps } from '@/core/logic/letters/gaps';
import { describeSending } from '@/core/logic/letters/replyDate';
import { joinFacts } from '@/core/logic/text/wording';
import type { Message } from '@/core/models/Message';

export function messageFacts({ body, sentOn, replyBy, createdAt }: Message, now: Date): string {
  if (sentOn) return describeSending({ sentOn, replyBy }, now);
  return joinFacts(`Written ${formatMoment(createdAt, now)}`, describeGaps(body));
}
