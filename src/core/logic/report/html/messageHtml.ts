import { formatLongDay } from '@/core/logic/dates/formatDate';
import { joinFacts } from '@/core/logic/text/wording';

import type { ReportContents } from '../contents';

import { passage, section } from './blocks';
import { html, type Html } from './html';

export function messageHtml({ name, sentOn, body }: NonNullable<ReportContents['message']>): Html {
  const facts = joinFacts(name, sentOn ? `Sent on ${formatLongDay(sentOn)}` : 'Not yet sent');
  return section('Message', [
    html`<p class="muted">${facts}</p>`,
    html`<div class="quoted">${passage(body)}</div>`,
  ]);
}
