import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/core/interfaces/Sharing';

export const expoClipboard: Clipboard = {
  async copy(text) {
    await setStringAsync(text);
  },

  paste: () => getStringAsync(),
};
