import { router } from 'expo-router';

import type { MenuItem } from '@/components/overlays/MenuSheet';
import type { PickedFile } from '@/core/interfaces/Capture';
import { CASE_IS_FULL, MAX_ITEMS_PER_CASE } from '@/core/logic/evidence/limits';
import { refuse } from '@/core/logic/refusal';
import type { ProofItem } from '@/core/models/ProofLink';
import { addFiles } from '@/core/operations/evidence/addFiles';
import { countEvidence } from '@/core/operations/evidence/readEvidence';
import { useAction } from '@/hooks/actions/useAction';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useServices } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

import { useCamera } from './useCamera';
import { useReportAdded } from './useReportAdded';

/** Starts adding, given how many more items the case can take. */
type Way = (room: number) => Promise<void> | void;

/** Every way of adding evidence to the open case, and to an item of its checklist if one is given. */
export function useAddEvidence(proofItem?: ProofItem): { ways: MenuItem[]; isBusy: boolean } {
  const services = useServices();
  const { pickers } = services.device;
  const caseId = useCurrentCase().claim.id;
  const takePhoto = useCamera();
  const reportAdded = useReportAdded();

  const start = useAction('The evidence could not be added.', async (way: Way) => {
    const room = MAX_ITEMS_PER_CASE - (await countEvidence(services, caseId));
    return room > 0 ? way(room) : refuse(CASE_IS_FULL);
  });
  const add = async (picking: Promise<PickedFile[]>): Promise<void> =>
    reportAdded(await addFiles(services, { caseId, proofItem }, await picking));
  const item = (label: string, icon: MenuItem['icon'], way: Way): MenuItem => ({
    label,
    icon,
    onPress: () => start.run(way),
  });

  const ways = [
    item('Camera', 'camera-outline', () => add(takePhoto())),
    item('Photo library', 'image-multiple-outline', (room) => add(pickers.pickPhotos(room))),
    item('Files', 'file-outline', () => add(pickers.pickDocuments())),
    item('Paste text', 'email-outline', () =>
      router.navigate(routes.newText(caseId, 'email', proofItem)),
    ),
    item('Call note', 'phone-outline', () => router.navigate(routes.newCall(caseId, proofItem))),
    item('Note', 'note-text-outline', () =>
      router.navigate(routes.newText(caseId, 'note', proofItem)),
    ),
  ];
  return { ways, isBusy: start.isBusy };
}
