import type { Device } from '@/core/interfaces/Device';
import { listCases } from '@/core/operations/cases/listCases';
import { launch } from '@/core/operations/launch';
import { createServices } from '@/core/operations/Services';
import { getSettings } from '@/core/operations/settings/getSettings';
import { updateSettings } from '@/core/operations/settings/updateSettings';
import { openStorage } from '@/infrastructure/sqlite/openStorage';

import { SAMPLE_CASES } from './sampleCases';

/** Adds the sample cases through the app's own operations, unless they are there already. */
export async function addSampleCases(device: Device): Promise<void> {
  const services = createServices(device, await openStorage(await device.openDatabase()));
  await launch(services);
  const settings = await getSettings(services);
  const titles = (await listCases(services)).map((listed) => listed.title);

  if (titles.length === 0 && !settings.senderName) {
    await updateSettings(services, {
      region: 'eu',
      senderName: 'Alex Byrne',
      senderAddress: '14 Harbour Row\nGalway',
      senderEmail: 'alex@example.com',
    });
  }
  for (const [title, addCase] of Object.entries(SAMPLE_CASES)) {
    if (!titles.includes(title)) await addCase(services, title);
  }
  // The app opens storage with a queue of its own, so this one has to fall quiet first.
  await services.queues.ocrBacklog(async () => undefined);
}
