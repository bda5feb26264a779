import {and, between, desc, eq, isNull, sql, type SQL} from 'drizzle-orm';
import type {LocalDate} from '@/contract/fields';
import type {PhotoRecord} from '@/contract/models';
import type {Database} from '@/db/Database';
import {createDeletionFields, createEntityFields, getNextTimestamp} from '@/db/entityFields';
import {categories} from '@/db/schema/categories';
import {performers} from '@/db/schema/performers';
import {records} from '@/db/schema/records';
import type {CategoryService} from '@/services/CategoryService/CategoryService';
import type {PerformerService} from '@/services/PerformerService/PerformerService';
import type {RecordListItem} from '@/types/models/RecordListItem';
import {getMonthRange, type YearMonth} from '@/utils/date/yearMonth';
import {isDateAllowed, recordInputSchema, type RecordInput} from './recordInputSchema';

function createMonthCondition(month: YearMonth): SQL | undefined {
  const {start, end} = getMonthRange(month);
  return and(isNull(records.deletedAt), between(records.date, start, end));
}

export class RecordService {
  constructor(
    private readonly database: Database,
    private readonly performerService: PerformerService,
    private readonly categoryService: CategoryService,
  ) {}

  /** Returns the records of `month`, newest first. */
  listMonthRecords(month: YearMonth): RecordListItem[] {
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
      .where(createMonthCondition(month))
      .orderBy(desc(records.date), desc(records.createdAt), desc(sql`${records}.rowid`))
      .all();
  }

  listDatesWithRecords(month: YearMonth): LocalDate[] {
    const rows = this.database.selectDistinct({date: records.date}).from(records).where(createMonthCondition(month));
    return rows.all().map((row) => row.date);
  }

  findRecord(recordId: string): PhotoRecord | null {
    const condition = and(eq(records.id, recordId), isNull(records.deletedAt));
    return this.database.select().from(records).where(condition).get() ?? null;
  }

  createRecord(input: RecordInput): PhotoRecord {
    const record: PhotoRecord = {...createEntityFields(), ...this.parseInput(input, null)};
    this.database.insert(records).values(record).run();
    return record;
  }

  updateRecord(recordId: string, input: RecordInput): void {
    const record = this.getRecord(recordId);
    const fields = {...this.parseInput(input, record.date), updatedAt: getNextTimestamp(record.updatedAt)};
    this.database.update(records).set(fields).where(eq(records.id, recordId)).run();
  }

  deleteRecord(recordId: string): void {
    const deletionFields = createDeletionFields(this.getRecord(recordId));
    this.database.update(records).set(deletionFields).where(eq(records.id, recordId)).run();
  }

  private getRecord(recordId: string): PhotoRecord {
    const record = this.findRecord(recordId);
    if (!record) {
      throw new Error(`recordId ${recordId} does not reference a non-deleted record`);
    }
    return record;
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
