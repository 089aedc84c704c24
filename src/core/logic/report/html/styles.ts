import { html } from './html';

// Black on white with no fills, to read well in greyscale. Page breaks are set on plain blocks only,
// because iOS may ignore them elsewhere.
export const STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: #111;
    font:
      9.5pt/1.35 'Helvetica Neue',
      Roboto,
      Arial,
      sans-serif;
    font-variant-ligatures: no-common-ligatures;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  h1 {
    font-size: 20pt;
    line-height: 1.2;
    margin: 14pt 0 8pt;
  }
  h2 {
    font-size: 11.5pt;
    margin-bottom: 3pt;
    page-break-after: avoid;
  }
  h3 {
    color: #555;
    font-size: 8.5pt;
    margin-bottom: 3pt;
    page-break-after: avoid;
  }
  h1,
  td,
  .passage,
  .ocr span {
    unicode-bidi: plaintext;
  }
  h1,
  th,
  td {
    text-align: left;
  }
  code {
    font:
      8pt/1.5 Menlo,
      monospace;
  }
  section {
    margin-top: 16pt;
  }
  body > section {
    margin-top: 26pt;
    page-break-inside: avoid;
  }
  body > :first-child {
    margin-top: 0;
  }
  * + .pictured {
    margin-top: 0;
    page-break-before: always;
  }
  .passage {
    white-space: pre-wrap;
  }
  .muted {
    color: #555;
  }
  .quoted {
    border-left: 1.5pt solid #999;
    margin-top: 8pt;
    padding-left: 10pt;
  }
  .notice {
    border: 0.75pt dashed #777;
    margin-top: 8pt;
    padding: 8pt 10pt;
  }

  table {
    border-collapse: collapse;
    table-layout: fixed;
    width: 100%;
  }
  tr {
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 3pt 10pt 3pt 0;
    vertical-align: top;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  th {
    color: #555;
  }
  section td {
    border-top: 0.75pt solid #ccc;
  }

  .masthead {
    border-bottom: 1.5pt solid #111;
    padding-bottom: 6pt;
  }
  .masthead span {
    float: right;
  }
  .facts {
    display: flex;
    align-items: flex-start;
    gap: 16pt;
  }
  .facts th {
    width: 80pt;
  }
  .outstanding {
    align-items: center;
    border: 0.75pt solid #111;
    display: flex;
    justify-content: space-between;
    margin-top: 12pt;
    padding: 8pt 12pt;
  }
  .outstanding b {
    font-size: 20pt;
  }
  .money th:first-child,
  .timeline th:first-child,
  .promises th {
    width: 72pt;
  }
  .money tr > :last-child {
    text-align: right;
  }
  .promises th:nth-child(2) {
    width: 116pt;
  }
  .promises th:nth-child(3) {
    width: auto;
  }
  .promises th:last-child,
  .timeline th:last-child {
    width: 56pt;
  }
  .index th:first-child {
    width: 30pt;
  }
  .index th:last-child {
    width: 112pt;
  }

  header {
    page-break-after: avoid;
    page-break-inside: avoid;
  }
  /* The index has the title in full. Here it must leave room for the picture below. */
  .pictured h2,
  .pictured header p {
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 1;
    display: -webkit-box;
    overflow: hidden;
  }
  .pictured h2 {
    -webkit-line-clamp: 2;
  }
  figure {
    display: inline-block;
    max-width: 100%;
    vertical-align: top;
  }
  figure + figure {
    margin-left: 12pt;
  }
  .pictures {
    padding-top: 8pt;
    page-break-inside: avoid;
  }
  .pictures + .pictures {
    page-break-before: always;
  }
  img {
    border: 0.75pt solid #ccc;
    display: block;
    max-width: 100%;
    object-fit: cover;
  }
  figcaption {
    color: #555;
    font-size: 8pt;
    margin-top: 2pt;
  }
  .ocr {
    font-size: 8pt;
    padding-top: 8pt;
  }
  .ocr span {
    border-right: 0.75pt solid #999;
    display: inline-block;
    margin-right: 5pt;
    max-width: 98%;
    padding-right: 5pt;
  }
  .beside {
    display: flow-root;
  }
  .beside .pictures {
    float: left;
  }
  .beside .ocr span {
    border: 0;
    display: block;
  }

  .verification p {
    margin-top: 6pt;
  }
  .verification code {
    font-size: 9pt;
  }
</style>`;
