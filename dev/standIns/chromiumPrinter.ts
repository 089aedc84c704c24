import type { Printer } from '@/core/interfaces/Printer';

import type { BrowserFiles } from './BrowserFiles';

/** Has the preview's server print with Chromium. */
export function createChromiumPrinter(files: BrowserFiles): Printer {
  return {
    async printToPdf(html, paper, target) {
      const body = JSON.stringify({ html, paper });
      const response = await fetch('/preview/print', { method: 'POST', body });
      if (!response.ok) {
        // The app's own message cannot know that Chromium is missing.
        const reason = await response.text();
        alert(reason);
        throw new Error(reason);
      }
      await files.put(target, await response.blob());
    },
  };
}
