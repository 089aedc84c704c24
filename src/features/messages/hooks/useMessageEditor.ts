import { router } from 'expo-router';
import { useState } from 'react';

import { describeGaps } from '@/core/logic/letters/gaps';
import type { Message } from '@/core/models/Message';
import { saveMessage } from '@/core/operations/messages/saveMessage';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useLeaveGuard } from '@/hooks/actions/useLeaveGuard';
import { useCurrentCase } from '@/hooks/useCurrentCase';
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
export function useMessageEditor(message: Message): MessageEditor {
  const services = useServices();
  const { clipboard, sharing } = services.device;
  const { succeed, confirm } = useFeedback();
  const [edited, setBody] = useState<string | null>(null);
  const stored = useCurrentCase().messages.find(({ id }) => id === message.id);
  const unedited = (stored ?? message).body;
  const body = edited ?? unedited;
  const { leave } = useLeaveGuard(body !== unedited);
  const gaps = describeGaps(body);

  const saveThen = useAction(
    'That did not work. Your text is still here.',
    async (next: () => Promise<void>) => {
      const outcome = await saveMessage(services, { ...message, body });
      return outcome.status === 'saved' ? next() : outcome;
    },
  ).run;

  const acceptsGaps = async (yes: string): Promise<boolean> =>
    !gaps ||
    confirm({ title: gaps, message: 'The letter still says “[missing: …]”.', yes, no: 'Go back' });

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
