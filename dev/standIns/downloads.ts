import type { AppPath } from '@/core/interfaces/FileStore';
import type { Sharing } from '@/core/interfaces/Sharing';

import type { BrowserFiles } from './BrowserFiles';

function download(content: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
}

/** Whatever a phone would hand to another app is downloaded. */
export function createDownloads(files: BrowserFiles): Sharing {
  const typed = (path: AppPath, type: string): Blob => new Blob([files.blob(path)], { type });
  const downloadFile = async (path: AppPath, type: string): Promise<void> =>
    download(typed(path, type), path.slice(path.lastIndexOf('/') + 1));

  return {
    shareFile: downloadFile,
    shareText: async (text) =>
      download(new Blob([text], { type: 'text/plain' }), 'Shared text.txt'),
    async saveToFolder(path, type) {
      await downloadFile(path, type);
      return 'saved';
    },
    async viewPdf(path) {
      const tab = window.open(URL.createObjectURL(typed(path, 'application/pdf')));
      return tab ? 'opened' : 'noViewer';
    },
  };
}
