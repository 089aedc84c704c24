import { inDocuments } from '@/core/logic/paths';
import { refuse, type Refusal } from '@/core/logic/refusal';

import type { Services } from '../Services';

import { copyUnderName } from './copyUnderName';

/** Opens a stored PDF in the system's viewer. */
export async function viewPdf(
  services: Services,
  filePath: string,
  name: string,
): Promise<{ status: 'opened' } | Refusal> {
  const copy = await copyUnderName(services, inDocuments(filePath), name, 'pdf');
  const outcome = await services.device.sharing.viewPdf(copy);
  if (outcome === 'noViewer') return refuse('No app on this phone can open a PDF.');
  return { status: 'opened' };
}
