import { discardFiles } from '../files/discardFiles';
import type { Services } from '../Services';

import type { StagedBackup } from './stageBackup';

export function discardStagedBackup(services: Services, staged: StagedBackup): Promise<void> {
  return discardFiles(services, [staged.area.folder]);
}
