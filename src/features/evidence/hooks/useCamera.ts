import type { PickedFile } from '@/core/interfaces/Capture';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useServices } from '@/hooks/useRuntime';
import type { Question } from '@/store/appStore';

const CAMERA_IS_OFF: Question = {
  title: 'The camera is off for Claimfolio',
  message: 'Allow it in the phone’s settings to photograph your proof, or use the photo library.',
  yes: 'Open settings',
  no: 'Not now',
};

/** Gives the photo, or nothing if the user cancels or has refused the camera. */
export function useCamera(): () => Promise<PickedFile[]> {
  const { pickers, system } = useServices().device;
  const { confirm } = useFeedback();

  return async () => {
    const outcome = await pickers.takePhoto();
    if (outcome.status === 'denied' && (await confirm(CAMERA_IS_OFF))) await system.openSettings();
    return outcome.status === 'taken' ? [outcome.file] : [];
  };
}
