import * as z from 'zod';
import {colorSchema, groupSchema, performerNameSchema} from '@/contract/fields';
import {cleanOptionalText, cleanText} from '@/utils/text/cleanText';

export const performerInputSchema = z.object({
  name: z.string().transform(cleanText).pipe(performerNameSchema),
  group: z.string().nullable().transform(cleanOptionalText).pipe(groupSchema),
  color: colorSchema,
  archived: z.boolean(),
});

export type PerformerInput = z.infer<typeof performerInputSchema>;
