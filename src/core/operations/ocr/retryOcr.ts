import type { Services } from '../Services';

import { startOcr } from './startOcr';

export async function retryOcr(services: Services, evidenceId: string): Promise<void> {
  await services.storage.write((records) =>
    records.evidence.update(evidenceId, { ocrState: 'pending', ocrAttempts: 0 }),
  );
  startOcr(services);
}
