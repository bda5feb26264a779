import * as z from 'zod';
import {
  categoryNameSchema,
  colorSchema,
  groupSchema,
  idSchema,
  localDateSchema,
  memoSchema,
  performerNameSchema,
  photoCountSchema,
  timestampSchema,
  weekStartSchema,
} from './fields';

const entitySchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
});

export const performerSchema = entitySchema.extend({
  name: performerNameSchema,
  group: groupSchema,
  color: colorSchema,
  sortOrder: z.int(),
  archived: z.boolean(),
});

export const categorySchema = entitySchema.extend({
  name: categoryNameSchema,
  sortOrder: z.int(),
});

export const photoRecordSchema = entitySchema.extend({
  date: localDateSchema,
  performerId: idSchema,
  count: photoCountSchema,
  categoryId: idSchema.nullable(),
  memo: memoSchema,
});

export const ENTITY_TYPES = ['performer', 'category', 'record'] as const;

export const tombstoneSchema = z.object({
  entityType: z.enum(ENTITY_TYPES),
  id: idSchema,
  deletedAt: timestampSchema,
  replacementId: idSchema.nullable(),
});

export const appSettingsSchema = z.object({
  weekStart: weekStartSchema,
  lastPerformerId: idSchema.nullable(),
});

export type Entity = z.infer<typeof entitySchema>;
export type Performer = z.infer<typeof performerSchema>;
export type Category = z.infer<typeof categorySchema>;
export type PhotoRecord = z.infer<typeof photoRecordSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
