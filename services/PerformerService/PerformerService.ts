import {and, asc, desc, eq, getTableColumns, isNull, max, sql, sum} from 'drizzle-orm';
import type {Performer} from '@/contract/models';
import type {Database} from '@/db/Database';
import {createDeletionFields, createEntityFields, getNextTimestamp, hasChangedFields} from '@/db/entityFields';
import {createPerformerCondition} from '@/db/recordConditions';
import {performers} from '@/db/schema/performers';
import {records} from '@/db/schema/records';
import type {PerformerSort} from '@/services/SettingsService/settingsSchema';
import {ALL_CATEGORIES} from '@/types/models/CategoryFilter';
import {compareNames} from '@/utils/text/compareNames';
import {normalizeName} from '@/utils/text/normalizeName';
import {PERFORMER_COLORS} from '@/utils/theme/performerColors';
import {performerInputSchema, type PerformerInput} from './performerInputSchema';
import {getSortOrderBetween, SORT_ORDER_STEP} from './sortOrder';

export interface PerformerWithTotal extends Performer {
  photoCount: number;
}

const MANUAL_ORDER = [asc(performers.sortOrder), asc(performers.createdAt), asc(performers.id)];
const IS_RECORD_OF_PERFORMER = and(eq(records.performerId, performers.id), isNull(records.deletedAt));

export class PerformerService {
  constructor(private readonly database: Database) {}

  /** Returns the non-deleted performers, archived ones included, in manual order. */
  listPerformers(): Performer[] {
    return this.database
      .select()
      .from(performers)
      .where(isNull(performers.deletedAt))
      .orderBy(...MANUAL_ORDER)
      .all();
  }

  /** Orders by the `createdAt` of each performer's latest record, then manually. Includes archived performers. */
  listPerformersByRecentUse(): Performer[] {
    const lastUsedAt = this.database
      .select({value: max(records.createdAt)})
      .from(records)
      .where(IS_RECORD_OF_PERFORMER);
    return this.database
      .select()
      .from(performers)
      .where(isNull(performers.deletedAt))
      .orderBy(desc(lastUsedAt), ...MANUAL_ORDER)
      .all();
  }

  listPerformersWithTotals(sort: PerformerSort): PerformerWithTotal[] {
    const total = this.database
      .select({value: sum(records.count)})
      .from(records)
      .where(IS_RECORD_OF_PERFORMER);
    const rows = this.database
      .select({...getTableColumns(performers), photoCount: sql<number>`coalesce(${total}, 0)`})
      .from(performers)
      .where(isNull(performers.deletedAt))
      .orderBy(...MANUAL_ORDER)
      .all();
    switch (sort) {
      case 'manual':
        return rows;
      case 'count':
        return rows.sort((left, right) => right.photoCount - left.photoCount || compareNames(left.name, right.name));
      case 'name':
        return rows.sort((left, right) => compareNames(left.name, right.name));
    }
  }

  findPerformer(performerId: string): Performer | null {
    const condition = and(eq(performers.id, performerId), isNull(performers.deletedAt));
    return this.database.select().from(performers).where(condition).get() ?? null;
  }

  /** Finds the performers whose name and group equal those of `input` after normalization. */
  findByNameAndGroup(input: Pick<PerformerInput, 'name' | 'group'>): Performer[] {
    return this.listPerformers().filter(
      (performer) =>
        normalizeName(performer.name) === normalizeName(input.name) &&
        normalizeName(performer.group ?? '') === normalizeName(input.group ?? ''),
    );
  }

  /** Returns the initial fields of a new performer, with the least used color. */
  getDefaultInput(): PerformerInput {
    const usedColors = this.listPerformers().map((performer) => performer.color);
    const countUses = (color: string): number => usedColors.filter((usedColor) => usedColor === color).length;
    const color = PERFORMER_COLORS.map(({hex}) => hex).reduce((leastUsed, candidate) =>
      countUses(candidate) < countUses(leastUsed) ? candidate : leastUsed,
    );
    return {name: '', group: null, color, archived: false};
  }

  hasRecords(performerId: string): boolean {
    const condition = createPerformerCondition(performerId, ALL_CATEGORIES);
    return this.database.select({id: records.id}).from(records).where(condition).limit(1).get() !== undefined;
  }

  createPerformer(input: PerformerInput): Performer {
    const sortOrder = (this.listPerformers().at(-1)?.sortOrder ?? 0) + SORT_ORDER_STEP;
    const performer: Performer = {...createEntityFields(), ...performerInputSchema.parse(input), sortOrder};
    this.database.insert(performers).values(performer).run();
    return performer;
  }

  updatePerformer(performerId: string, changes: Partial<PerformerInput>): void {
    const performer = this.getPerformer(performerId);
    const input = performerInputSchema.parse({...performer, ...changes});
    if (hasChangedFields(performer, input)) {
      this.writeFields(performerId, {...input, updatedAt: getNextTimestamp(performer.updatedAt)});
    }
  }

  deletePerformer(performerId: string): void {
    if (this.hasRecords(performerId)) {
      throw new Error(`cannot delete performerId ${performerId}: it has non-deleted records`);
    }
    this.writeFields(performerId, createDeletionFields(this.getPerformer(performerId)));
  }

  /**
   * Moves a performer to `targetIndex` among the non-archived performers. Only the moved row gets a new `updatedAt`:
   * on any other row it would override an edit from another phone in a merge.
   */
  movePerformer(performerId: string, targetIndex: number): void {
    const moved = this.getPerformer(performerId);
    const activePerformers = this.listPerformers().filter((performer) => !performer.archived);
    if (activePerformers[targetIndex]?.id === performerId) {
      return;
    }
    const ordered = activePerformers.filter((performer) => performer.id !== performerId);
    const sortOrder = getSortOrderBetween(ordered[targetIndex - 1]?.sortOrder, ordered[targetIndex]?.sortOrder);
    const updatedAt = getNextTimestamp(moved.updatedAt);
    if (sortOrder !== null) {
      this.writeFields(performerId, {sortOrder, updatedAt});
      return;
    }
    ordered.splice(targetIndex, 0, moved);
    this.database.transaction(() => {
      ordered.forEach((performer, index) => this.writeFields(performer.id, {sortOrder: (index + 1) * SORT_ORDER_STEP}));
      this.writeFields(performerId, {updatedAt});
    });
  }

  getPerformer(performerId: string): Performer {
    const performer = this.findPerformer(performerId);
    if (!performer) {
      throw new Error(`performerId ${performerId} does not reference a non-deleted performer`);
    }
    return performer;
  }

  private writeFields(performerId: string, fields: Partial<Performer>): void {
    this.database.update(performers).set(fields).where(eq(performers.id, performerId)).run();
  }
}
