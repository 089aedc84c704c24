import { FOLDERS } from '@/core/logic/paths';

import { discardFiles } from './files/discardFiles';
import { sweepOrphans } from './files/sweepOrphans';
import { startOcr } from './ocr/startOcr';
import { reconcileNotifications } from './reminders/reconcileNotifications';
import type { Services } from './Services';
import { initialiseSettings } from './settings/initialiseSettings';

/** Clears up after the last run, however it ended, and takes up the work that it left. */
export async function launch(services: Services): Promise<void> {
  await initialiseSettings(services);
  await discardFiles(services, [FOLDERS.scratch]);
  await sweepOrphans(services).catch(services.device.system.logFault);

  startOcr(services);
  void reconcileNotifications(services);
}
