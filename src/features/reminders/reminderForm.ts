import { z } from 'zod';

import { dayOf, momentOn, plusDays, timeOf, today } from '@/core/logic/dates/days';
import { hasFired, MUST_BE_IN_FUTURE } from '@/core/logic/reminders/notifications';
import { daySchema, timeOfDaySchema, typedText, type TimeOfDay } from '@/core/models/fields';
import { reminderSchema, type Reminder } from '@/core/models/Reminder';

export const reminderFormSchema = z
  .object({
    label: typedText(reminderSchema.shape.label),
    kind: reminderSchema.shape.kind,
    day: daySchema,
    time: timeOfDaySchema,
  })
  .transform(({ label, kind, day, time }, context) => {
    const fireAt = momentOn(day, time).toISOString();
    if (hasFired({ fireAt }, new Date())) {
      const path = [day < today() ? 'day' : 'time'];
      context.addIssue({ code: 'custom', path, message: MUST_BE_IN_FUTURE });
    }
    return { label, kind, fireAt };
  });

export function typedReminder(
  reminder: Reminder | null,
  usualTime: TimeOfDay,
): z.input<typeof reminderFormSchema> {
  if (!reminder) return { label: '', kind: 'custom', day: plusDays(today(), 1), time: usualTime };
  const { label, kind, fireAt } = reminder;
  return { label, kind, day: dayOf(fireAt), time: timeOf(fireAt) };
}
