import { createReadStream } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { launchChromium, printHtml } from './chromium';

type Handler = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const OCR_FILES = new Map([
  ['/preview/ocr/worker.js', 'tesseract.js/dist/worker.min.js'],
  ['/preview/ocr/core.wasm.js', 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js'],
  ['/preview/ocr/eng.traineddata.gz', '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'],
]);

async function print(request: IncomingMessage): Promise<Buffer> {
  const { html, paper } = JSON.parse(await text(request));
  const browser = await launchChromium();
  try {
    return await printHtml(browser, html, paper);
  } finally {
    await browser.close();
  }
}

/** Adds to Metro's server the two things that a page cannot do alone: OCR files and printing. */
export function withPreviewRoutes(metro: Handler): Handler {
  return (request, response, next) => {
    const ocrFile = OCR_FILES.get(request.url ?? '');
    if (ocrFile) {
      const type = ocrFile.endsWith('.js') ? 'text/javascript' : 'application/gzip';
      createReadStream(require.resolve(ocrFile)).pipe(response.setHeader('Content-Type', type));
    } else if (request.url === '/preview/print' && request.method === 'POST') {
      print(request).then(
        (pdf) => response.setHeader('Content-Type', 'application/pdf').end(pdf),
        (fault: unknown) => response.writeHead(500).end(String(fault)),
      );
    } else {
      metro(request, response, next);
    }
  };
}
