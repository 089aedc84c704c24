import type { Question } from '@/store/appStore';

import { useServices, useUi } from '../useRuntime';

interface Feedback {
  notify(text: string): void;
  /** A haptic, with a sentence when the screen does not show the success by itself. */
  succeed(text?: string): void;
  confirm(question: Question): Promise<boolean>;
  /** For news that is too long or too important for a notice that fades. */
  inform(news: Pick<Question, 'title' | 'message'>): Promise<void>;
}

export function useFeedback(): Feedback {
  const { system } = useServices().device;
  const notify = useUi((state) => state.notify);
  const ask = useUi((state) => state.ask);

  return {
    notify,
    succeed: (text) => {
      system.signalSuccess();
      if (text) notify(text);
    },
    confirm: async (question) => (await ask(question)) === 'yes',
    inform: async (news) => {
      await ask({ ...news, yes: 'OK', no: null });
    },
  };
}
