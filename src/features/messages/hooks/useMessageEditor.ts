import { router } from 'expo-router';
import { useState } from 'react';

import { describeGaps } from '@/core/logic/letters/gaps';
import type { Message } from '@/core/models/Message';
import { saveMessage } from '@/core/operations/messages/saveMessage';
import { useCurrentCase } from '@/features/cases/hooks/useCurrentCase';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';

interface MessageEditor {
  body: string;
  setBody(body: string): void;
  /** The message as it is stored. Undefined until its first save. */
  stored: Message | undefined;
  save(): void;
  copy(): void;
  share(): void;
  markSent(): void;
  leave(): void;
}

/** Whatever the user does with a message, its current text is saved first. */
export function useMessageEditor(opened: Message): MessageEditor {
  const services = useServices();
  const { clipboard, sharing } = services.device;
  const { succeed, confirm } = useFeedback();
  // A new draft is made again after every write, with a new id. The first one is the one to keep.
  const [message] = useState(opened);
  const [body, setBody] = useState(message.body);
  const stored = useCurrentCase().messages.find(({ id }) => id === message.id);
  const { leave } = useLeaveGuard(body !== (stored ?? message).body);
  const gaps = describeGaps(body);

  const saveThen = useAction(
    'That did not work. Your text is still here.',
    async (next: () => Promise<void>) => {
      const outcome = await saveMessage(services, { ...message, body });
      return outcome.status === 'saved' ? next() : outcome;
    },
  ).run;

  const acceptsGaps = async (yes: string): Promise<boolean> =>
    !gaps || confirm({ title: gaps, message: 'The reader will see the gaps.', yes, no: 'Go back' });

  return {
    body,
    setBody,
    stored,
    leave,
    save: () =>
      saveThen(async () => {
        succeed();
        leave();
      }),
    copy: () =>
      saveThen(async () => {
        await clipboard.copy(body);
        succeed(gaps ? `Copied, but ${gaps}.` : 'Copied.');
      }),
    share: () =>
      saveThen(async () => {
        if (await acceptsGaps('Share anyway')) await sharing.shareText(body);
      }),
    markSent: () =>
      saveThen(async () => {
        if (await acceptsGaps('Mark it anyway'))
          router.navigate(routes.markSent(message.caseId, message.id));
      }),
  };
}
