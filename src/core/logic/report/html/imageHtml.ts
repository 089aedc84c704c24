import type { ImageSize } from '@/core/interfaces/Imaging';

import type { Exhibit } from '../exhibits';
import { insideMargins, type Size } from '../paper';

import { html, type Html } from './html';
import { layOutImage, type ImageLayout } from './imageLayout';

const STRIPS_A_PAGE = 2;
const GUTTER = 14;
const MIN_TEXT_WIDTH = 180;
const SCALE_ABOVE_TEXT = 0.9;

export interface Picture {
  base64: string;
  size: ImageSize;
}

/** Under an image the rows run on, so that a receipt's many short rows take no page of their own. */
export function ocrHtml({ ocr }: Exhibit): Html | null {
  if (!ocr) return null;
  const source = ocr.corrected ? 'corrected by the sender' : 'unchecked';
  const rows = ocr.text.split('\n').filter((row) => row.trim() !== '');
  return html`<div class="ocr">
    <h3>Text read from the image, ${source}</h3>
    ${rows.map((row) => html`<span>${row}</span> `)}
  </div>`;
}

function wholeHtml(uri: string, width: number): Html {
  return html`<div class="pictures">
    <figure><img src="${uri}" style="width: ${width}pt" /></figure>
  </div>`;
}

function stripsHtml(number: number, uri: string, { width, height, strips }: ImageLayout): Html[] {
  const figures = Array.from({ length: strips }, (_, index) => {
    const offset = (100 * index) / (strips - 1);
    const style = `width: ${width}pt; height: ${height}pt; object-position: 0 ${offset}%`;
    return html`<figure>
      <img src="${uri}" style="${style}" />
      <figcaption>Exhibit ${number}, part ${index + 1} of ${strips}</figcaption>
    </figure>`;
  });
  return Array.from({ length: Math.ceil(strips / STRIPS_A_PAGE) }, (_, page) => {
    const onPage = figures.slice(page * STRIPS_A_PAGE, (page + 1) * STRIPS_A_PAGE);
    return html`<div class="pictures">${onPage}</div>`;
  });
}

/** An image as large as the page allows, with the text read from it beside it if there is room. */
export function imageHtml(exhibit: Exhibit, { base64, size }: Picture, paper: Size): Html {
  const uri = `data:image/jpeg;base64,${base64}`;
  const layout = layOutImage(size, paper);
  const text = ocrHtml(exhibit);
  if (layout.strips > 1) return html`${stripsHtml(exhibit.number, uri, layout)}${text}`;
  if (!text) return wholeHtml(uri, layout.width);

  const indent = layout.width + GUTTER;
  if (insideMargins(paper).width - indent < MIN_TEXT_WIDTH) {
    return html`${wholeHtml(uri, layout.width * SCALE_ABOVE_TEXT)}${text}`;
  }
  return html`<div class="beside">
    ${wholeHtml(uri, layout.width)}
    <div style="margin-left: ${indent}pt">${text}</div>
  </div>`;
}
