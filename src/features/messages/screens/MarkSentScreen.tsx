import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { GoneScreen } from '@/components/layout/GoneScreen';
import { Text } from '@/components/ui/Text';
import { today } from '@/core/logic/dates/days';
import { formatDay } from '@/core/logic/dates/formatDate';
import { pastDaySchema } from '@/core/logic/formRules';
import { likelyReplyDate } from '@/core/logic/letters/replyDate';
import { replyOffer } from '@/core/logic/reminders/offers';
import { daySchema } from '@/core/models/fields';
import type { Message } from '@/core/models/Message';
import { markMessageSent } from '@/core/operations/messages/markMessageSent';
import { useOfferReminder } from '@/features/reminders/hooks/useOfferReminder';
import { useEditor } from '@/hooks/actions/useEditor';
import { useServices } from '@/hooks/useRuntime';

import { useRoutedMessage } from '../hooks/useRoutedMessage';

const schema = z
  .object({
    sentOn: pastDaySchema,
    replyBy: daySchema,
  })
  .refine(({ sentOn, replyBy }) => replyBy >= sentOn, {
    path: ['replyBy'],
    error: 'The reply cannot be due before the message was sent.',
  });

function MarkSentForm({ message }: { message: Message }): ReactNode {
  const services = useServices();
  const offerReminder = useOfferReminder();

  const { form, save } = useEditor({
    schema,
    initial: { sentOn: today(), replyBy: likelyReplyDate(message.replyBy, today()) },
    save: async (dates, finish) => {
      const sent = await markMessageSent(services, message.id, dates);
      finish();
      offerReminder(replyOffer(sent));
    },
  });

  // The reply date follows the day of sending until the user sets it themselves.
  const { control, getFieldState, resetField } = form;
  const sentOn = useWatch({ control, name: 'sentOn' });
  useEffect(() => {
    const defaultValue = likelyReplyDate(message.replyBy, sentOn);
    if (!getFieldState('replyBy').isDirty) resetField('replyBy', { defaultValue });
  }, [message.replyBy, sentOn, getFieldState, resetField]);

  return (
    <FormScreen title="Mark as sent" save={save}>
      <Text ink="muted">The text is then kept exactly as it is, as a record of what you sent.</Text>
      <DayField control={control} name="sentOn" label="Sent on" />
      <DayField
        control={control}
        name="replyBy"
        label="Reply due by"
        hint={`This letter was written with a reply date of ${formatDay(message.replyBy)}.`}
      />
    </FormScreen>
  );
}

export function MarkSentScreen(): ReactNode {
  const message = useRoutedMessage();
  if (message === null) return <GoneScreen thing="message" />;
  return message && <MarkSentForm message={message} />;
}
