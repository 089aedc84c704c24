import { dayOf } from '@/core/logic/dates/days';
import { formatDay, formatLongDay } from '@/core/logic/dates/formatDate';
import { formatMoney } from '@/core/logic/money/formatMoney';
import { STANDING_LABELS, standingOf } from '@/core/logic/promises/standing';
import { daySchema, type Day } from '@/core/models/fields';
import { CHANNEL_LABELS } from '@/core/models/SupportPromise';

import { earliestFirst } from '../../dates/earliestFirst';
import type { ChronologyEntry } from '../chronology';
import type { ReportContents } from '../contents';
import type { PreparedExhibit } from '../PreparedExhibit';

import { passage, row, section, table } from './blocks';
import { describeForm } from './exhibitHtml';
import { factsHtml } from './factsHtml';
import { html, type Html } from './html';
import { moneyHtml } from './moneyHtml';

function withDetail(text: string, detail: string | null): Html {
  return html`<bdi>${text}</bdi> ${detail && html`<span class="muted">· ${detail}</span>`}`;
}

function promisesHtml({ promises }: ReportContents, now: Date): Html | null {
  if (promises.length === 0) return null;
  const rows = promises.map((promise) =>
    row(
      formatDay(promise.promisedOn),
      withDetail(
        promise.promiser,
        promise.channel === 'other' ? null : CHANNEL_LABELS[promise.channel],
      ),
      passage(promise.content),
      promise.dueOn && formatDay(promise.dueOn),
      html`<b>${STANDING_LABELS[standingOf(promise, now)]}</b>`,
    ),
  );
  return section('Promises', table('promises', ['Made', 'By', 'Promise', 'Due', 'State'], rows));
}

function localDay({ when }: ChronologyEntry): Day {
  return daySchema.safeParse(when).success ? when : dayOf(when);
}

function timelineHtml({ timeline, money }: ReportContents, localeTag: string): Html | null {
  if (timeline.length === 0) return null;
  const rows = earliestFirst(timeline, localDay).map((entry) => {
    const { text, amountMinor, exhibit } = entry;
    const amount =
      money && amountMinor !== undefined && formatMoney(amountMinor, money.currency, localeTag);
    return row(
      formatDay(localDay(entry)),
      passage(amount ? `${text}: ${amount}` : text),
      exhibit ? `Exhibit ${exhibit}` : null,
    );
  });
  return section('Timeline', table('timeline', ['Date', 'What happened', 'Proof'], rows));
}

function indexHtml(exhibits: readonly PreparedExhibit[]): Html | null {
  if (exhibits.length === 0) return null;
  const rows = exhibits.map((exhibit) => {
    const shows =
      exhibit.shows.length > 0 ? `Shows ${exhibit.shows.join('; ').toLowerCase()}` : null;
    return row(exhibit.number, withDetail(exhibit.title, shows), describeForm(exhibit));
  });
  return section('Exhibits', table('index', ['No.', 'Exhibit', 'Kind'], rows));
}

/** The opening of the report, which tells the whole case to someone who reads nothing else. */
export function summaryHtml(
  contents: ReportContents,
  exhibits: readonly PreparedExhibit[],
  localeTag: string,
  now: Date,
): Html {
  const { title, notes } = contents.case;
  const parts = [
    factsHtml(contents),
    contents.money && moneyHtml(contents.money, localeTag),
    promisesHtml(contents, now),
    timelineHtml(contents, localeTag),
    indexHtml(exhibits),
    notes && section('Notes', passage(notes)),
  ];
  return html`<div>
    <p class="masthead"><b>Dispute report</b> <span>${formatLongDay(dayOf(now))}</span></p>
    <h1>${title}</h1>
    ${parts}
  </div>`;
}
