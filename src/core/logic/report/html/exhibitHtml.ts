import { formatLongDay } from '@/core/logic/dates/formatDate';
import { countOf, joinFacts } from '@/core/logic/text/wording';
import { EVIDENCE_KIND_LABELS } from '@/core/models/Evidence';

import type { Size } from '../paper';
import { OMISSION_REASONS, type PreparedExhibit } from '../PreparedExhibit';

import { passage } from './blocks';
import { html, type Content, type Html } from './html';
import { imageHtml, ocrHtml, type Picture } from './imageHtml';

function whyNotShown({ enclosure, imageWithheld }: PreparedExhibit): string | null {
  if (imageWithheld) return 'the sender left the images out';
  return enclosure.kind === 'omitted' ? OMISSION_REASONS[enclosure.reason] : null;
}

/** "Photo", "PDF, 2 pages", "PDF, not shown" */
export function describeForm(exhibit: PreparedExhibit): string {
  const { kind, enclosure } = exhibit;
  const label = EVIDENCE_KIND_LABELS[kind];
  if (enclosure.kind === 'pages') return `${label}, ${countOf(enclosure.sheets.length, 'page')}`;
  return whyNotShown(exhibit) ? `${label}, not shown` : label;
}

function underHeading(
  exhibit: PreparedExhibit,
  style: 'written' | 'pictured',
  content: Content,
): Html {
  const { number, title, date, fileName, sha256 } = exhibit;
  const facts = joinFacts(
    describeForm(exhibit),
    formatLongDay(date),
    fileName === title ? null : fileName,
  );
  return html`<section class="${style}">
    <header>
      <h2>Exhibit ${number}: <bdi>${title}</bdi></h2>
      <p class="muted">${facts}</p>
      <p class="muted"><code>SHA-256 ${sha256}</code></p>
    </header>
    ${content}
  </section>`;
}

/** For pasted text, and for a file that is listed but not shown. */
export function textExhibitHtml(exhibit: PreparedExhibit): Html {
  const reason = whyNotShown(exhibit);
  return underHeading(exhibit, 'written', [
    reason &&
      html`<p class="notice">Not shown, because ${reason}. Ask the sender for the original.</p>`,
    exhibit.text && html`<div class="quoted">${passage(exhibit.text)}</div>`,
    ocrHtml(exhibit),
  ]);
}

export function imageExhibitHtml(exhibit: PreparedExhibit, picture: Picture, paper: Size): Html {
  return underHeading(exhibit, 'pictured', imageHtml(exhibit, picture, paper));
}

/** The heading alone. The first page of the PDF is drawn under it after printing. */
export function pdfHeadingHtml(exhibit: PreparedExhibit): Html {
  return underHeading(exhibit, 'pictured', null);
}
