import { printToFileAsync, type FilePrintOptions, type FilePrintResult } from 'expo-print';
import { Platform } from 'react-native';

import type { Paper, Printer } from '@/core/interfaces/Printer';
import { createQueue } from '@/core/logic/queue';

import { moveIn } from './files/appFolders';
import { expoFiles } from './files/fileStore';

const TIMEOUT_MS = 60_000;

/** iOS takes margins as an option and Android as CSS. Giving either both could double them. */
function printOptions(html: string, { width, height, margins }: Paper): FilePrintOptions {
  const size = { width: Math.round(width), height: Math.round(height) };
  if (Platform.OS === 'ios') return { html, ...size, margins };

  const { top, right, bottom, left } = margins;
  const pageRule = `<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style>`;
  // Without a text zoom, the phone's font size would change the layout.
  return { html: html.replace('</head>', `${pageRule}</head>`), ...size, textZoom: 100 };
}

/** When the web view's renderer dies, the library never answers. */
function printInTime(options: FilePrintOptions): Promise<FilePrintResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Printing took too long.')), TIMEOUT_MS);
    printToFileAsync(options)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

// Two prints at once can hang on Android.
const enqueue = createQueue();

export const expoPrinter: Printer = {
  printToPdf: (html, paper, target) =>
    enqueue(async () => {
      // A print that failed or was cut short leaves its file in the library's folder.
      await expoFiles.remove('cache/Print');
      const options = printOptions(html, paper);
      // Android can collect the library's web view as garbage in mid-print, so it gets a second try.
      const { uri } = await printInTime(options).catch(() => printInTime(options));
      await moveIn(uri, target);
    }),
};
