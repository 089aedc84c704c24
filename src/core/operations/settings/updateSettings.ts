import type { Settings } from '@/core/models/Settings';

import type { Services } from '../Services';

export type Preferences = Omit<Settings, 'lockEnabled' | 'lastBackupAt'>;

export function updateSettings(
  { storage }: Services,
  changes: Partial<Preferences>,
): Promise<void> {
  return storage.write((records) => records.settings.update(changes));
}
