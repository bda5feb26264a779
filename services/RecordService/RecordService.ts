import {and, desc, eq, isNull, sql, type SQL} from 'drizzle-orm';
import type {LocalDate} from '@/contract/fields';
import type {PhotoRecord} from '@/contract/models';
import type {Database} from '@/db/Database';
import {createDeletionFields, createEntityFields, getNextTimestamp, hasChangedFields} from '@/db/entityFields';
import {createPerformerCondition, createPeriodCondition} from '@/db/recordConditions';
import {categories} from '@/db/schema/categories';
import {performers} from '@/db/schema/performers';
import {records} from '@/db/schema/records';
import type {CategoryService} from '@/services/CategoryService/CategoryService';
import type {PerformerService} from '@/services/PerformerService/PerformerService';
import {ALL_CATEGORIES, type CategoryFilter} from '@/types/models/CategoryFilter';
import type {RecordListItem} from '@/types/models/RecordListItem';
import type {YearMonth} from '@/utils/date/yearMonth';
import {isDateAllowed, recordInputSchema, type RecordInput} from './recordInputSchema';

// SQLite reads a negative LIMIT as none.
const NO_LIMIT = -1;

function createMonthCondition(month: YearMonth): SQL | undefined {
  return createPeriodCondition({type: 'month', month}, ALL_CATEGORIES);
}

export class RecordService {
  constructor(
    private readonly database: Database,
    private readonly performerService: PerformerService,
    private readonly categoryService: CategoryService,
  ) {}

  /** Returns the records of `month`, newest first. */
  listMonthRecords(month: YearMonth): RecordListItem[] {
    return this.selectListItems(createMonthCondition(month), NO_LIMIT);
  }

  /** Returns the newest `limit` records of a performer, newest first. */
  listPerformerRecords(performerId: string, filter: CategoryFilter, limit: number): RecordListItem[] {
    return this.selectListItems(createPerformerCondition(performerId, filter), limit);
  }

  listDatesWithRecords(month: YearMonth): LocalDate[] {
    const rows = this.database.selectDistinct({date: records.date}).from(records).where(createMonthCondition(month));
    return rows.all().map((row) => row.date);
  }

  findRecord(recordId: string): PhotoRecord | null {
    const condition = and(eq(records.id, recordId), isNull(records.deletedAt));
    return this.database.select().from(records).where(condition).get() ?? null;
  }

  getRecord(recordId: string): PhotoRecord {
    const record = this.findRecord(recordId);
    if (!record) {
      throw new Error(`recordId ${recordId} does not reference a non-deleted record`);
    }
    return record;
  }

  createRecord(input: RecordInput): PhotoRecord {
    const record: PhotoRecord = {...createEntityFields(), ...this.parseInput(input, null)};
    this.database.insert(records).values(record).run();
    return record;
  }

  updateRecord(recordId: string, input: RecordInput): void {
    const record = this.getRecord(recordId);
    const fields = this.parseInput(input, record.date);
    if (hasChangedFields(record, fields)) {
      const updatedAt = getNextTimestamp(record.updatedAt);
      this.database
        .update(records)
        .set({...fields, updatedAt})
        .where(eq(records.id, recordId))
        .run();
    }
  }

  deleteRecord(recordId: string): void {
    const deletionFields = createDeletionFields(this.getRecord(recordId));
    this.database.update(records).set(deletionFields).where(eq(records.id, recordId)).run();
  }

  private selectListItems(condition: SQL | undefined, limit: number): RecordListItem[] {
    return this.database
      .select({
        id: records.id,
        date: records.date,
        count: records.count,
        memo: records.memo,
        performerName: performers.name,
        performerColor: performers.color,
        categoryName: categories.name,
      })
      .from(records)
      .innerJoin(performers, eq(performers.id, records.performerId))
      .leftJoin(categories, eq(categories.id, records.categoryId))
      .where(condition)
      .orderBy(desc(records.date), desc(records.createdAt), desc(sql`${records}.rowid`))
      .limit(limit)
      .all();
  }

  private parseInput(input: RecordInput, storedDate: LocalDate | null): RecordInput {
    const parsedInput = recordInputSchema.parse(input);
    if (!isDateAllowed(parsedInput.date, storedDate)) {
      throw new Error(`date must not be after today, received ${parsedInput.date}`);
    }
    // The foreign keys accept soft-deleted rows; these lookups throw for them.
    this.performerService.getPerformer(parsedInput.performerId);
    if (parsedInput.categoryId !== null) {
      this.categoryService.getCategory(parsedInput.categoryId);
    }
    return parsedInput;
  }
}
