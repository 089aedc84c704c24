import { useServices } from '../useRuntime';

import { useAction } from './useAction';
import { useFeedback } from './useFeedback';

export function useCopy(): (text: string) => void {
  const { clipboard } = useServices().device;
  const { succeed } = useFeedback();
  return useAction('It could not be copied.', async (text: string) => {
    await clipboard.copy(text);
    succeed('Copied.');
  }).run;
}
