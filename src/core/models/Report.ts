import { z } from 'zod';

import { idSchema, instantSchema, sha256Schema, textSchema } from './fields';

export const reportSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  /** Relative to the documents folder. */
  filePath: z.string(),
  /** The name under which it is shown and shared. */
  fileName: textSchema(200).min(1),
  sizeBytes: z.int().min(1),
  sha256: sha256Schema,
  contentSha256: sha256Schema,
  pageCount: z.int().min(1),
  createdAt: instantSchema,
});

export type Report = z.infer<typeof reportSchema>;
