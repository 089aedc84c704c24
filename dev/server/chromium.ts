import { chromium, type Browser, type LaunchOptions } from 'playwright-core';
import which from 'which';

import type { Paper } from '@/core/interfaces/Printer';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

function findChromium(): string {
  const onPath = COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  const path = process.env.CHROMIUM_PATH ?? onPath;
  if (!path) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.');
  }
  return path;
}

export function chromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(chromiumOptions());
}

function inches(points: number): string {
  return `${points / 72}in`;
}

/** Prints with scripts off and no network. */
export async function printHtml(browser: Browser, html: string, paper: Paper): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  const { top, right, bottom, left } = paper.margins;
  try {
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({
      width: inches(paper.width),
      height: inches(paper.height),
      margin: {
        top: inches(top),
        right: inches(right),
        bottom: inches(bottom),
        left: inches(left),
      },
    });
  } finally {
    await page.close();
  }
}
