import type { Delivery, Inbox } from '@/core/interfaces/Capture';

import { toPickedFile } from './fileInputPickers';

/** Dropping files or text on the page stands in for sharing them from another app. */
export function createDropInbox(): Inbox {
  let waiting: Delivery = { files: [], texts: [] };

  document.addEventListener('dragover', (event) => event.preventDefault());
  document.addEventListener('drop', (event) => {
    event.preventDefault();
    const files = Array.from(event.dataTransfer?.files ?? [], toPickedFile);
    const text = event.dataTransfer?.getData('text/plain');
    waiting = { files, texts: text && files.length === 0 ? [text] : [] };
  });

  return {
    async take() {
      const delivery = waiting;
      waiting = { files: [], texts: [] };
      return delivery;
    },
    onShare(listener) {
      window.addEventListener('drop', listener);
      return () => window.removeEventListener('drop', listener);
    },
  };
}
