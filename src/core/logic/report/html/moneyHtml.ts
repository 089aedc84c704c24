import { formatDay } from '@/core/logic/dates/formatDate';
import { formatMoney } from '@/core/logic/money/formatMoney';

import { LINE_LABELS, type Statement, type StatementLine } from '../../money/statement';

import { row, section, table } from './blocks';
import { html, type Html } from './html';

function itemised(statement: Statement, localeTag: string): Html {
  const amount = (minor: number): string => formatMoney(minor, statement.currency, localeTag);
  const lineRow = ({ kind, date, amountMinor }: StatementLine): Html =>
    row(
      date && formatDay(date),
      LINE_LABELS[kind],
      amount(kind === 'refund' ? -amountMinor : amountMinor),
    );
  const sumRow = (label: string, minor: number): Html =>
    row(null, html`<b>${label}</b>`, html`<b>${amount(minor)}</b>`);

  const charges = statement.lines.filter(({ kind }) => kind !== 'refund');
  const refunds = statement.lines.filter(({ kind }) => kind === 'refund');
  const rows = [
    charges.map(lineRow),
    charges.length > 1 ? sumRow('Total charged', statement.chargedMinor) : null,
    refunds.map(lineRow),
    refunds.length > 0 ? sumRow('Outstanding', statement.outstandingMinor) : null,
  ];
  const heading = refunds.length > 0 ? 'Charges and refunds' : 'Charges';
  return section(heading, table('money', ['Date', 'Item', 'Amount'], rows));
}

export function moneyHtml(statement: Statement, localeTag: string): Html {
  if (statement.chargedMinor === 0) return itemised(statement, localeTag);
  const hasEntries = statement.lines.some(({ kind }) => kind !== 'original');
  return html`<div class="outstanding">
      <span>Amount outstanding</span>
      <b>${formatMoney(statement.outstandingMinor, statement.currency, localeTag)}</b>
    </div>
    ${hasEntries ? itemised(statement, localeTag) : null}`;
}
