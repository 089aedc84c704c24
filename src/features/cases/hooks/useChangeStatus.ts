import { countOf } from '@/core/logic/text/wording';
import { isActive, type CaseStatus } from '@/core/models/Case';
import { changeStatus } from '@/core/operations/cases/changeStatus';
import { useAction, type Action } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useServices, useUi } from '@/hooks/useRuntime';
import type { Question } from '@/store/appStore';

function aboutReminders(count: number): Question {
  return {
    title: 'Mark reminders as done?',
    message: `This case still has ${countOf(count, 'reminder')} set.`,
    yes: 'Mark done',
    no: 'Keep reminders',
  };
}

export function useChangeStatus(): Action<[CaseStatus]> {
  const services = useServices();
  const { claim, reminders } = useCurrentCase();
  const { succeed } = useFeedback();
  const ask = useUi((state) => state.ask);
  const pending = reminders.filter((reminder) => !reminder.done).length;

  return useAction('The status could not be changed.', async (status: CaseStatus) => {
    if (status === claim.status) return;
    const answer = !isActive(status) && pending > 0 ? await ask(aboutReminders(pending)) : 'no';
    if (answer === 'dismissed') return;
    await changeStatus(services, claim.id, status, { finishReminders: answer === 'yes' });
    succeed();
  });
}
