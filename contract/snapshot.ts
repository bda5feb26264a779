import * as z from 'zod';
import {appSettingsSchema, categorySchema, performerSchema, photoRecordSchema, tombstoneSchema} from './models';

export const SNAPSHOT_FORMAT_VERSION = 1;

/** Stops at the first invalid row. z.array() reports every row, which takes gigabytes for millions of invalid rows. */
function createRowListSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.custom<unknown[]>(Array.isArray, 'must be an array').transform((inputs, context) => {
    const rows: Row[] = [];
    for (const [index, input] of inputs.entries()) {
      const result = rowSchema.safeParse(input);
      if (!result.success) {
        for (const {path, message} of result.error.issues) {
          context.issues.push({code: 'custom', input, path: [index, ...path], message});
        }
        return z.NEVER;
      }
      rows.push(result.data);
    }
    return rows;
  });
}

const snapshotFieldsSchema = z.object({
  formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
  performers: createRowListSchema(performerSchema),
  categories: createRowListSchema(categorySchema),
  records: createRowListSchema(photoRecordSchema),
  tombstones: createRowListSchema(tombstoneSchema),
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
