import type { Device } from '@/core/interfaces/Device';
import { expoClipboard } from '@/infrastructure/device/clipboard';
import { expoCrypto } from '@/infrastructure/device/crypto';
import { openDatabase } from '@/infrastructure/device/sqlite';

import { BrowserFiles } from './BrowserFiles';
import { browserSystem } from './browserSystem';
import { createCanvasImages } from './canvasImages';
import { createChromiumPrinter } from './chromiumPrinter';
import { createDownloads } from './downloads';
import { createDropInbox } from './dropInbox';
import { fileInputPickers } from './fileInputPickers';
import { createPageNotifications } from './pageNotifications';
import { passcodePrompt } from './passcodePrompt';
import { createTesseractRecognizer } from './tesseractRecognizer';

/** The phone's own adapters where they run in a browser, and working stand-ins for the rest. */
export async function createPreviewDevice(): Promise<Device> {
  const files = await BrowserFiles.open();
  return {
    openDatabase,
    clipboard: expoClipboard,
    crypto: expoCrypto,
    files,
    images: createCanvasImages(files),
    inbox: createDropInbox(),
    notifications: createPageNotifications(),
    pickers: fileInputPickers,
    printer: createChromiumPrinter(files),
    recognizer: createTesseractRecognizer(),
    security: passcodePrompt,
    sharing: createDownloads(files),
    system: browserSystem,
  };
}
