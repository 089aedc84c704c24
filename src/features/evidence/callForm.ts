import { z } from 'zod';

import { dueDateProblem } from '@/core/logic/promises/standing';
import { evidenceSchema } from '@/core/models/Evidence';
import { typedText } from '@/core/models/fields';
import { supportPromiseSchema } from '@/core/models/SupportPromise';
import type { Call } from '@/core/operations/evidence/logCall';

const promiseFields = supportPromiseSchema.shape;

export const callFormSchema = z
  .object({
    who: typedText(promiseFields.promiser),
    date: evidenceSchema.shape.date,
    summary: typedText(evidenceSchema.shape.text.unwrap().min(1, 'Write what was said.')),
    hasPromise: z.boolean(),
    content: z.string(),
    dueOn: promiseFields.dueOn,
  })
  .transform(({ hasPromise, content: typed, dueOn, ...call }, context): Call => {
    if (!hasPromise) return { ...call, promise: null };

    const content = typedText(promiseFields.content).safeParse(typed);
    const problems = {
      content: content.error?.issues[0]?.message,
      dueOn: dueDateProblem(call.date, dueOn),
    };
    for (const [field, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
    return content.success ? { ...call, promise: { content: content.data, dueOn } } : z.NEVER;
  });
