import { INCIDENT_DATE_LABELS } from '@/core/logic/cases/caseDates';
import { formatLongDay } from '@/core/logic/dates/formatDate';
import { CASE_TYPE_LABELS, describePayment } from '@/core/models/Case';

import type { ReportContents } from '../contents';

import { passage } from './blocks';
import { html, type Html } from './html';

function fact(label: string, value: string | null): Html | null {
  if (!value) return null;
  return html`<tr>
    <th>${label}</th>
    <td>${passage(value)}</td>
  </tr>`;
}

export function factsHtml({ sender, case: claim }: ReportContents): Html {
  const from = [sender.name, sender.address, sender.email, sender.phone].filter(Boolean).join('\n');
  const left = [
    fact('From', from),
    fact('Type', CASE_TYPE_LABELS[claim.type]),
    fact(INCIDENT_DATE_LABELS[claim.type], claim.incidentDate && formatLongDay(claim.incidentDate)),
  ];
  const right = [
    fact('Company', claim.company),
    fact('Reference', claim.reference),
    fact('Paid by', describePayment(claim)),
  ];
  return html`<div class="facts">
    <table>
      ${left}
    </table>
    <table>
      ${right}
    </table>
  </div>`;
}
