import * as z from 'zod';
import {appSettingsSchema, categorySchema, performerSchema, photoRecordSchema, tombstoneSchema} from './models';

export const SNAPSHOT_FORMAT_VERSION = 1;

const snapshotFieldsSchema = z.object({
  formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
  performers: z.array(performerSchema),
  categories: z.array(categorySchema),
  records: z.array(photoRecordSchema),
  tombstones: z.array(tombstoneSchema),
  settings: appSettingsSchema,
});

export type Snapshot = z.infer<typeof snapshotFieldsSchema>;

function hasUniqueIds({performers, categories, records, tombstones}: Snapshot): boolean {
  const ids = [...performers, ...categories, ...records, ...tombstones].map((row) => row.id);
  return new Set(ids).size === ids.length;
}

function hasPerformerForEachRecord({performers, records}: Snapshot): boolean {
  const performerIds = new Set(performers.filter((row) => row.deletedAt === null).map((row) => row.id));
  return records.every((record) => record.deletedAt !== null || performerIds.has(record.performerId));
}

export const snapshotSchema = snapshotFieldsSchema
  .refine(hasUniqueIds, 'each id must occur once among performers, categories, records and tombstones')
  .refine(hasPerformerForEachRecord, 'performerId of each non-deleted record must reference a non-deleted performer');
