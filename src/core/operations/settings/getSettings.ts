import type { Settings } from '@/core/models/Settings';

import type { Services } from '../Services';

export function getSettings({ storage }: Services): Promise<Settings> {
  return storage.read((records) => records.settings.get());
}
