import { createWorker, OEM, type Worker } from 'tesseract.js';

import type { TextRecognizer } from '@/core/interfaces/Imaging';

function startWorker(): Promise<Worker> {
  const folder = `${location.origin}/preview/ocr`;
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${folder}/worker.js`,
    corePath: `${folder}/core.wasm.js`,
    langPath: folder,
  });
}

/** Tesseract reads across the whole page, so its lines are already printed rows. */
export function createTesseractRecognizer(): TextRecognizer {
  let starting: Promise<Worker> | undefined;
  return {
    async recognize(uri) {
      starting ??= startWorker();
      const worker = await starting;
      // Without this, Tesseract prints its remarks on the image as console errors.
      await worker.setParameters({ debug_file: '/dev/null' });
      const { data } = await worker.recognize(uri, { rotateAuto: true });
      return data.text;
    },
  };
}
