import { z } from 'zod';

import { acrossFields, pastDaySchema } from '@/core/logic/formRules';
import { dueDateProblem } from '@/core/logic/promises/standing';
import { evidenceSchema } from '@/core/models/Evidence';
import { textProblem, tidy, typedText } from '@/core/models/fields';
import { supportPromiseSchema } from '@/core/models/SupportPromise';
import type { Call } from '@/core/operations/evidence/logCall';

const promiseFields = supportPromiseSchema.shape;

export const callFormSchema = z
  .object({
    who: typedText(promiseFields.promiser),
    date: pastDaySchema,
    summary: typedText(evidenceSchema.shape.text.unwrap().min(1, 'Write what was said.')),
    hasPromise: z.boolean(),
    content: z.string().transform(tidy),
    dueOn: promiseFields.dueOn,
  })
  .check(
    acrossFields(({ hasPromise, content, date, dueOn }) =>
      hasPromise
        ? {
            content: textProblem(promiseFields.content, content),
            dueOn: dueDateProblem(date, dueOn),
          }
        : {},
    ),
  )
  .transform(({ hasPromise, content, dueOn, ...call }): Call => ({
    ...call,
    promise: hasPromise ? { content, dueOn } : null,
  }));
