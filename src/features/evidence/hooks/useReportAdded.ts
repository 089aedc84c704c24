import { isRefusal } from '@/core/logic/refusal';
import type { AddOutcome } from '@/core/operations/evidence/insertEvidence';
import { useFeedback } from '@/hooks/actions/useFeedback';

/** Tells the user which items were not added, and why. */
export function useReportAdded(): (outcomes: readonly AddOutcome[]) => Promise<void> {
  const { succeed, notify, inform } = useFeedback();

  return async (outcomes) => {
    const problems = outcomes.filter(isRefusal).map((refusal) => refusal.message);
    const added = outcomes.length - problems.length;
    const message = problems.join('\n\n');

    if (added > 0) succeed();
    if (problems.length === 1) notify(message);
    if (problems.length > 1) {
      await inform({ title: `${added} of ${outcomes.length} added`, message });
    }
  };
}
