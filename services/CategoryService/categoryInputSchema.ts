import * as z from 'zod';
import {categoryNameSchema} from '@/contract/fields';
import {cleanText} from '@/utils/text/cleanText';

export const categoryInputSchema = z.object({
  name: z.string().transform(cleanText).pipe(categoryNameSchema),
});

export type CategoryInput = z.infer<typeof categoryInputSchema>;
