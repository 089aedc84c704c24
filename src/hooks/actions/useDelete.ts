import { useAction } from './useAction';
import { useFeedback } from './useFeedback';

export interface Deletion {
  thing: string;
  consequence: string;
  /** Closes the thing's screen. It runs first, so the screen is never seen without its record. */
  leave?(): void;
  remove(): Promise<void>;
}

/** Gives a function that asks, and then deletes. */
export function useDelete({ thing, consequence, leave, remove }: Deletion): () => void {
  const { confirm } = useFeedback();
  return useAction(`The ${thing} could not be deleted.`, async () => {
    const title = `Delete this ${thing}?`;
    if (!(await confirm({ title, message: consequence, yes: 'Delete', isDestructive: true })))
      return;
    leave?.();
    await remove();
  }).run;
}
