import {and, count, eq, isNull} from 'drizzle-orm';
import type {Category} from '@/contract/models';
import type {Database} from '@/db/Database';
import {createDeletionFields, createEntityFields, getNextTimestamp, hasChangedFields} from '@/db/entityFields';
import {categories} from '@/db/schema/categories';
import {records} from '@/db/schema/records';
import {normalizeName} from '@/utils/text/normalizeName';
import {categoryInputSchema, type CategoryInput} from './categoryInputSchema';

export class CategoryService {
  constructor(private readonly database: Database) {}

  listCategories(): Category[] {
    return this.database
      .select()
      .from(categories)
      .where(isNull(categories.deletedAt))
      .orderBy(categories.sortOrder, categories.createdAt, categories.id)
      .all();
  }

  getCategory(categoryId: string): Category {
    const condition = and(eq(categories.id, categoryId), isNull(categories.deletedAt));
    const category = this.database.select().from(categories).where(condition).get();
    if (!category) {
      throw new Error(`categoryId ${categoryId} does not reference a non-deleted category`);
    }
    return category;
  }

  /** `categoryId` is the category that is being renamed, or `null` for a new one. */
  isNameAvailable(name: string, categoryId: string | null): boolean {
    return this.listCategories().every(
      (category) => category.id === categoryId || normalizeName(category.name) !== normalizeName(name),
    );
  }

  countRecords(categoryId: string): number {
    const condition = and(eq(records.categoryId, categoryId), isNull(records.deletedAt));
    return this.database.select({recordCount: count()}).from(records).where(condition).get()?.recordCount ?? 0;
  }

  createCategory(input: CategoryInput): Category {
    const sortOrder = (this.listCategories().at(-1)?.sortOrder ?? 0) + 1;
    const category: Category = {...createEntityFields(), name: this.parseName(input, null), sortOrder};
    this.database.insert(categories).values(category).run();
    return category;
  }

  renameCategory(categoryId: string, input: CategoryInput): void {
    const name = this.parseName(input, categoryId);
    const category = this.getCategory(categoryId);
    if (hasChangedFields(category, {name})) {
      const updatedAt = getNextTimestamp(category.updatedAt);
      this.database.update(categories).set({name, updatedAt}).where(eq(categories.id, categoryId)).run();
    }
  }

  /** The records keep their `updatedAt`: a new one would override an edit from another phone in a merge. */
  deleteCategory(categoryId: string): void {
    const deletionFields = createDeletionFields(this.getCategory(categoryId));
    this.database.transaction((transaction) => {
      transaction.update(records).set({categoryId: null}).where(eq(records.categoryId, categoryId)).run();
      transaction.update(categories).set(deletionFields).where(eq(categories.id, categoryId)).run();
    });
  }

  private parseName(input: CategoryInput, categoryId: string | null): string {
    const {name} = categoryInputSchema.parse(input);
    if (!this.isNameAvailable(name, categoryId)) {
      throw new Error(`name must be unique among categories after normalization, received "${name}"`);
    }
    return name;
  }
}
